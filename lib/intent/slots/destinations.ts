import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import {
  createSpan,
  extendSpan,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  hasAdposition,
  hasConcept,
  mentionsConcept,
  type Sentence,
  type Span,
  type Term,
  type TermConcept,
} from '@/lib/intent/sentence';

import { readDirectoryName } from './directory-names';

export interface DestinationSlot extends Span {
  /** As in Intent. */
  destination: string;
  /** False when the name may include words that are not part of it. */
  isExact: boolean;
  isLocation: boolean;
}

export const VOLUME_LOCATIONS = ['sd_card', 'usb', 'internal'] as const;
const SOURCE_LOCATIONS = ['downloads', 'camera', 'screenshots', 'whatsapp', 'telegram', 'bluetooth'];

function readDestinationAt(sentence: Sentence, terms: Term[], adpositionIndex: number): DestinationSlot | null {
  const direction = terms[adpositionIndex].isPostposition ? -1 : 1;
  const skipped: TermConcept[] = ['article', 'directory', 'named', 'newer'];
  const target: TermConcept[] = [...STORAGE_LOCATIONS, 'device'];
  const locationIndex = findNearbyIndex(terms, adpositionIndex + direction, direction, { target, skipped });
  if (locationIndex >= 0) {
    const destination = getConcept(terms[locationIndex], STORAGE_LOCATIONS) ?? 'internal';
    return { ...createSpan(locationIndex), destination, isExact: true, isLocation: true };
  }
  let nameIndex = adpositionIndex + direction;
  while (getConcept(terms[nameIndex], skipped)) nameIndex += direction;
  const slot = readDirectoryName(sentence, terms, nameIndex, direction);
  return slot && { ...slot, destination: slot.name, isLocation: false };
}

function isTimeOrSize(term: Term | undefined): boolean {
  return hasConcept(term, 'monthName', 'number', 'last', 'past', 'this', 'today', 'yesterday', 'now', 'weekdayName');
}

/** "Make a copy of the PDFs in Downloads" names their source, and "on the SD card" their destination. */
function isSourceOfCopy(sentence: Sentence, adposition: Term, slot: DestinationSlot): boolean {
  const canBeSource = !slot.isLocation || SOURCE_LOCATIONS.includes(slot.destination);
  return canBeSource && mentionsConcept(sentence, 'copy') && !hasConcept(adposition, 'to');
}

/** Adds the volume of "to the Goa folder on the SD card" and "SD card ke Goa folder mein" to a named directory. */
function addVolume(terms: Term[], slot: DestinationSlot, direction: 1 | -1): DestinationSlot {
  const linkIndex = direction === 1 ? slot.end : slot.start - 1;
  const link = terms[linkIndex];
  const isLink = hasConcept(link, 'in', 'of') && link.isPostposition === (direction === -1);
  if (slot.isLocation || !isLink || (direction === 1 && hasConcept(link, 'from'))) return slot;
  const volumeIndex = findNearbyIndex(terms, linkIndex + direction, direction, {
    target: VOLUME_LOCATIONS,
    skipped: ['article'],
  });
  if (volumeIndex < 0) return slot;
  const destination = `${getConcept(terms[volumeIndex], VOLUME_LOCATIONS)}/${slot.destination}`;
  return { ...slot, ...extendSpan(slot, volumeIndex), destination };
}

/** Finds the last location that "to" marks. The span includes the adposition and the word for a directory. */
export function parseDestination(sentence: Sentence, terms: Term[]): DestinationSlot | null {
  const markers: TermConcept[] = mentionsConcept(sentence, 'put') ? ['to', 'in'] : ['to'];
  for (const adpositionIndex of findConceptIndexes(terms, ...markers).reverse()) {
    const slot = readDestinationAt(sentence, terms, adpositionIndex);
    if (!slot || isSourceOfCopy(sentence, terms[adpositionIndex], slot)) continue;
    const isDirectory =
      hasConcept(terms[slot.end], 'directory') || hasConcept(terms[slot.start - 1], 'directory', 'named');
    if (isTimeOrSize(terms[slot.start]) && !isDirectory) continue;
    const directoryIndex = [slot.end, slot.start - 1].find((index) => hasConcept(terms[index], 'directory')) ?? -1;
    const span = extendSpan(extendSpan(slot, adpositionIndex), directoryIndex);
    return addVolume(terms, { ...slot, ...span }, terms[adpositionIndex].isPostposition ? -1 : 1);
  }
  return null;
}

/** In "from my phone to the SD card" and "delete them from my phone", the phone is the internal storage. */
export function isFromDevice(terms: Term[]): boolean {
  return findConceptIndexes(terms, 'device').some((termIndex) => hasAdposition(terms, createSpan(termIndex), 'from'));
}
