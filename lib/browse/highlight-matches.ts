import { splitIntoWords } from '@/lib/file-index/name-keys';
import { foldText } from '@/lib/text/fold-text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// A letter with its Latin or Devanagari combining marks. Splitting one across two styles would break its glyph.
const CLUSTER = /(?:[\u0915-\u0939]\u093c?\u094d)*[^][\u0300-\u036f\u0900-\u0903\u093a-\u094f]*/gu;

/** A term of several words, such as "2,340", stays whole when `foldedText` contains it. */
function listSearchTerms(foldedText: string, foldedSearchText: string): string[] {
  return foldedSearchText.split(/\s+/).flatMap((term) => {
    const words = splitIntoWords(term);
    return words.length > 1 && foldedText.includes(term) ? [term] : words;
  });
}

/** Splits `text` into the runs that match a word of `searchText`, as foldText compares them, and the runs between. */
export function splitAtMatches(text: string, searchText: string): TextSegment[] {
  const clusters = text.match(CLUSTER) ?? [];
  const foldedClusters = clusters.map(foldText);
  const foldedText = foldedClusters.join('');
  const matchFlags = new Uint8Array(foldedText.length);
  for (const word of listSearchTerms(foldedText, foldText(searchText))) {
    for (let start = foldedText.indexOf(word); start >= 0; start = foldedText.indexOf(word, start + word.length)) {
      matchFlags.fill(1, start, start + word.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  clusters.forEach((cluster, clusterIndex) => {
    const endOffset = offset + foldedClusters[clusterIndex].length;
    const isMatch = matchFlags.subarray(offset, endOffset).includes(1);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
    offset = endOffset;
  });
  return segments;
}
