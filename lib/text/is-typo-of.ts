// One substituted letter turns many short words into other words (photos, photon).
const MIN_SUBSTITUTION_LENGTH = 7;

/** Whether `typed` differs from `word` by one omitted, added, swapped or substituted letter. */
export function isTypoOf(typed: string, word: string): boolean {
  if (typed === word || Math.abs(typed.length - word.length) > 1) return false;
  let index = 0;
  while (typed[index] === word[index]) index += 1;
  if (typed.length < word.length) return typed.slice(index) === word.slice(index + 1);
  if (typed.length > word.length) return typed.slice(index + 1) === word.slice(index);
  const isSwapped = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  if (isSwapped) return typed.slice(index + 2) === word.slice(index + 2);
  return word.length >= MIN_SUBSTITUTION_LENGTH && typed.slice(index + 1) === word.slice(index + 1);
}
