import { sumBy } from '@/lib/collections';
import { foldName } from '@/lib/file-index/name-keys';
import { parseSearchTerms } from '@/lib/file-index/search-terms';
import { mapInSlices } from '@/lib/time-slices';

/** Shorter words would match inside unrelated ones. */
const MIN_TERM_LENGTH = 3;

/** Scores each of `texts` by the words of `query` that it holds; a word that few of them hold counts more. */
export async function scoreTexts(texts: string[], query: string): Promise<number[]> {
  const terms = parseSearchTerms(query, { includesSynonyms: true }).filter(([word]) => word.length >= MIN_TERM_LENGTH);
  const termsByText = await mapInSlices(texts, (text) => {
    const foldedText = foldName(text);
    return terms.filter((spellings) => spellings.some((spelling) => foldedText.includes(spelling)));
  });
  const textCounts = new Map<string[], number>();
  for (const term of termsByText.flat()) textCounts.set(term, (textCounts.get(term) ?? 0) + 1);
  return termsByText.map((textTerms) => sumBy(textTerms, (term) => Math.log(1 + texts.length / textCounts.get(term)!)));
}
