import fc from 'fast-check';

import { escapePromptText, estimateTokenCount, splitTable, splitText } from './prompt-text';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'word ', '7', 'बि', '😀', '\n', '\f', 'x'.repeat(90)),
  size: 'large',
});

test('splitting keeps every character but white space, in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      textArbitrary,
      async (text) => (await splitText(text, 50)).join('').replace(/\s/g, '') === text.replace(/\s/g, ''),
    ),
    { seed: 1 },
  );
});

test('no part exceeds the token count', async () => {
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (text) =>
      (await splitText(text, 50)).every((part) => estimateTokenCount(part) <= 50),
    ),
    { seed: 1 },
  );
});

test('control characters and half of a surrogate pair do not reach a prompt', () => {
  expect(escapePromptText('a\u0000b\u001b😀\n\ud83d')).toBe('a b 😀\n ');
});

test.each([
  ['commas', '', 'name,month,amount'],
  ['semicolons below a sep line', 'sep=;\n', 'name;month;amount'],
  ['a title above it', 'Rent report,,\n,,\n', '"name","month","amount"'],
])('every part of a table with %s has the header row', async (_form, preamble, header) => {
  const rows = Array.from({ length: 40 }, (_item, rowIndex) => `Asha,March,${rowIndex}`);

  const parts = await splitTable(`${preamble}${header}\n${rows.join('\n')}`, 100);

  expect(parts.length).toBeGreaterThan(1);
  expect(parts.filter((part) => !part.includes(header))).toEqual([]);
});
