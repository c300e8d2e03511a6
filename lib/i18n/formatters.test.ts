import { GIB, KIB, MIB } from '@/constants/limits';
import { AppError } from '@/lib/errors';

import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { resolveLocale } from './localization';

function getFormatters(locale: string) {
  return createFormatters(createI18n(locale), locale);
}

test.each([
  ['en', 0, '0\u00a0B'],
  ['en', 412.4 * KIB, '412\u00a0KB'],
  ['en', MIB - 1, '1\u00a0MB'],
  ['en', 18.2 * MIB, '18.2\u00a0MB'],
  ['de', 1.5 * GIB, '1,5\u00a0GB'],
  ['fr', 1.5 * GIB, '1,5\u00a0Go'],
])('%s formats %d bytes as "%s"', (locale, sizeBytes, expectedText) => {
  expect(getFormatters(locale).formatBytes(sizeBytes)).toBe(expectedText);
});

test.each([
  [0, '0\u00a0s'],
  [80, '1\u00a0min 20\u00a0s'],
  [15_130, '4\u00a0h 12\u00a0min'],
])('%d seconds are formatted as "%s"', (durationSeconds, expectedText) => {
  expect(getFormatters('en').formatDuration(durationSeconds)).toBe(expectedText);
});

test('an error message names the file of its path', () => {
  const error = new AppError('not_found', { path: '/storage/emulated/0/a.pdf' });
  expect(getFormatters('en').formatError(error)).toBe('“a.pdf” is no longer there.');
});

test('an unexpected error names its root cause', () => {
  const error = new Error('Call to runAsync has been rejected.\ndisk I/O error');
  expect(getFormatters('en').formatError(error)).toBe('Something went wrong (disk I/O error).');
});

test('Hindi counts use Indian digit grouping', () => {
  expect(createI18n('hi-IN').t('fileCount', { count: 100_000 })).toBe('1,00,000 फ़ाइलें');
});

test('a French million has a plural form', () => {
  expect(createI18n('fr').t('fileCount', { count: 1_000_000 })).toMatch(/fichiers$/);
});

test('the system locale is the first one that has a translation', () => {
  expect(resolveLocale('system', ['ta-IN', 'fr-CA', 'en-US'])).toEqual({ language: 'fr', locale: 'fr-CA' });
});
