import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import {
  createSpan,
  extendSpan,
  findAdpositionIndex,
  findConceptIndexes,
  getTypedText,
  hasAdposition,
  hasConcept,
  type Sentence,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { readDirectoryName, type DirectoryNameSlot } from './directory-names';

export interface SourceDirectorySlot {
  directoryName: string | null;
  spans: Span[];
  /** No adposition marks the directory, so it may be the object of the verb. */
  isObject: boolean;
  /** False for "in this folder" and for two directories, which no filter represents. */
  isRepresentable: boolean;
}

/** Reads the name on one side of the word for a directory: "Goa folder", "Goa wale folder", "folder called Goa". */
function readAdjacentName(
  sentence: Sentence,
  terms: Term[],
  directoryIndex: number,
  direction: 1 | -1,
): DirectoryNameSlot | null {
  const neighbour = terms[directoryIndex + direction];
  const isLink =
    direction === 1 ? hasConcept(neighbour, 'named', 'of') : hasConcept(neighbour, 'named', 'of', 'fileFiller');
  const distance = isLink && neighbour.isPostposition === (direction === -1) ? 2 : 1;
  return readDirectoryName(sentence, terms, directoryIndex + direction * distance, direction);
}

function readSourceAt(sentence: Sentence, terms: Term[], directoryIndex: number): DirectoryNameSlot | null {
  const slots = ([-1, 1] as const).flatMap(
    (direction) => readAdjacentName(sentence, terms, directoryIndex, direction) ?? [],
  );
  // In "Fotos Ordner Goa" the type word is what the directory holds.
  const slot = slots.find(({ start }) => !hasConcept(terms[start], ...FILE_TYPES)) ?? slots[0];
  return slot ? { ...slot, ...extendSpan(slot, directoryIndex) } : null;
}

/** Finds the "Pictures" of "photos in Pictures". As a second word for files, it would select more, not fewer. */
function findContainerNoun(terms: Term[]): number {
  const nounIndexes = findConceptIndexes(terms, 'image', 'video', 'audio', ...DOC_KINDS);
  const containerIndex = nounIndexes.find((index) => {
    const adpositionIndex = findAdpositionIndex(terms, createSpan(index), 'in', 'from');
    const isMarked =
      adpositionIndex >= 0 &&
      Math.abs(adpositionIndex - index) === 1 &&
      !hasConcept(terms[adpositionIndex], 'of', 'article');
    return isMarked && !hasConcept(terms[index], ...STORAGE_LOCATIONS, 'extension', 'imprecise', 'singular');
  });
  const hasOtherNoun = findConceptIndexes(terms, ...FILE_TYPES, 'file', 'everything').some(
    (index) => index !== containerIndex,
  );
  return containerIndex !== undefined && hasOtherNoun ? containerIndex : -1;
}

function parseUnlabelledDirectory(sentence: Sentence, terms: Term[]): SourceDirectorySlot {
  const nounIndex = findContainerNoun(terms);
  if (nounIndex < 0) return { directoryName: null, spans: [], isObject: false, isRepresentable: true };
  const directoryName = getTypedText(sentence, [terms[nounIndex]]);
  return { directoryName, spans: [createSpan(nounIndex)], isObject: false, isRepresentable: true };
}

/** Finds the directory that holds the files. `terms` have their destination consumed. */
export function parseSourceDirectory(sentence: Sentence, terms: Term[]): SourceDirectorySlot {
  // "The Downloads folder" is a storage location.
  const directoryIndexes = findConceptIndexes(terms, 'directory').filter(
    (index) => ![terms[index - 1], terms[index + 1]].some((term) => hasConcept(term, ...STORAGE_LOCATIONS)),
  );
  if (directoryIndexes.length === 0) return parseUnlabelledDirectory(sentence, terms);
  const slot = readSourceAt(sentence, terms, directoryIndexes[0]);
  const isUnnamedDestination = terms.some((term) => hasConcept(term, 'to') && !hasConcept(term, 'in'));
  return {
    directoryName: slot?.name ?? null,
    spans: slot ? [slot] : [],
    isObject: slot !== null && !hasAdposition(terms, slot, 'in', 'from', 'of'),
    isRepresentable: directoryIndexes.length === 1 && (slot !== null || isUnnamedDestination),
  };
}
