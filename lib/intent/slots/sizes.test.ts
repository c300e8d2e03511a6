import { GIB, KIB, LARGE_FILE_BYTES, MIB } from '@/constants/limits';
import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { parseSizes, type SizeSlot } from './sizes';

function parseSizesOf(text: string): SizeSlot {
  return parseSizes(tagSentence(text, new Date(2027, 0, 13)).terms);
}

test.each([
  ['over 2 GB', 2 * GIB, null],
  ['under two hundred fifty KB', null, 250 * KIB],
  ['more than one and a half gigs', 1.5 * GIB, null],
  ['above one point five GB', 1.5 * GIB, null],
  ['smaller than half a gig', null, 0.5 * GIB],
  ['over 1,000 MB', 1000 * MIB, null],
  ['größer als 1,5 GB', 1.5 * GIB, null],
  ['de moins de 300 Ko', null, 300 * KIB],
  ['saade teen GB se bade', 3.5 * GIB, null],
  ['५० एमबी से छोटी', null, 50 * MIB],
  ['20-50 MB', 20 * MIB, 50 * MIB],
  ['between 500 MB and 1 GB', 500 * MIB, GIB],
  ['over 1 GB and under 2 GB', GIB, 2 * GIB],
  ['large', LARGE_FILE_BYTES, null],
])('reads "%s"', (text, minBytes, maxBytes) => {
  expect(parseSizesOf(text)).toMatchObject({ minBytes, maxBytes, isExact: true });
});

test('marks a size without a comparison as inexact', () => {
  expect(parseSizesOf('2 GB videos').isExact).toBe(false);
});
