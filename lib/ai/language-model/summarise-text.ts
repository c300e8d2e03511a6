import type { RequestLanguage } from '@/constants/languages';
import { AppError, hasErrorCode } from '@/lib/errors';

import type { CompleteChat } from './chat-session';
import { DATA_INSTRUCTION, describeReplyLanguage, splitText, wrapDocument } from './prompt-text';

// With the instructions and the reply, a part fits the context of 4,096 tokens.
const PART_TOKEN_COUNT = 2800;
const MIN_PART_TOKEN_COUNT = 1400;
const NOTE_TOKEN_COUNT = 250;
const SUMMARY_TOKEN_COUNT = 600;

export interface SummaryOptions {
  language: RequestLanguage;
  signal: AbortSignal;
  onText(text: string): void;
  /** Called for each part of a text that does not fit one prompt. */
  onPart(partNumber: number, partCount: number): void;
}

async function reducePartsToNotes(
  completeChat: CompleteChat,
  parts: string[],
  options: SummaryOptions,
): Promise<string> {
  const notes: string[] = [];
  for (const [partIndex, part] of parts.entries()) {
    options.onPart(partIndex + 1, parts.length);
    const prompt = {
      systemPrompt: `Note the main facts of this part of a document in at most 80 words. Keep names, amounts and dates. ${DATA_INSTRUCTION}`,
      userPrompt: wrapDocument(`Part ${partIndex + 1} of ${parts.length}`, part),
      maxTokenCount: NOTE_TOKEN_COUNT,
    };
    const note = await completeChat(prompt, { signal: options.signal });
    // The bound makes each round shorter than the last, whatever the model writes.
    notes.push(...(await splitText(note, MIN_PART_TOKEN_COUNT / 3)).slice(0, 1));
  }
  return notes.join('\n');
}

async function summariseInParts(
  completeChat: CompleteChat,
  text: string,
  partTokenCount: number,
  options: SummaryOptions,
): Promise<string> {
  let parts = await splitText(text, partTokenCount);
  while (parts.length > 1)
    parts = await splitText(await reducePartsToNotes(completeChat, parts, options), partTokenCount);
  if (parts.length === 0) throw new AppError('reply_invalid');
  const prompt = {
    systemPrompt:
      'Summarise the document in at most five short sentences of plain text. Keep the key names, amounts and dates, ' +
      `and add nothing. ${describeReplyLanguage(options.language)} ${DATA_INSTRUCTION}`,
    userPrompt: wrapDocument('Document', parts[0]),
    maxTokenCount: SUMMARY_TOKEN_COUNT,
  };
  const summary = (await completeChat(prompt, { signal: options.signal, onText: options.onText })).trim();
  if (summary === '') throw new AppError('reply_invalid');
  return summary;
}

/** Summarises a text of any length: each part is reduced to notes, until the notes fit one prompt. */
export async function summariseText(
  completeChat: CompleteChat,
  text: string,
  options: SummaryOptions,
): Promise<string> {
  try {
    return await summariseInParts(completeChat, text, PART_TOKEN_COUNT, options);
  } catch (error) {
    // The token estimate is too low for scripts that the tokenizer spells in bytes.
    if (!hasErrorCode(error, 'prompt_too_long')) throw error;
    return summariseInParts(completeChat, text, MIN_PART_TOKEN_COUNT, options);
  }
}
