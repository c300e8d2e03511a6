import { createIntent } from '@/lib/intent/intent';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';

import { findShownRows, requiresShownResult } from './shown-rows';

const OPTIONS = { now: new Date(2027, 0, 13) };

async function findRowNames(rowIndex: number, fileLimit: number): Promise<string[] | undefined> {
  const { fileIndex } = await createIndexedPhone(createFiles('Music/b.mp3', 'Download/c.pdf', 'Music/a.mp3'));
  const intent = createIntent({ kind: 'file_action', action: 'play', rowIndex, fileLimit });
  const rows = await findShownRows(fileIndex, intent, { sortBy: 'name', sortDesc: true });
  return rows?.map(({ name }) => name);
}

test('rows are numbered in the shown order, whatever types the action implies', async () => {
  expect(await findRowNames(1, 1)).toEqual(['b.mp3']);
});

test('a negative rowIndex counts from the end', async () => {
  expect(await findRowNames(-2, 2)).toEqual(['b.mp3', 'a.mp3']);
});

test.each([
  [3, 1],
  [-4, 4],
])('rowIndex %i with fileLimit %i is out of range', async (rowIndex, fileLimit) => {
  await expect(findRowNames(rowIndex, fileLimit)).rejects.toMatchObject({
    code: 'row_out_of_range',
    parameters: { rowCount: 3 },
  });
});

test.each(['open the first', 'delete the last one', 'send the second photo'])('"%s" requires a result', (text) => {
  expect(requiresShownResult(text, OPTIONS)).toBe(true);
});

test.each(['send the last 3 photos', 'send the first photo from yesterday', '10th marksheet', 'play Third Eye'])(
  '"%s" requires no result',
  (text) => {
    expect(requiresShownResult(text, OPTIONS)).toBe(false);
  },
);
