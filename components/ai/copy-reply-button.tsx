import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useRunAction } from '@/hooks/use-run-action';

export function CopyReplyButton({ replyText }: { replyText: string }): ReactElement {
  const { t } = useTranslation('answers');
  const { clipboard } = useRuntime().services;
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();

  async function copyReply(): Promise<void> {
    await clipboard.copyText(replyText);
    showSnackbar({ text: t('copied') });
  }
  return (
    <IconButton icon="content-copy" color="onSurfaceVariant" label={t('copy')} onPress={() => runAction(copyReply)} />
  );
}
