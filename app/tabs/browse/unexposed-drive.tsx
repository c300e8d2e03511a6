import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickDirectory } from '@/components/files/directory-picker';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { EmptyState } from '@/components/ui/empty-state';
import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';

/** Stands for a mounted drive that Android does not expose by path. */
export function UnexposedDrive(): ReactElement {
  const { t } = useTranslation(['browse', 'fileActions']);
  const { documentPicker } = useRuntime().services;
  const pickDirectory = usePickDirectory();
  const runOperation = useRunOperation();
  const runAction = useRunAction();

  async function importDocuments(): Promise<void> {
    const documents = await documentPicker.pickDocuments();
    if (documents.length === 0) return;
    const destinationDirectory = await pickDirectory({
      title: t('fileActions:copyTo'),
      confirmLabel: t('fileActions:copyHere'),
    });
    if (!destinationDirectory) return;
    await runOperation({ kind: 'import', documents, destinationDirectory });
  }

  return (
    <EmptyState
      icon="usb"
      accent="cyan"
      cornerIcon="lock"
      cornerAccent="orange"
      title={t('unexposedTitle')}
      message={t('unexposedMessage')}
      action={{ label: t('copyFromDrive'), onPress: () => runAction(importDocuments) }}
    />
  );
}
