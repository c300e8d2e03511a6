import { executeSql, listValues, selectRow, selectRows, sql } from '@/lib/database/sql-fragment';
import type { DocKind } from '@/lib/files/file-types';
import { foldText } from '@/lib/text/fold-text';

import { extractPeriods } from './extract-periods';
import { findFile } from './file-rows';
import type { IndexContext } from './index-context';
import { foldName } from './name-keys';
import type { SearchTerm } from './text-conditions';

/** The start of a document gives its date; later pages mention many others. */
const DATED_TEXT_LENGTH = 2000;
const PASSAGE_LENGTH = 600;
const WORDS_BEFORE_MATCH = 3;
const SNIPPET_WORD_COUNT = 12;
const ERASE_BATCH_SIZE = 500;

export interface RecognizedContent {
  text: string | null;
  /** Search words, in every language in which they should match. */
  labels: string[];
  docKind: DocKind | null;
}

/** Returns false, and stores nothing, when `path` is not indexed. */
export function storeContent({ database }: IndexContext, path: string, content: RecognizedContent): Promise<boolean> {
  const foldedText = foldText(content.text ?? '');
  const periods = extractPeriods(foldName(foldedText.slice(0, DATED_TEXT_LENGTH)));
  return database.runTransaction(async (transaction) => {
    const file = await findFile(transaction, path);
    if (!file) return false;
    await executeSql(
      transaction,
      sql`INSERT INTO file_contents (file_id, text) VALUES (${file.id}, ${content.text})
      ON CONFLICT DO UPDATE SET text = excluded.text`,
    );
    await executeSql(
      transaction,
      sql`INSERT OR REPLACE INTO content_search (rowid, folded_text, labels)
        VALUES (${file.id}, ${foldedText}, ${foldText(content.labels.join(' '))})`,
    );
    await executeSql(
      transaction,
      sql`UPDATE files SET content_doc_kind = ${content.docKind}, content_periods = ${periods} WHERE id = ${file.id}`,
    );
    return true;
  });
}

export async function readText({ database }: IndexContext, path: string): Promise<string | null> {
  const file = await findFile(database, path);
  const row =
    file &&
    (await selectRow<{ text: string | null }>(
      database,
      sql`SELECT text FROM file_contents WHERE file_id = ${file.id}`,
    ));
  return row?.text ?? null;
}

export async function eraseContents({ database }: IndexContext): Promise<void> {
  // Without these two steps the text would stay readable in free pages and in old segments of the full-text index.
  await database.queryRows('PRAGMA secure_delete = ON');
  const eraseBatch = sql`DELETE FROM file_contents WHERE file_id IN (SELECT file_id FROM file_contents LIMIT ${ERASE_BATCH_SIZE})`;
  while ((await executeSql(database, eraseBatch)) > 0);
  await database.executeStatement(`INSERT INTO content_search (content_search) VALUES ('rebuild')`);
  await database.queryRows('PRAGMA secure_delete = OFF');
  await database.queryRows('PRAGMA wal_checkpoint(TRUNCATE)');
}

function createSnippet(passage: string, spelling: string): string | null {
  const words = passage.split(/\s+/).filter((word) => word !== '');
  const matchIndex = words.findIndex((word) => foldText(word).includes(spelling));
  if (matchIndex < 0) return null;
  const startIndex = Math.max(matchIndex - WORDS_BEFORE_MATCH, 0);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex, endIndex).join(' ')}${endIndex < words.length ? '…' : ''}`;
}

/** Returns, by file id, the words around the first of `terms` that the recognised text of each file holds. */
export async function readSnippets(
  { database }: IndexContext,
  files: readonly { id: number }[],
  terms: readonly SearchTerm[],
): Promise<Map<number, string>> {
  const snippets = new Map<number, string>();
  const spellings = terms
    .flatMap((term) => (term.isInContent ? term.spellings : []))
    .map((spelling) => spelling.trim());
  if (spellings.length === 0) return snippets;
  // Folding changes the length of a text slightly, so the offset of a match is scaled and the passage is wide.
  const rows = await selectRows<{ id: number; spelling: string; passage: string }>(
    database,
    sql`SELECT file_id AS id, spellings.value AS spelling, min(spellings.key), substr(text,
        max(instr(folded_text, spellings.value) * length(text) / length(folded_text) - ${PASSAGE_LENGTH / 2}, 1), ${PASSAGE_LENGTH}) AS passage
      FROM file_contents CROSS JOIN content_search ON content_search.rowid = file_id
        CROSS JOIN json_each(${JSON.stringify(spellings)}) AS spellings
      WHERE file_id IN ${listValues(files.map((file) => file.id))} AND instr(folded_text, spellings.value) GROUP BY file_id`,
  );
  for (const { id, spelling, passage } of rows) {
    const snippet = createSnippet(passage, spelling);
    if (snippet) snippets.set(id, snippet);
  }
  return snippets;
}
