import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { parseDateRange, type DateRangeSlot } from './date-ranges';

const WEDNESDAY_13_JANUARY = new Date(2027, 0, 13, 10);

function parseDateRangeOf(text: string, now = WEDNESDAY_13_JANUARY): DateRangeSlot {
  return parseDateRange(tagSentence(text, now).terms, now);
}

test.each([
  ['today', '2027-01-13', null],
  ['yesterday', '2027-01-12', '2027-01-13'],
  ['this week', '2027-01-11', null],
  ['last week', '2027-01-06', null],
  ['last month', '2026-12-01', '2027-01-01'],
  ['past month', '2026-12-13', null],
  ['last Wednesday', '2027-01-06', '2027-01-07'],
  ['3 days ago', '2027-01-10', '2027-01-11'],
  ['older than 6 months', null, '2026-07-13'],
  ['January', '2027-01-01', '2027-02-01'],
  ['March', '2026-03-01', '2026-04-01'],
  ['January last year', '2026-01-01', '2026-02-01'],
  ['before 2026', null, '2026-01-01'],
  ['since 1 November', '2026-11-01', null],
  ['20 December to 5 January', '2026-12-20', '2027-01-06'],
  ['January to March', '2026-01-01', '2026-04-01'],
  ['24/12/26', '2026-12-24', '2026-12-25'],
  ['12/31/2026', '2026-12-31', '2027-01-01'],
  ['vom 20. bis 31. Dezember', '2026-12-20', '2027-01-01'],
  ['les trois derniers jours', '2027-01-10', null],
  ['1 नवंबर से अब तक', '2026-11-01', null],
])('reads "%s"', (text, after, before) => {
  expect(parseDateRangeOf(text)).toMatchObject({ after, before, isRepresentable: true });
});

test('starts this week on the previous Monday when today is Sunday', () => {
  expect(parseDateRangeOf('this week', new Date(2027, 0, 17)).after).toBe('2027-01-11');
});

test('reads no date from a day that the month lacks', () => {
  expect(parseDateRangeOf('31/02/2026').spans).toEqual([]);
});

test('reports two separate periods as not representable', () => {
  expect(parseDateRangeOf('March and May').isRepresentable).toBe(false);
});
