import { insertDateSections } from './date-sections';

const FRIDAY_NOON = new Date('2027-03-19T12:00').getTime();

function listItems(...localTimes: string[]): string[] {
  const files = localTimes.map((name) => ({
    path: `/${name}`,
    name,
    isDirectory: false,
    sizeBytes: 0,
    modifiedAt: new Date(name).getTime(),
  }));
  return insertDateSections(files, FRIDAY_NOON).map((item) => (typeof item === 'string' ? item : item.name));
}

test.each([
  ['2027-03-19T00:00', 'today'],
  ['2027-03-18T23:59', 'yesterday'],
  ['2027-03-15T00:00', 'thisWeek'],
  ['2027-03-14T23:59', 'lastWeek'],
  ['2027-03-07T23:59', 'thisMonth'],
  ['2027-02-28T23:59', 'thisYear'],
  ['2026-12-31T23:59', 'older'],
])('on Friday 19 March, %s is in %s', (localTime, expectedSection) => {
  expect(listItems(localTime)).toEqual([expectedSection, localTime]);
});

test('files of one section share its title', () => {
  expect(listItems('2027-03-19T11:00', '2027-03-19T10:00')).toEqual(['today', '2027-03-19T11:00', '2027-03-19T10:00']);
});
