import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunFileAction } from '@/components/requests/use-run-file-action';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-locale';
import { useHasAllFilesAccess } from '@/hooks/use-storage';
import { hasErrorCode } from '@/lib/errors';
import type { FileFilters } from '@/lib/files/file-filters';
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

export interface RequestedAction {
  action: ListAction | null;
  isPending: boolean;
  isDone: boolean;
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
  return { action, isPending, isDone: Boolean(data), error, openConfirmation };
}

/** The state of the requested action, and a button that opens its Confirm sheet again. */
export function ActionCard({
  action,
  isPending,
  isDone,
  error,
  openConfirmation,
  hasFiles,
}: RequestedAction & { hasFiles: boolean }): ReactElement | null {
  const { t } = useTranslation('result');
  const { formatError } = useFormatters();
  if (!action) return null;
  // The list shows its own empty state.
  const isErrorShown = error !== null && !hasErrorCode(error, 'no_matching_files');
  return (
    <>
      {isErrorShown && <Notice icon="info" text={formatError(error)} />}
      {isDone && <Notice icon="check-circle" accent="green" text={t('actionDone')} />}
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
