import { extractPeriods } from './extract-periods';
import { foldName } from './name-keys';

test.each([
  ['Bill Dec 2026', ' 2026 2026-12 '],
  ['Due on March 5, 2025', ' 2025 2025-03 '],
  ['Rechnung 05.12.2026', ' 2026 2026-12 '],
  ['facture_2026-02-11', ' 2026 2026-02 '],
  ['DOC-20260704-WA0003', ' 2026 2026-07 '],
  ['Tax2025', ' 2025 '],
  ['बिल दिसंबर', ' -12 '],
  ['Invoice 48213', null],
])('%s mentions %j', (text, expectedPeriods) => {
  expect(extractPeriods(foldName(text))).toBe(expectedPeriods);
});
