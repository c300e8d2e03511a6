import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatters } from '@/lib/i18n/formatters';

import { describeFilters } from './describe-filters';

const now = new Date(2027, 0, 13, 10);
const i18n = createI18n('en-GB');
const context = { t: i18n.getFixedT('en-GB', ['filters', 'common']), formatters: createFormatters(i18n, 'en-GB'), now };

function getChips(filters: Partial<FileFilters>) {
  return describeFilters({ ...EMPTY_FILTERS, ...filters }, context);
}

beforeAll(() => jest.useFakeTimers({ now }));

test.each([
  ['2027-01-06', null, 'Last 7 days'],
  ['2027-01-13', null, 'Today'],
  ['2027-01-01', null, 'Since 1 Jan'],
  ['2027-01-12', '2027-01-13', 'Yesterday'],
  ['2026-12-01', '2027-01-01', 'December 2026'],
  ['2026-01-01', '2027-01-01', '2026'],
  ['2027-01-02', '2027-01-06', '2 Jan – 5 Jan'],
  [null, '2026-07-13', 'Before 13 Jul 2026'],
])('the range from %s to %s is labelled "%s"', (after, before, expectedLabel) => {
  expect(getChips({ after, before }).map((chip) => chip.label)).toEqual([expectedLabel]);
});

test('removing one type keeps the other conditions', () => {
  const [photosChip] = getChips({ types: ['image', 'video'], storageLocation: 'camera' });
  expect(photosChip.remainingFilters).toEqual({ ...EMPTY_FILTERS, types: ['video'], storageLocation: 'camera' });
});

test('interpolation syntax in name words stays text', () => {
  expect(getChips({ text: '$t(common:back) {{text}}' })[0].label).toBe('“$t(common:back) {{text}}”');
});
