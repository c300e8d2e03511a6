import { z } from 'zod';

import { MIB } from '@/constants/limits';
import { AppError, getErrorDetails, type ErrorCode } from '@/lib/errors';

export const PROTOCOL_VERSION = 1;
export const MAX_OFFER_FILE_COUNT = 10_000;
/** The files, and as many empty directories. */
const MAX_OFFER_ITEM_COUNT = 2 * MAX_OFFER_FILE_COUNT;
export const MAX_MESSAGE_BYTES = 4 * MIB;
export const MAX_DEVICE_NAME_LENGTH = 64;
export const CODE_MODULUS = 10_000;
/** The last millisecond of the year 9999. */
export const MAX_TIMESTAMP = 253_402_300_799_999;

/** The error that each `abort` reason causes on the phone that reads it. */
const ERROR_CODES_BY_REASON = {
  declined: 'nearby_declined',
  cancelled: 'nearby_peer_cancelled',
  no_answer: 'nearby_no_answer',
  no_space: 'nearby_peer_full',
  corrupted: 'nearby_corrupted',
  protocol: 'nearby_protocol_error',
  version: 'nearby_version_mismatch',
  busy: 'nearby_busy',
  silent: 'nearby_peer_silent',
  failed: 'nearby_peer_failed',
} as const satisfies Record<string, ErrorCode>;

type AbortReason = keyof typeof ERROR_CODES_BY_REASON;

const REASONS_BY_LOCAL_ERROR_CODE: Partial<Record<ErrorCode, AbortReason>> = {
  nearby_declined_here: 'declined',
  cancelled: 'cancelled',
  nearby_offer_expired: 'no_answer',
  nearby_no_space: 'no_space',
  storage_full: 'no_space',
  nearby_corrupted: 'corrupted',
  nearby_protocol_error: 'protocol',
  nearby_version_mismatch: 'version',
  nearby_busy: 'busy',
  nearby_peer_silent: 'silent',
};

const countSchema = z.int().nonnegative();

const itemSchema = z.object({
  path: z.string(),
  isDirectory: z.boolean(),
  sizeBytes: countSchema,
  modifiedAt: countSchema.max(MAX_TIMESTAMP),
});

const acceptedFileSchema = z.object({ itemIndex: countSchema, offsetBytes: countSchema, isSaved: z.boolean() });

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hello'),
    version: z.literal(PROTOCOL_VERSION),
    deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH),
    nonce: countSchema.lt(CODE_MODULUS),
  }),
  z.object({
    type: z.literal('offer'),
    transferId: z.uuid(),
    items: z
      .array(itemSchema)
      .min(1)
      .max(MAX_OFFER_ITEM_COUNT)
      .refine((items) => items.filter((item) => !item.isDirectory).length <= MAX_OFFER_FILE_COUNT),
  }),
  z.object({ type: z.literal('accept'), files: z.array(acceptedFileSchema).max(MAX_OFFER_FILE_COUNT) }),
  z.object({ type: z.literal('start') }),
  z.object({ type: z.literal('progress'), doneBytes: countSchema, savedCount: countSchema }),
  z.object({ type: z.literal('complete') }),
  z.object({ type: z.literal('finish') }),
  z.object({ type: z.literal('abort'), reason: z.enum(Object.keys(ERROR_CODES_BY_REASON) as AbortReason[]) }),
]);

/** The part of `hello` that every version keeps. */
const versionSchema = z.object({ type: z.literal('hello'), version: z.int() });

export type Message = z.infer<typeof messageSchema>;
export type MessageOf<Type extends Message['type']> = Extract<Message, { type: Type }>;
export type AcceptedFile = z.infer<typeof acceptedFileSchema>;

export function parseMessage(text: string): Message {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new AppError('nearby_protocol_error', {}, { cause });
  }
  const version = versionSchema.safeParse(value).data?.version ?? PROTOCOL_VERSION;
  if (version !== PROTOCOL_VERSION) throw new AppError('nearby_version_mismatch');
  const { data, error } = messageSchema.safeParse(value);
  if (!data) throw new AppError('nearby_protocol_error', {}, { cause: error });
  return data;
}

export function isOfferWithinLimits(offer: MessageOf<'offer'>): boolean {
  const sizeBytes = new TextEncoder().encode(JSON.stringify(offer)).length;
  return sizeBytes <= MAX_MESSAGE_BYTES && messageSchema.safeParse(offer).success;
}

/** Names no path or other detail of this phone. */
export function createAbortMessage(error: unknown): MessageOf<'abort'> {
  return { type: 'abort', reason: REASONS_BY_LOCAL_ERROR_CODE[getErrorDetails(error).code] ?? 'failed' };
}

export function createPeerError({ reason }: MessageOf<'abort'>): AppError {
  return new AppError(ERROR_CODES_BY_REASON[reason]);
}
