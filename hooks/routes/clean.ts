import type { SegmentType } from '@/lib/cleaner/storage-breakdown';
import type { FileFilters } from '@/lib/files/file-filters';

export type CleanRoutes = {
  /** Shows the groups that have a file on that volume and matching those filters. */
  Duplicates: { volumeId?: string; filters?: FileFilters } | undefined;
  SuggestedFiles: { volumeId: string; kind: 'largeFiles' | 'installedPackages' };
  FilesOfType: { volumeId: string; type: SegmentType };
  ChatMedia: { volumeId: string };
  UnusedApps: undefined;
  ExcludedDirectories: undefined;
  CleanResult: { operationId: string };
};
