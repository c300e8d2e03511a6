import { ConfirmSheet, type Confirmation } from './confirm-sheet';

import { useOpenSheet } from '@/contexts/sheets';
import type { FileInfo } from '@/lib/files/file-info';

/** Returns a function that opens the Confirm sheet and resolves to the chosen files, or `undefined` on Cancel. */
export function useConfirmFiles(): (confirmation: Confirmation) => Promise<FileInfo[] | undefined> {
  const openSheet = useOpenSheet();
  return (confirmation) =>
    openSheet<FileInfo[]>((closeSheet) => <ConfirmSheet {...confirmation} onClose={closeSheet} />);
}
