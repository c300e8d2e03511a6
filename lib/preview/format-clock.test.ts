import { formatClock } from './format-clock';

test.each([
  [0, '0:00'],
  [65.9, '1:05'],
  [3725, '1:02:05'],
])('%d seconds are shown as %s', (seconds, expectedText) => {
  expect(formatClock(seconds)).toBe(expectedText);
});
