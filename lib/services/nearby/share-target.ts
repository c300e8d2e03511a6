import type { Unsubscribe } from '@/lib/emitter';
import type { FileInfo } from '@/lib/files/file-info';

export interface ShareTarget {
  /**
   * Returns, once, the documents that another app shared with Almari, or `null` when there is no new share. Each
   * `path` is a content:// URI and each `name` is untrusted. A share of plain text has no documents.
   */
  takeSharedDocuments(): Promise<FileInfo[] | null>;
  subscribeToShares(listener: () => void): Unsubscribe;
}
