import type { FileSearch, SearchSort } from '@/lib/file-index/file-search';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';
import type { Runtime } from '@/lib/runtime/runtime';

import { createTestPhone, INTERNAL_ROOT, type FileSpec, type TestPhone } from './test-phone';

export interface IndexedPhone extends Runtime {
  phone: TestPhone;
  /** Returns the names of all matches, in order. */
  findNames(filters?: Partial<FileFilters>, options?: Partial<FileSearch> & { sort?: SearchSort }): Promise<string[]>;
}

/** Returns a scanned phone. A key of `files` that does not start with '/' is relative to internal storage. */
export async function createIndexedPhone(files: Record<string, FileSpec>): Promise<IndexedPhone> {
  const phone = await createTestPhone(
    Object.fromEntries(
      Object.entries(files).map(([path, spec]) => [path.startsWith('/') ? path : `${INTERNAL_ROOT}/${path}`, spec]),
    ),
  );
  const runtime = await phone.startTestRuntime();
  return {
    ...runtime,
    phone,
    async findNames(filters, { sort, ...search } = {}) {
      const matches = await runtime.fileIndex.listMatches(
        { ...search, filters: { ...EMPTY_FILTERS, ...filters } },
        sort,
      );
      return matches.map((file) => file.name);
    },
  };
}

/** Returns one small file per name. */
export function createFiles(...paths: string[]): Record<string, FileSpec> {
  return Object.fromEntries(paths.map((path) => [path, { content: path, modifiedAt: new Date(2020, 0, 15) }]));
}
