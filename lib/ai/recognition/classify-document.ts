import { DOCUMENT_PHRASES } from '@/data/document-phrases';
import { foldName } from '@/lib/file-index/name-keys';
import { DOC_KINDS, type DocKind } from '@/lib/files/file-types';

// A document names its kind on its first page; a book that mentions a passport further on is not one.
const INSPECTED_LENGTH = 2000;
const HEADING_LENGTH = 160;
const MIN_FIELD_COUNT = 2;
const HEADING_TITLE_WEIGHT = 3;

const foldedPhraseLists = new Map<string, string[]>();

/** foldName puts each word between spaces, so `includes` matches whole words. */
function countPhrases(foldedText: string, phraseList: string): number {
  const phrases = foldedPhraseLists.get(phraseList) ?? phraseList.split('|').map(foldName);
  foldedPhraseLists.set(phraseList, phrases);
  return phrases.filter((phrase) => foldedText.includes(phrase)).length;
}

/** Returns 0 unless the text has both a title and fields: a chat that only mentions a bill is not one. */
function scoreDocKind(foldedText: string, docKind: DocKind): number {
  const { titles, fields } = DOCUMENT_PHRASES[docKind];
  const titleCount = countPhrases(foldedText, titles);
  const fieldCount = countPhrases(foldedText, fields);
  if (titleCount === 0 || fieldCount < MIN_FIELD_COUNT) return 0;
  return HEADING_TITLE_WEIGHT * countPhrases(foldedText.slice(0, HEADING_LENGTH), titles) + titleCount + fieldCount;
}

/** Returns the kind of the document whose recognised text is `text`, or `null` for any other text. */
export function classifyDocument(text: string): DocKind | null {
  const foldedText = foldName(text.slice(0, INSPECTED_LENGTH));
  const [bestMatch] = DOC_KINDS.map((docKind) => ({ docKind, score: scoreDocKind(foldedText, docKind) })).sort(
    (left, right) => right.score - left.score,
  );
  return bestMatch.score > 0 ? bestMatch.docKind : null;
}
