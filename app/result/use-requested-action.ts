import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRunFileAction } from '@/components/requests/use-run-file-action';
import { useHasAllFilesAccess, useGetVolumes } from '@/hooks/use-storage';
import type { SearchSort } from '@/lib/file-index/file-search';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Query } from '@/lib/history/query';
import { findAbsentVolumeError } from '@/lib/requests/destinations';
import { getListAction, getOfferedAction, type ListAction } from '@/lib/requests/file-actions';

/** The other actions hand the files to another app, so Almari cannot tell whether they were done. */
const OWN_ACTIONS: ListAction[] = ['move', 'copy', 'zip', 'extract', 'trash'];

export interface RequestedAction {
  action: ListAction | null;
  isPending: boolean;
  isDone: boolean;
  /** The first file that the action wrote. */
  outputPath: string | undefined;
  error: Error | null;
  openConfirmation(): void;
}

/** Opens the Confirm sheet of a stated action once, when the result appears. An offered action waits for its button. */
export function useRequestedAction(
  { intent, namedRows }: Query,
  filters: FileFilters,
  sort: SearchSort,
): RequestedAction {
  const runFileAction = useRunFileAction();
  const getVolumes = useGetVolumes();
  const statedAction = useHasAllFilesAccess() ? getListAction(intent) : null;
  const action = statedAction ?? getOfferedAction(intent);
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (destination: string | null) =>
      runFileAction({ ...intent, kind: 'file_action', action, filters, destination }, namedRows, sort),
  });
  const openInitialConfirmation = useEffectEvent(() => mutate(intent.destination));
  // Once the user has been told that the drive is absent, the button asks for another destination.
  const openConfirmation = (): void =>
    mutate(findAbsentVolumeError(intent.destination, getVolumes()) ? null : intent.destination);
  useEffect(() => {
    if (statedAction) openInitialConfirmation();
  }, [statedAction]);
  const isDone = Boolean(data) && action !== null && OWN_ACTIONS.includes(action);
  const outputPath = isDone && action !== 'trash' ? data?.outputPaths[0] : undefined;
  return { action, isPending, isDone, outputPath, error, openConfirmation };
}
