import { hasConcept, isFileName, isUnknown, mentionsConcept } from '@/lib/intent/sentence';
import { FILE_NOUNS } from '@/lib/intent/slots/file-description';
import { parseFileVerbs } from '@/lib/intent/slots/file-verbs';

import { REJECTED, type Rule } from './rule';

/** Reads "restore my photos", "deleted files" and "open the trash". No filter selects files in the trash. */
export const readTrashRequest: Rule = (sentence) => {
  if (!mentionsConcept(sentence, 'restore', 'deleted', 'trashBin') || mentionsConcept(sentence, 'negation'))
    return null;
  const { terms } = sentence;
  // In "trash kholo" the noun has no article that tells it from the verb.
  const verbTerms = mentionsConcept(sentence, 'open') ? terms.filter((term) => !hasConcept(term, 'trashBin')) : terms;
  if (parseFileVerbs(verbTerms).actions.length > 0) return null;
  const namesFiles = terms.some(isFileName) || mentionsConcept(sentence, ...FILE_NOUNS, 'directory');
  const namesTrash =
    mentionsConcept(sentence, 'trashBin') && !mentionsConcept(sentence, 'junk') && !terms.some(isUnknown);
  const namesDeletedFiles =
    namesFiles && !mentionsConcept(sentence, 'music') && mentionsConcept(sentence, 'restore', 'deleted');
  return namesTrash || namesDeletedFiles ? { ...REJECTED, referral: 'trash' } : null;
};
