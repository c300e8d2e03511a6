import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunFileAction } from '@/components/requests/use-run-file-action';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useHasAllFilesAccess } from '@/hooks/use-storage';
import { hasErrorCode } from '@/lib/errors';
import type { FileFilters } from '@/lib/files/file-filters';
import { getParentPath } from '@/lib/files/paths';
import type { Intent } from '@/lib/intent/intent';
import { getListAction, getOfferedAction, type ListAction } from '@/lib/requests/file-actions';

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

const WRITING_ACTIONS: ListAction[] = ['move', 'copy', 'zip', 'extract'];

export interface RequestedAction {
  action: ListAction | null;
  isPending: boolean;
  isDone: boolean;
  /** The directory that holds the first file that the action wrote. */
  outputDirectory: string | null;
  error: Error | null;
  openConfirmation(): void;
}

/** Opens the Confirm sheet of a stated action once, when the result appears. An offered action waits for its button. */
export function useRequestedAction(intent: Intent, filters: FileFilters): RequestedAction {
  const runFileAction = useRunFileAction();
  const statedAction = useHasAllFilesAccess() ? getListAction(intent) : null;
  const action = statedAction ?? getOfferedAction(intent);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: () => runFileAction({ ...intent, kind: 'file_action', action, filters }),
  });
  const openConfirmation = (): void => mutate();
  const openInitialConfirmation = useEffectEvent(openConfirmation);
  useEffect(() => {
    if (statedAction) openInitialConfirmation();
  }, [statedAction]);
  const outputPath = action && WRITING_ACTIONS.includes(action) ? data?.outputPaths[0] : undefined;
  const outputDirectory = outputPath ? getParentPath(outputPath) : null;
  return { action, isPending, isDone: Boolean(data), outputDirectory, error, openConfirmation };
}

/** The state of the requested action, and a button that opens its Confirm sheet again. */
export function ActionCard({
  action,
  isPending,
  isDone,
  outputDirectory,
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
      {outputDirectory && (
        <Button
          variant="outlined"
          icon="folder-open"
          label={t('fileActions:action_showInDirectory')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Browse', params: { directoryPath: outputDirectory } })}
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
