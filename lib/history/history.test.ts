import type { SqlExecutor } from '@/lib/database/database';
import { createIntent } from '@/lib/intent/intent';
import { createTestPhone } from '@/tests/utilities/test-phone';

import { clearHistory, listHistory, saveQuery } from './history';

let database: SqlExecutor;

beforeEach(async () => {
  ({ database } = await (await createTestPhone()).createTestRuntime());
});

async function saveRequests(texts: string[]): Promise<void> {
  for (const [createdAt, text] of texts.entries()) {
    const id = String(createdAt);
    await saveQuery(database, { id, text, language: 'en', viaVoice: false, intent: createIntent(), createdAt });
  }
}

async function listTexts(): Promise<string[]> {
  return (await listHistory(database)).map((entry) => entry.text);
}

test('a repeated request moves to the top', async () => {
  await saveRequests(['photos', 'videos', 'photos']);
  expect(await listTexts()).toEqual(['photos', 'videos']);
});

test('the oldest request past 100 is dropped', async () => {
  const texts = Array.from({ length: 101 }, (_, index) => `request ${index}`);
  await saveRequests(texts);
  expect(await listTexts()).toEqual(texts.slice(1).reverse());
});

test('clearing removes every request', async () => {
  await saveRequests(['photos', 'videos']);
  await clearHistory(database);
  expect(await listTexts()).toEqual([]);
});
