import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import type { FileAction } from '@/lib/intent/intent';
import {
  createSpan,
  findConceptIndex,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  hasAdposition,
  hasConcept,
  includesConcept,
  trimTerms,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { findAmounts } from './sizes';

export interface FileVerbSlot {
  /** Distinct actions, in the order of the request. */
  actions: FileAction[];
  /** The verbs, then the nouns that only complete them: "move to trash", "convert to mp3". */
  spans: Span[];
}

// prettier-ignore
const VERB_CONCEPTS = [
  'trash', 'move', 'copy', 'zip', 'extract', 'convert', 'compress', 'share', 'play', 'clean',
] as const;
// Bounds the work on a request that repeats its verbs.
const MAX_VERB_COUNT = 8;

function isArchiveNoun(terms: Term[], termIndex: number): boolean {
  const previousTerm = terms[termIndex - 1];
  if (hasConcept(previousTerm, 'article')) return true;
  // "Zip files" are archives, unless the request starts by naming the files to pack.
  if (hasConcept(terms[termIndex + 1], 'file')) {
    return (
      !terms.slice(0, termIndex).every((term) => hasConcept(term, 'filler', 'polite')) ||
      !hasConcept(terms[termIndex + 2], 'named')
    );
  }
  if (hasConcept(previousTerm, 'and') || hasConcept(terms[termIndex + 1], 'and')) {
    return hasConcept(terms[termIndex + 2], ...FILE_TYPES);
  }
  const otherTerms = terms.filter((_, index) => index !== termIndex);
  const hasEarlierVerb = includesConcept(terms.slice(0, termIndex), ...VERB_CONCEPTS, 'find', 'open');
  if (hasEarlierVerb || includesConcept(otherTerms, 'extract')) return true;
  const startsCommand = termIndex === 0 && hasConcept(terms[1], 'article', 'topic');
  return (
    !startsCommand && !includesConcept(otherTerms, ...FILE_TYPES, 'file', 'bill', 'everything', 'anaphor', 'directory')
  );
}

/** "My passport copy" and "find my backup". */
function isCopyNoun(terms: Term[], termIndex: number): boolean {
  if (includesConcept(terms, 'to', 'and') || terms[termIndex + 1]?.isPostposition) return false;
  return hasConcept(terms[termIndex - 1], ...DOC_KINDS) || includesConcept(terms.slice(0, termIndex), 'find');
}

/** "trash", "copy" and "zip" are also nouns, and any verb can be a name: "files named convert", "the Backup folder". */
function isNoun(terms: Term[], termIndex: number): boolean {
  const term = terms[termIndex];
  const previousTerm = terms[termIndex - 1];
  if (hasConcept(previousTerm, 'named') && !previousTerm.isPostposition) return true;
  if (
    hasConcept(previousTerm, 'article', 'in', 'from', 'to') &&
    !previousTerm.isPostposition &&
    hasConcept(terms[termIndex + 1], 'directory')
  )
    return true;
  if (hasConcept(term, 'trashBin')) {
    return hasConcept(previousTerm, 'article') || hasAdposition(terms, createSpan(termIndex), 'in', 'from', 'to');
  }
  if (hasConcept(term, 'copy')) return isCopyNoun(terms, termIndex);
  return hasConcept(term, 'archive') && isArchiveNoun(terms, termIndex);
}

function findTargetIndex(terms: Term[], ...concepts: Term['concepts']): number {
  const termIndex = findConceptIndexes(terms, ...concepts).pop() ?? -1;
  return termIndex >= 0 && hasAdposition(terms, createSpan(termIndex), 'to', 'in') ? termIndex : -1;
}

/** Finds the noun that completes the verb, and the action that the two mean together. */
function findComplement(terms: Term[], action: FileAction): { action: FileAction; termIndex: number } | null {
  const trashBinIndex = findTargetIndex(terms, 'trashBin');
  // "Delete the photos in the trash" is about the trash itself.
  const isIntoTrash =
    action === 'move' || (action === 'trash' && hasAdposition(terms, createSpan(trashBinIndex), 'to'));
  if (trashBinIndex >= 0 && isIntoTrash) return { action: 'trash', termIndex: trashBinIndex };

  const formatIndex = findTargetIndex(terms, ...FILE_TYPES);
  if (formatIndex < 0 || hasConcept(terms[formatIndex], 'documents')) return null;
  const isPacking = action === 'compress' || action === 'zip' || (action === 'move' && includesConcept(terms, 'put'));
  if (isPacking && hasConcept(terms[formatIndex], 'archive')) return { action: 'zip', termIndex: formatIndex };
  return action === 'convert' || action === 'compress' ? { action, termIndex: formatIndex } : null;
}

/** Returns the index of the general verb in "create some space", "space banao" or "mach 2 GB frei", or -1. */
export function findMakeSpaceIndex(terms: Term[]): number {
  const verbIndex = findConceptIndex(terms, 'create');
  if (verbIndex < 0 || includesConcept(terms, 'question', 'factQuestion')) return -1;
  const direction = terms[verbIndex].isPostposition ? -1 : 1;
  const options = { target: ['storage'], skipped: ['imprecise', 'more', 'filler'] } as const;
  const hasSpaceObject = findNearbyIndex(terms, verbIndex + direction, direction, options) >= 0;
  const hasAmountObject = findAmounts(terms).length > 0 && hasConcept(terms[terms.length - 1], 'fillLevel');
  return hasSpaceObject || hasAmountObject ? verbIndex : -1;
}

/** A general verb takes its meaning from its complement: "turn into MP3", "make smaller", "put on the video". */
function parseGeneralVerb(terms: Term[]): FileVerbSlot {
  const makeSpaceIndex = findMakeSpaceIndex(terms);
  if (makeSpaceIndex >= 0) return { actions: ['free_space'], spans: [createSpan(makeSpaceIndex)] };
  const verbIndex = findConceptIndex(terms, 'start', 'create', 'manage');
  if (verbIndex < 0 || !includesConcept(terms, ...FILE_TYPES)) return { actions: [], spans: [] };
  const createSlot = (action: FileAction, ...complementIndexes: number[]): FileVerbSlot => ({
    actions: [action],
    spans: [verbIndex, ...complementIndexes].map(createSpan),
  });
  const formatIndex = findTargetIndex(terms, ...FILE_TYPES);
  if (
    formatIndex > findConceptIndex(terms, ...FILE_TYPES) &&
    !hasConcept(terms[formatIndex], 'documents', 'screenshots')
  ) {
    return createSlot(hasConcept(terms[formatIndex], 'archive') ? 'zip' : 'convert', formatIndex);
  }
  const lastIndex = trimTerms(terms, [], ['filler', 'polite']).length - 1;
  if (hasConcept(terms[verbIndex], 'create') && hasConcept(terms[lastIndex], 'less'))
    return createSlot('compress', lastIndex);
  const isPlaying = hasConcept(terms[verbIndex], 'start') && includesConcept(terms, 'video', 'audio');
  return isPlaying ? createSlot('play') : { actions: [], spans: [] };
}

export function parseFileVerbs(terms: Term[]): FileVerbSlot {
  const verbIndexes = findConceptIndexes(terms, ...VERB_CONCEPTS)
    .slice(0, MAX_VERB_COUNT)
    .filter((termIndex) => !isNoun(terms, termIndex));
  if (verbIndexes.length === 0) return parseGeneralVerb(terms);
  const spans = verbIndexes.map(createSpan);
  const verbs = verbIndexes.flatMap((termIndex) => getConcept(terms[termIndex], VERB_CONCEPTS) ?? []);
  const actions = [...new Set(verbs.map((verb): FileAction => (verb === 'clean' ? 'free_space' : verb)))];
  if (actions.length > 1) return { actions, spans };

  // German "pack … aus" reverses the verb with a final particle.
  if (actions[0] === 'zip' && hasConcept(terms[terms.length - 1], 'off')) return { actions: ['extract'], spans };
  // In "copy SD card mein banao" the final verb only completes "copy".
  if (actions[0] === 'copy' && hasConcept(terms[terms.length - 1], 'create')) spans.push(createSpan(terms.length - 1));
  const complement = findComplement(terms, actions[0]);
  return complement
    ? { actions: [complement.action], spans: [...spans, createSpan(complement.termIndex)] }
    : { actions, spans };
}
