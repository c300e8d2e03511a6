import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { MIB } from '@/constants/limits';
import { AUDIO_KINDS, EMPTY_FILTERS, STORAGE_LOCATIONS, VIDEO_KINDS, type FileFilters } from '@/lib/files/file-filters';
import { DOC_KINDS, FILE_TYPES } from '@/lib/files/file-types';
import { NEARBY_DESTINATION, type Intent } from '@/lib/intent/intent';
import { foldText } from '@/lib/text/fold-text';

// Every string, number and array is bounded: otherwise decoding can run on until the token limit cuts the JSON.

const DATE_PATTERN = '20[0-9][0-9]-[01][0-9]-[0-3][0-9]';
const KNOWN_DESTINATIONS: readonly string[] = [...STORAGE_LOCATIONS, NEARBY_DESTINATION];

function createDateSchema(pattern: string): z.ZodString {
  return z
    .string()
    .regex(new RegExp(`^${pattern}$`))
    .refine((text) => isValid(parseISO(text)));
}

export const phraseSchema = z.string().min(1).max(60);
export const dateTimeSchema = createDateSchema(`${DATE_PATTERN}T[0-2][0-9]:[0-5][0-9]`);
const megabytesSchema = z.int().min(1).max(999_999);

export const filesSchema = z
  .strictObject({
    types: z.array(z.enum(FILE_TYPES)).max(3),
    audioKinds: z.array(z.enum(AUDIO_KINDS)).max(2),
    videoKind: z.enum(VIDEO_KINDS),
    docKind: z.enum(DOC_KINDS),
    words: phraseSchema,
    location: z.enum(STORAGE_LOCATIONS),
    folder: phraseSchema,
    after: createDateSchema(DATE_PATTERN),
    before: createDateSchema(DATE_PATTERN),
    minMegabytes: megabytesSchema,
    maxMegabytes: megabytesSchema,
  })
  .partial()
  .refine(({ after, before }) => !after || !before || after < before);

export function describeFileFields(now: Date): string {
  return (
    `Today is ${format(now, "EEEE yyyy-MM-dd, 'time' HH:mm")}. Leave out every field that the request does not state. ` +
    `"files" selects files by types (${FILE_TYPES.join(', ')}), audioKinds (${AUDIO_KINDS.join(', ')}), ` +
    `videoKind (${VIDEO_KINDS.join(', ')}), ` +
    `docKind (${DOC_KINDS.join(', ')}), words (of the name or content), location (${STORAGE_LOCATIONS.join(', ')}), ` +
    'folder (the name of another folder that holds them), after (first day, YYYY-MM-DD), ' +
    'before (the day after the last), minMegabytes and maxMegabytes. "destination" is a location, a folder name or ' +
    `"${NEARBY_DESTINATION}". "contact" is a person. Copy names exactly as the request spells them.`
  );
}

export function convertToFilters(files: z.infer<typeof filesSchema> | undefined): FileFilters {
  if (!files) return EMPTY_FILTERS;
  const types = new Set(files.types);
  // An audio or video kind only narrows its type, so without that type it would select every file.
  if (files.audioKinds?.length) types.add('audio');
  if (files.videoKind) types.add('video');
  return {
    ...EMPTY_FILTERS,
    types: [...types],
    audioKinds: [...new Set(files.audioKinds)],
    videoKind: files.videoKind ?? null,
    docKind: files.docKind ?? null,
    text: files.words?.trim() || null,
    storageLocation: files.location ?? null,
    directoryName: files.folder?.trim() || null,
    after: files.after ?? null,
    before: files.before ?? null,
    minBytes: files.minMegabytes ? files.minMegabytes * MIB : null,
    maxBytes: files.maxMegabytes ? files.maxMegabytes * MIB : null,
  };
}

/** False when the model invented a person or a directory that `requestText` does not name. */
export function areNamesGrounded({ contactQuery, destination, filters }: Intent, requestText: string): boolean {
  const destinationName = KNOWN_DESTINATIONS.includes(destination ?? '') ? null : destination;
  return [contactQuery, destinationName, filters.directoryName].every(
    (name) => name === null || foldText(requestText).includes(foldText(name)),
  );
}
