import type { Database } from '@/lib/database/database';
import { selectJsonRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { LISTED_FILE_JSON } from '@/lib/file-index/file-rows';
import type { ListedFile } from '@/lib/files/file-info';

import type { DuplicateGroup } from './duplicate-group';

const GROUP_PAGE_SIZE = 1000;

type GroupRow = [sizeBytes: number, contentHash: string, files: ListedFile[]];

/** Files of one age are ordered so that "a.jpg" comes before "a (1).jpg". */
function compareNewestFirst(left: ListedFile, right: ListedFile): number {
  return (
    right.modifiedAt - left.modifiedAt || left.path.length - right.path.length || (left.path < right.path ? -1 : 1)
  );
}

/** Returns the size of all copies but one. */
function getRedundantBytes({ files }: DuplicateGroup): number {
  return files[0].sizeBytes * (files.length - 1);
}

/** Returns the groups among the cached hashes, the one with the most redundant bytes first. */
export async function listGroups(database: Database, skippedDirectories: SqlFragment): Promise<DuplicateGroup[]> {
  const groups: DuplicateGroup[] = [];
  for (let [afterSizeBytes, afterHash] = [Number.MAX_SAFE_INTEGER, '']; ;) {
    const rows = await selectJsonRows<GroupRow>(
      database,
      sql`SELECT concat('[', hashes.size_bytes, ',"', content_hash, '",[', group_concat(${LISTED_FILE_JSON}), ']]') AS row
        FROM file_hashes AS hashes INDEXED BY file_hashes_by_content CROSS JOIN file_entries AS files ON files.id = file_id
        WHERE hashes.size_bytes <= ${afterSizeBytes} AND content_hash > iif(hashes.size_bytes = ${afterSizeBytes}, ${afterHash}, '')
          AND directory_id NOT IN (${skippedDirectories})
        GROUP BY hashes.size_bytes, content_hash HAVING count(*) > 1
        ORDER BY hashes.size_bytes DESC, content_hash LIMIT ${GROUP_PAGE_SIZE}`,
    );
    for (const [, contentHash, files] of rows) groups.push({ contentHash, files: files.sort(compareNewestFirst) });
    if (rows.length < GROUP_PAGE_SIZE) break;
    [afterSizeBytes, afterHash] = rows[rows.length - 1];
  }
  return groups.sort((left, right) => getRedundantBytes(right) - getRedundantBytes(left));
}
