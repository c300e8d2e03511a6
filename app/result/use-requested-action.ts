import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRunFileAction } from '@/components/requests/use-run-file-action';
import { useHasAllFilesAccess } from '@/hooks/use-storage';
import type { FileFilters } from '@/lib/files/file-filters';
import { getParentPath } from '@/lib/files/paths';
import type { Intent } from '@/lib/intent/intent';
import { getListAction, getOfferedAction, type ListAction } from '@/lib/requests/file-actions';

/** The other actions hand the files to another app, so Almari cannot tell whether they were done. */
const OWN_ACTIONS: ListAction[] = ['move', 'copy', 'zip', 'extract', 'trash'];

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
  const isDone = Boolean(data) && action !== null && OWN_ACTIONS.includes(action);
  const outputPath = isDone && action !== 'trash' ? data?.outputPaths[0] : undefined;
  const outputDirectory = outputPath ? getParentPath(outputPath) : null;
  return { action, isPending, isDone, outputDirectory, error, openConfirmation };
}
