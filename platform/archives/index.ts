import type { ArchivesServices } from '@/lib/services/archives';

export function createArchivesAdapters(): ArchivesServices {
  return {};
}
