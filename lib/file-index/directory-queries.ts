import { selectJsonRows, selectRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';
import type { DocKind, FileCategory } from '@/lib/files/file-types';
import { joinPath } from '@/lib/files/paths';

import { matchVisibleDirectories, selectDirectoryId } from './directory-rows';
import type { FileTotals } from './file-search';
import type { IndexContext } from './index-context';
import { foldName } from './name-keys';

const MAX_FOUND_DIRECTORIES = 20;
const CHILD_SORT_COLUMNS = { name: sql`sort_key`, date: sql`modified_at`, size: sql`size_bytes` };

export interface ChildSort {
  field: keyof typeof CHILD_SORT_COLUMNS;
  isDescending: boolean;
}

export interface ChildDocKind {
  name: string;
  docKind: DocKind;
}

export interface CategoryTotals extends FileTotals {
  category: FileCategory;
}

async function selectDirectories({ database }: IndexContext, clauses: SqlFragment): Promise<FileInfo[]> {
  const rows = await selectRows<Omit<FileInfo, 'isDirectory' | 'sizeBytes'>>(
    database,
    sql`SELECT path, name, modified_at AS modifiedAt FROM directories ${clauses}`,
  );
  return rows.map((row) => ({ ...row, isDirectory: true, sizeBytes: 0 }));
}

export function listSubdirectories(context: IndexContext, path: string): Promise<FileInfo[]> {
  return selectDirectories(context, sql`WHERE parent_id = ${selectDirectoryId(path)} AND NOT is_hidden`);
}

export async function listFirstChildFiles(
  { database }: IndexContext,
  path: string,
  { field, isDescending }: ChildSort,
  limit: number,
): Promise<ListedFile[]> {
  const rows = await selectRows<Omit<ListedFile, 'path' | 'isDirectory'>>(
    database,
    sql`SELECT name, size_bytes AS sizeBytes, modified_at AS modifiedAt, doc_kind AS docKind
      FROM files INDEXED BY files_by_directory WHERE directory_id = ${selectDirectoryId(path)}
      ORDER BY ${CHILD_SORT_COLUMNS[field]} ${isDescending ? sql`DESC` : sql`ASC`}, sort_key LIMIT ${limit}`,
  );
  return rows.map((row) => ({ ...row, path: joinPath(path, row.name), isDirectory: false }));
}

export function listChildDocKinds({ database }: IndexContext, path: string): Promise<ChildDocKind[]> {
  return selectJsonRows(
    database,
    sql`SELECT json_object('name', name, 'docKind', doc_kind) AS row FROM files INDEXED BY files_by_doc_kind
      WHERE doc_kind IS NOT NULL AND directory_id = ${selectDirectoryId(path)}`,
  );
}

export function findDirectories(context: IndexContext, name: string): Promise<FileInfo[]> {
  const foldedName = foldName(name);
  return selectDirectories(
    context,
    sql`WHERE ${matchVisibleDirectories(context.getVolumes())} AND parent_id IS NOT NULL AND instr(folded_name, ${foldedName})
      ORDER BY folded_name = ${foldedName} DESC, length(path) - length(replace(path, '/', '')), volume_id != 'internal', path
      LIMIT ${MAX_FOUND_DIRECTORIES}`,
  );
}

export function listDirectoryNames({ database, getVolumes }: IndexContext): Promise<string[]> {
  return selectJsonRows(
    database,
    sql`SELECT json_quote(name) AS row FROM directories
      WHERE ${matchVisibleDirectories(getVolumes())} AND parent_id IS NOT NULL GROUP BY folded_name`,
  );
}

export function getCategoryTotals({ database }: IndexContext, volumeId: string): Promise<CategoryTotals[]> {
  return selectRows(
    database,
    sql`SELECT category, sum(file_count) AS fileCount, sum(size_bytes) AS totalBytes FROM file_totals
      WHERE directory_id IN (SELECT id FROM directories WHERE volume_id = ${volumeId} AND NOT is_hidden) GROUP BY category`,
  );
}
