import fc from 'fast-check';

import { estimateTokenCount, splitText } from './prompt-text';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'word ', '7', 'बि', '😀', '\n', '\f', 'x'.repeat(90)),
  size: 'large',
});

test('splitting keeps every character but white space, in order', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => splitText(text, 50).join('').replace(/\s/g, '') === text.replace(/\s/g, '')),
    { seed: 1 },
  );
});

test('no part exceeds the token count', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => splitText(text, 50).every((part) => estimateTokenCount(part) <= 50)),
    { seed: 1 },
  );
});
