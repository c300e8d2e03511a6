import { z } from 'zod';

import type { RequestLanguage } from '@/constants/languages';
import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import { CONTACT_CHANNELS, createIntent, DEVICE_TOPICS, FILE_ACTIONS, type Intent } from '@/lib/intent/intent';
import { matchesEveryFile } from '@/lib/requests/file-actions';

import type { CompleteChat } from './chat-session';
import { escapePromptText, parseReply } from './prompt-text';
import {
  areNamesGrounded,
  convertToFilters,
  dateTimeSchema,
  describeFileFields,
  filesSchema,
  phraseSchema,
} from './request-schema';

const REPLY_TOKEN_COUNT = 400;
const messageSchema = z.string().min(1).max(200);

const requestSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('unknown') }),
  z.strictObject({ kind: z.enum(['search', 'summarise', 'answer']), files: filesSchema }),
  z.strictObject({
    kind: z.literal('file_action'),
    action: z.enum(FILE_ACTIONS),
    files: filesSchema,
    destination: phraseSchema.optional(),
    contact: phraseSchema.optional(),
  }),
  z.strictObject({
    kind: z.literal('contact'),
    channel: z.enum(CONTACT_CHANNELS),
    contact: phraseSchema.optional(),
    message: messageSchema.optional(),
  }),
  z.strictObject({ kind: z.literal('device_info'), action: z.enum(DEVICE_TOPICS) }),
  z.strictObject({
    kind: z.enum(['alarm', 'reminder']),
    time: dateTimeSchema.optional(),
    message: messageSchema.optional(),
  }),
  z.strictObject({ kind: z.literal('timer'), seconds: z.int().min(1).max(86_400).optional() }),
  z.strictObject({ kind: z.enum(['open_app', 'directions', 'music']), subject: phraseSchema.optional() }),
]);

type ModelRequest = Exclude<z.infer<typeof requestSchema>, { kind: 'unknown' }>;

const SUBJECT_FIELDS = { open_app: 'appQuery', directions: 'address', music: 'musicQuery' } as const;

export interface RequestContext {
  now: Date;
  language: RequestLanguage;
  signal: AbortSignal;
}

function createSystemPrompt(now: Date): string {
  return `Convert a request to a phone's file manager into JSON. "kind" is one of:
search, summarise, answer (a question about what a file says): with "files"
file_action: with "action" (${FILE_ACTIONS.join(', ')}), "files", "destination", "contact"
contact: with "channel" (${CONTACT_CHANNELS.join(', ')}), "contact", "message"
device_info: with "action" (${DEVICE_TOPICS.join(', ')})
alarm, reminder: with "time" (YYYY-MM-DDTHH:mm), "message"
timer: with "seconds"
open_app, directions, music: with "subject"
unknown: anything else
${describeFileFields(now)}
Example: "those huge clips from whatsapp" gives {"kind":"search","files":{"types":["video"],"location":"whatsapp","minMegabytes":50}}`;
}

function getSlots(request: ModelRequest): Partial<Intent> {
  switch (request.kind) {
    case 'search':
    case 'summarise':
    case 'answer':
      return { filters: convertToFilters(request.files) };
    case 'file_action': {
      const { action, files, destination = null, contact = null } = request;
      return { action, filters: convertToFilters(files), destination, contactQuery: contact };
    }
    case 'contact':
      return { channel: request.channel, contactQuery: request.contact ?? null, messageBody: request.message ?? null };
    case 'device_info':
      return { action: request.action };
    case 'alarm':
    case 'reminder':
      return { time: request.time ?? null, reminderText: request.message ?? null };
    case 'timer':
      return { durationSeconds: request.seconds ?? null };
    default:
      return { [SUBJECT_FIELDS[request.kind]]: request.subject ?? null };
  }
}

/** Resolves to `null` when the model's reply is invalid, invents a name, or selects every file on the phone. */
export async function reparseRequest(
  completeChat: CompleteChat,
  text: string,
  { now, language, signal }: RequestContext,
): Promise<Intent | null> {
  const prompt = {
    systemPrompt: createSystemPrompt(now),
    userPrompt: escapePromptText(text),
    maxTokenCount: REPLY_TOKEN_COUNT,
    jsonSchema: z.toJSONSchema(requestSchema),
  };
  const request = parseReply(requestSchema, await completeChat(prompt, { signal }));
  if (!request || request.kind === 'unknown') return null;
  const intent = createIntent({
    ...getSlots(request),
    kind: request.kind,
    language,
    confidence: CONFIDENCE_THRESHOLD,
    isModelParsed: true,
  });
  const selectsFiles = intent.kind === 'search' || (intent.kind === 'file_action' && intent.action !== 'free_space');
  if (selectsFiles && matchesEveryFile(intent.filters)) return null;
  return areNamesGrounded(intent, text) ? intent : null;
}
