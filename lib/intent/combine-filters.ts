import type { FileFilters } from '@/lib/files/file-filters';
import type { FileType } from '@/lib/files/file-types';

/** A stated filter replaces the previous one of its kind, the two dates counting as one. Name words add up. */
export function mergeFilters(previous: FileFilters, stated: FileFilters): FileFilters {
  const dates = stated.after !== null || stated.before !== null ? stated : previous;
  const { types, audioKinds, videoKind } = stated.types.length > 0 ? stated : previous;
  const minBytes = stated.minBytes ?? previous.minBytes;
  const maxBytes = stated.maxBytes ?? previous.maxBytes;
  const sizes = minBytes !== null && maxBytes !== null && minBytes >= maxBytes ? stated : { minBytes, maxBytes };
  return {
    types,
    audioKinds,
    videoKind,
    minBytes: sizes.minBytes,
    maxBytes: sizes.maxBytes,
    after: dates.after,
    before: dates.before,
    storageLocation: stated.storageLocation ?? previous.storageLocation,
    directoryName: stated.directoryName ?? previous.directoryName,
    text: [previous.text, stated.text].filter(Boolean).join(' ') || null,
    docKind: stated.docKind ?? previous.docKind,
  };
}

function getMaximum<Bound extends number | string>(left: Bound | null, right: Bound | null): Bound | null {
  if (left === null || right === null) return left ?? right;
  return left > right ? left : right;
}

function getMinimum<Bound extends number | string>(left: Bound | null, right: Bound | null): Bound | null {
  if (left === null || right === null) return left ?? right;
  return left < right ? left : right;
}

function includesType(types: FileType[], type: FileType): boolean {
  return types.length === 0 || types.includes(type) || (type === 'pdf' && types.includes('document'));
}

/** Returns the filters of the files that match both, or `null` when no filters express that. */
export function intersectFilters(previous: FileFilters, stated: FileFilters): FileFilters | null {
  const merged = mergeFilters(previous, stated);
  const audioKinds = merged.audioKinds.length > 0 ? merged.audioKinds : previous.audioKinds;
  const isWithinPrevious =
    merged.types.every((type) => includesType(previous.types, type)) &&
    (previous.storageLocation === null || merged.storageLocation === previous.storageLocation) &&
    (previous.audioKinds.length === 0 || audioKinds.every((kind) => previous.audioKinds.includes(kind))) &&
    (previous.directoryName === null || merged.directoryName === previous.directoryName) &&
    (previous.docKind === null || merged.docKind === previous.docKind);
  if (!isWithinPrevious) return null;
  return {
    ...merged,
    audioKinds,
    videoKind: merged.videoKind ?? previous.videoKind,
    minBytes: getMaximum(previous.minBytes, stated.minBytes),
    maxBytes: getMinimum(previous.maxBytes, stated.maxBytes),
    after: getMaximum(previous.after, stated.after),
    before: getMinimum(previous.before, stated.before),
  };
}
