import type { FileFilters } from '@/lib/files/file-filters';
import { findConceptIndexes, hasConcept, includesConcept } from '@/lib/intent/sentence';
import type { FileCommand } from '@/lib/intent/slots/file-command';
import { countConditions, FORMAT_CONCEPTS } from '@/lib/intent/slots/file-description';

/** Whether no other filter narrows `types`. */
export function selectsWholeTypes(filters: FileFilters): boolean {
  return filters.text === null && countConditions({ ...filters, types: [] }) === 0;
}

/** "Photos of me". */
function hasPronounCondition({ objectTerms }: FileCommand): boolean {
  return findConceptIndexes(objectTerms, 'of', 'from', 'with', 'about').some(
    (termIndex) => !objectTerms[termIndex].isPostposition && hasConcept(objectTerms[termIndex + 1], 'filler'),
  );
}

/** Whether the command names fewer files than its filters select: "the edited photos", "my movies", "PNGs and GIFs". */
export function widensSelection(command: FileCommand): boolean {
  const { terms, filters, extension, isRepresentable } = command.description;
  return (
    !isRepresentable ||
    includesConcept(terms, 'subset') ||
    (selectsWholeTypes(filters) && includesConcept(terms, 'subtype', 'origin')) ||
    (extension === null && includesConcept(terms, ...FORMAT_CONCEPTS)) ||
    hasPronounCondition(command)
  );
}
