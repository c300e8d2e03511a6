import { MAX_NAME_BYTES } from '@/constants/limits';
import type { ErrorDetails } from '@/lib/errors';

const PARTIAL_SUFFIX = '.partial';
/** The characters that Android's shared storage and FAT reject. */
const FORBIDDEN_CHARACTERS = /["*/:<>?\\|\u0000-\u001f\u007f]/g;
/** A short final extension, with the `.tar` of a compressed archive. */
const EXTENSION = /(?<=.)(\.tar)?\.[^.\s]{1,12}$/i;

const textEncoder = new TextEncoder();

function getByteLength(text: string): number {
  return textEncoder.encode(text).length;
}

function exceedsNameLimit(name: string): boolean {
  // A UTF-16 code unit takes at most three bytes, so most names need no encoding.
  return name.length * 3 > MAX_NAME_BYTES && getByteLength(name) > MAX_NAME_BYTES;
}

/** Joins `stem` and `suffix`, dropping whole code points from the end of `stem` to fit MAX_NAME_BYTES. */
function joinWithinLimit(stem: string, suffix: string): string {
  if (!exceedsNameLimit(stem + suffix)) return stem + suffix;
  let remainingBytes = MAX_NAME_BYTES - getByteLength(suffix);
  let shortStem = '';
  for (const codePoint of stem) {
    remainingBytes -= getByteLength(codePoint);
    if (remainingBytes < 0) break;
    shortStem += codePoint;
  }
  return shortStem + suffix;
}

function splitName(name: string): { stem: string; extension: string } {
  const extension = name.match(EXTENSION)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns why `name` cannot be a file or directory name, or `null` when it can. */
export function findNameError(name: string): ErrorDetails | null {
  if (name.trim() === '') return { code: 'name_empty', parameters: {} };
  if (name === '.' || name === '..') return { code: 'name_reserved', parameters: { name } };
  if (name.search(FORBIDDEN_CHARACTERS) >= 0) return { code: 'name_has_forbidden_character', parameters: {} };
  return exceedsNameLimit(name) ? { code: 'name_too_long', parameters: {} } : null;
}

/** Returns a valid name unchanged, and otherwise the closest valid one, keeping its extension. */
export function makeNameValid(name: string): string {
  if (!findNameError(name)) return name;
  const { stem, extension } = splitName(name.trim().replace(FORBIDDEN_CHARACTERS, '_'));
  const validName = joinWithinLimit(stem, extension);
  return findNameError(validName) ? '_' : validName;
}

/** Returns "a (1).txt" for "a.txt" and `number` 1. A directory name has no extension. */
export function getNumberedName(name: string, number: number, isDirectory = false): string {
  const { stem, extension } = isDirectory ? { stem: name, extension: '' } : splitName(name);
  return joinWithinLimit(stem, ` (${number})${extension}`);
}

export function getPartialName(name: string): string {
  return joinWithinLimit(name, PARTIAL_SUFFIX);
}
