import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { hasErrorCode } from '@/lib/errors';
import type { ListAction } from '@/lib/requests/file-actions';

import type { RequestedAction } from './use-requested-action';

const ACTION_ICONS: Record<ListAction, IconName> = {
  move: 'drive-file-move',
  copy: 'content-copy',
  trash: 'delete',
  zip: 'folder-zip',
  extract: 'unarchive',
  share: 'share',
  play: 'play-arrow',
  convert: 'transform',
  compress: 'compress',
};

/** The state of the requested action, and a button that opens its Confirm sheet again. */
export function ActionCard({
  action,
  isPending,
  isDone,
  outputPath,
  error,
  openConfirmation,
  hasFiles,
}: RequestedAction & { hasFiles: boolean }): ReactElement | null {
  const { t } = useTranslation(['result', 'fileActions']);
  const { formatError } = useFormatters();
  const navigation = useStackNavigation();
  if (!action) return null;
  // The list shows its own empty state.
  const isErrorShown = error !== null && !hasErrorCode(error, 'no_matching_files');
  return (
    <>
      {isErrorShown && <Notice icon="info" text={formatError(error)} />}
      {isDone && <Notice icon="check-circle" accent="green" text={t('actionDone')} />}
      {outputPath && (
        <Button
          variant="outlined"
          icon="folder-open"
          label={t('fileActions:action_showInDirectory')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Browse', params: { revealedPath: outputPath } })}
        />
      )}
      {hasFiles && !isDone && (
        <Button
          icon={ACTION_ICONS[action]}
          label={`${t(`action_${action}`)}…`}
          isLoading={isPending}
          onPress={openConfirmation}
        />
      )}
    </>
  );
}
