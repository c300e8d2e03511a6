import { groupBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import { selectJsonRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { ListedFile } from '@/lib/files/file-info';

import { getRedundantBytes, type DuplicateGroup } from './duplicate-group';

const GROUP_PAGE_SIZE = 1000;

type HashedFile = Omit<ListedFile, 'isDirectory'> & { contentHash: string };

/** Files of one age are ordered so that "a.jpg" comes before "a (1).jpg". */
function compareNewestFirst(left: ListedFile, right: ListedFile): number {
  return (
    right.modifiedAt - left.modifiedAt || left.path.length - right.path.length || (left.path < right.path ? -1 : 1)
  );
}

/** Returns the groups among the cached hashes, the one with the most redundant bytes first. */
export async function listGroups(database: Database, skippedDirectories: SqlFragment): Promise<DuplicateGroup[]> {
  const groups: DuplicateGroup[] = [];
  for (let after = { sizeBytes: Number.MAX_SAFE_INTEGER, contentHash: '' }; ;) {
    const rows = await selectJsonRows<HashedFile & { isSkipped: number }>(
      database,
      sql`SELECT json_object('path', path, 'name', name, 'sizeBytes', files.size_bytes, 'modifiedAt', modified_at, 'docKind', doc_kind,
          'contentHash', content_hash, 'isSkipped', directory_id IN (${skippedDirectories})) AS row
        FROM (SELECT size_bytes, content_hash FROM file_hashes
          WHERE size_bytes <= ${after.sizeBytes} AND content_hash > iif(size_bytes = ${after.sizeBytes}, ${after.contentHash}, '')
          GROUP BY size_bytes, content_hash HAVING count(*) > 1 ORDER BY size_bytes DESC, content_hash LIMIT ${GROUP_PAGE_SIZE})
        CROSS JOIN file_hashes INDEXED BY file_hashes_by_content USING (size_bytes, content_hash)
        CROSS JOIN file_entries AS files ON files.id = file_id`,
    );
    if (rows.length === 0) break;
    after = rows[rows.length - 1];
    for (const [contentHash, copies] of groupBy(
      rows.filter((row) => !row.isSkipped),
      (row) => row.contentHash,
    )) {
      const files = copies.map(({ path, name, sizeBytes, modifiedAt, docKind }) => ({
        path,
        name,
        sizeBytes,
        modifiedAt,
        docKind,
        isDirectory: false,
      }));
      if (files.length > 1) groups.push({ contentHash, files: files.sort(compareNewestFirst) });
    }
  }
  return groups.sort((left, right) => getRedundantBytes(right) - getRedundantBytes(left));
}
