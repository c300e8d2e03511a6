import { isCapitalised, type Sentence, type Term } from '@/lib/intent/sentence';

const CHARACTER_GRAM_LENGTHS = [3, 5];
const MAX_WORD_LENGTH = 24;
const CONTEXT_OFFSETS = [-2, -1, 0, 1, 2];
const SUFFIX_LENGTH = 2;

function getWord(term: Term | undefined): string {
  return term?.folded.slice(0, MAX_WORD_LENGTH).replace(/\d+/g, '0') ?? '<edge>';
}

/** Concepts are shared by all languages, so what is learnt in one carries over to the others. */
function getConcepts(term: Term | undefined): readonly string[] {
  if (term === undefined) return ['<edge>'];
  return term.concepts.length > 0 ? term.concepts : ['<unknown>'];
}

function getCharacterGrams(word: string): string[] {
  const paddedWord = ` ${word} `;
  return CHARACTER_GRAM_LENGTHS.flatMap((length) =>
    Array.from(
      { length: paddedWord.length - length + 1 },
      (_, start) => `gram:${paddedWord.slice(start, start + length)}`,
    ),
  );
}

export function getSentenceFeatures({ terms }: Sentence): string[] {
  const features = terms.flatMap((term, index) => [
    `word:${getWord(term)}`,
    `words:${getWord(terms[index - 1])} ${getWord(term)}`,
    `concepts:${getConcepts(terms[index - 1])[0]} ${getConcepts(term)[0]}`,
    ...getConcepts(term).map((concept) => `concept:${concept}`),
    ...getCharacterGrams(getWord(term)),
  ]);
  const edgeFeatures = [
    ...getConcepts(terms[0]).map((concept) => `first:${concept}`),
    ...getConcepts(terms[terms.length - 1]).map((concept) => `last:${concept}`),
  ];
  return [...new Set(['bias', ...features, ...edgeFeatures])];
}

/** Returns the features of each term of a sentence whose class is `sentenceClass`. */
export function getTermFeatures(sentence: Sentence, sentenceClass: string): string[][] {
  const { terms } = sentence;
  const earlierConcepts = new Set<string>();
  return terms.map((term, index) => {
    const features = [
      `capital:${index > 0 && isCapitalised(sentence, term)}`,
      `clause:${term.startsClause}`,
      `suffix:${term.folded.slice(-SUFFIX_LENGTH)}`,
      ...[...earlierConcepts].map((concept) => `earlier:${concept}`),
      ...CONTEXT_OFFSETS.flatMap((offset) => [
        `word${offset}:${getWord(terms[index + offset])}`,
        ...getConcepts(terms[index + offset]).map((concept) => `concept${offset}:${concept}`),
      ]),
    ];
    earlierConcepts.add(getConcepts(term)[0]);
    return features.map((feature) => `${sentenceClass} ${feature}`);
  });
}
