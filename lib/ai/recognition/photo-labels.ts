import { PERSON_WORDS, PHOTO_LABELS, type ClassRange } from '@/data/photo-labels';
import { sumBy } from '@/lib/collections';

const SCORE_SCALE = 256;
const MIN_LABEL_SCORE = 0.4;
const MIN_PERSON_COVERAGE = 0.03;

/** MobileNet's output index is the ImageNet class index plus 1. */
function sumClassScores(scores: Uint8Array, classRange: ClassRange): number {
  const [firstIndex, lastIndex] = typeof classRange === 'number' ? [classRange, classRange] : classRange;
  return scores.subarray(firstIndex + 1, lastIndex + 2).reduce((sum, score) => sum + score, 0) / SCORE_SCALE;
}

/** Returns the search words, in every language, of the labels that the two models' outputs support. */
export function getLabelWords(classScores: Uint8Array, personCoverage: number): string[] {
  const wordLists = PHOTO_LABELS.filter(
    ({ classRanges }) => sumBy(classRanges, (range) => sumClassScores(classScores, range)) >= MIN_LABEL_SCORE,
  ).map(({ words }) => words);
  if (personCoverage >= MIN_PERSON_COVERAGE) wordLists.push(PERSON_WORDS);
  return wordLists.flatMap((words) => words.split(' '));
}
