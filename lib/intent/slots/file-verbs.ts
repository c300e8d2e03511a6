import { FILE_TYPES } from '@/lib/files/file-types';
import type { FileAction } from '@/lib/intent/intent';
import {
  createSpan,
  findConceptIndex,
  findConceptIndexes,
  getConcept,
  hasAdposition,
  hasConcept,
  includesConcept,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

export interface FileVerbSlot {
  /** Distinct actions, in the order of the request. */
  actions: FileAction[];
  /** The verbs, and the nouns that only complete them: the "trash" of "move to trash", the "mp3" of "convert to mp3". */
  spans: Span[];
}

const VERB_CONCEPTS = [
  'trash',
  'move',
  'copy',
  'zip',
  'extract',
  'convert',
  'compress',
  'share',
  'play',
  'clean',
] as const;

/** "zip", "copy" and "trash" are also nouns. */
function isNoun(terms: Term[], termIndex: number): boolean {
  const term = terms[termIndex];
  const previousTerm = terms[termIndex - 1];
  const followsArticle = hasConcept(previousTerm, 'article') && !hasConcept(previousTerm, 'anaphor');
  if (hasConcept(term, 'trashBin'))
    return followsArticle || hasAdposition(terms, createSpan(termIndex), 'in', 'from', 'to');
  if (hasConcept(term, 'copy'))
    return (
      hasConcept(previousTerm, 'id_card', 'passport', 'licence', 'bill', 'resume') && termIndex === terms.length - 1
    );
  if (!hasConcept(term, 'archive')) return false;
  if (hasConcept(previousTerm, 'and') || hasConcept(terms[termIndex + 1], 'and'))
    return hasConcept(terms[termIndex + 2], ...FILE_TYPES);
  const otherTerms = terms.filter((other) => other !== term);
  const hasObject = includesConcept(otherTerms, ...FILE_TYPES, 'file', 'bill', 'everything', 'anaphor', 'directory');
  const hasEarlierVerb = includesConcept(terms.slice(0, termIndex), ...VERB_CONCEPTS, 'find', 'open');
  const isCommand = termIndex === 0 && hasConcept(terms[1], 'article', 'topic');
  return followsArticle || hasEarlierVerb || includesConcept(otherTerms, 'extract') || !(hasObject || isCommand);
}

/** Finds the file type that "to" or "into" introduces as the result of the action. */
function findOutputTypeIndex(terms: Term[]): number {
  const typeIndex = findConceptIndexes(terms, ...FILE_TYPES).pop() ?? -1;
  const isOutput = typeIndex >= 0 && hasAdposition(terms, createSpan(typeIndex), 'to', 'in');
  return isOutput && !hasConcept(terms[typeIndex], 'documents') ? typeIndex : -1;
}

const MAX_VERB_COUNT = 8;

export function parseFileVerbs(terms: Term[]): FileVerbSlot {
  const verbIndexes = findConceptIndexes(terms, ...VERB_CONCEPTS)
    .slice(0, MAX_VERB_COUNT)
    .filter((termIndex) => !isNoun(terms, termIndex));
  const verbs = verbIndexes.flatMap((termIndex) => getConcept(terms[termIndex], VERB_CONCEPTS) ?? []);
  const actions = [...new Set(verbs.map((verb): FileAction => (verb === 'clean' ? 'free_space' : verb)))];
  const spans = verbIndexes.map(createSpan);
  if (actions.length !== 1) return { actions, spans };

  const [action] = actions;
  const trashBinIndex = findConceptIndex(terms, 'trashBin');
  const canTakeTrashBin = (action === 'move' || action === 'trash') && trashBinIndex >= 0;
  const trashBinSpan = createSpan(trashBinIndex);
  if (canTakeTrashBin && hasAdposition(terms, trashBinSpan, 'to', ...(action === 'move' ? (['in'] as const) : []))) {
    return { actions: ['trash'], spans: [...spans, trashBinSpan] };
  }
  const outputIndex =
    action === 'convert' || action === 'compress' || action === 'zip' ? findOutputTypeIndex(terms) : -1;
  if (outputIndex < 0) return { actions, spans };
  const isArchiveOutput = hasConcept(terms[outputIndex], 'archive');
  return { actions: [isArchiveOutput ? 'zip' : action], spans: [...spans, createSpan(outputIndex)] };
}
