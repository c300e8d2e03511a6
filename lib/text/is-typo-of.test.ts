import { isTypoOf } from './is-typo-of';

test.each(['screnshot', 'screeenshot', 'screenhsot', 'screenshor'])('accepts %s for screenshot', (typed) => {
  expect(isTypoOf(typed, 'screenshot')).toBe(true);
});

test('rejects two edits', () => {
  expect(isTypoOf('scrinshor', 'screenshot')).toBe(false);
});

test('rejects a substitution in a short word', () => {
  expect(isTypoOf('photon', 'photos')).toBe(false);
});
