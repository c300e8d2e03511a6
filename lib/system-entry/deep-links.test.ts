import fs from 'node:fs';

import { MAX_REQUEST_LENGTH } from '@/constants/limits';

import { parseDeepLink } from './deep-links';

test('the text of an Ask link is percent-decoded', () => {
  expect(parseDeepLink(`almari://ask?text=${encodeURIComponent('बिजली bill & more')}`)).toEqual({
    tab: 'Ask',
    params: { text: 'बिजली bill & more' },
  });
});

test('a link with text does not also start listening', () => {
  expect(parseDeepLink('almari://ask?text=trash+photos&listen=true')).toEqual({
    tab: 'Ask',
    params: { text: 'trash photos' },
  });
});

test('text past the request limit is left out', () => {
  expect(parseDeepLink(`almari://ask?text=${'a'.repeat(MAX_REQUEST_LENGTH + 1)}`)).toEqual({ tab: 'Ask' });
});

test('a malformed escape does not throw', () => {
  expect(parseDeepLink('almari://ask?text=100%')).toEqual({ tab: 'Ask', params: { text: '100%' } });
});

test('parameters of other screens are ignored', () => {
  expect(parseDeepLink('almari://trash/?empty=true')).toEqual({ screen: 'Trash' });
});

test.each(['', 'almari://', 'almari://result', 'almari://constructor', 'almari://trash/empty', 'other://ask'])(
  '"%s" is not a link',
  (url) => expect(parseDeepLink(url)).toBeNull(),
);

test.each(['res/xml/almari_shortcuts.xml', 'java/app/almari/systementry/Links.kt'])(
  'every link in %s is known',
  (relativePath) => {
    const source = fs.readFileSync(`modules/almari-system-entry/android/src/main/${relativePath}`, 'utf8');
    const urls = source.match(/almari:\/\/[^"]+/g)!;
    expect(urls.filter((url) => parseDeepLink(url) === null)).toEqual([]);
  },
);
