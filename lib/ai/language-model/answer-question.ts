import { z } from 'zod';

import type { RequestLanguage } from '@/constants/languages';
import { AppError } from '@/lib/errors';

import type { CompleteChat } from './chat-session';
import { DATA_INSTRUCTION, describeReplyLanguage, escapePromptText, parseReply, wrapDocument } from './prompt-text';
import type { Passage } from './retrieve-passages';
import { scoreTexts } from './score-texts';

const MAX_ANSWER_LENGTH = 400;
const MAX_SOURCE_COUNT = 3;
const ANSWER_TOKEN_COUNT = 600;
const MAX_EXCERPT_LENGTH = 160;
const PARTIAL_ANSWER = /"answer"\s*:\s*"((?:[^"\\]|\\u[0-9a-fA-F]{4}|\\[^u])*)/;

export interface Citation extends Omit<Passage, 'text'> {
  /** The line of the file that best supports the answer. */
  excerpt: string;
}

/** An answer always cites a file. */
export interface Answer {
  text: string;
  citations: Citation[];
}

export interface AnswerOptions {
  language: RequestLanguage;
  signal: AbortSignal;
  onText(text: string): void;
}

async function createCitation({ text, ...source }: Passage, query: string): Promise<Citation> {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const scores = await scoreTexts(lines, query);
  const line = lines[scores.indexOf(Math.max(...scores))].trim();
  return { ...source, excerpt: line.length > MAX_EXCERPT_LENGTH ? `${line.slice(0, MAX_EXCERPT_LENGTH)}…` : line };
}

/** Returns the answer so far from incomplete JSON. The reply names its sources first; one without any is not shown. */
function readPartialAnswer(partialReply: string): string | null {
  const escapedText = PARTIAL_ANSWER.exec(partialReply)?.[1];
  const hasSources = /"sources"\s*:\s*\[\s*\d/.test(partialReply);
  return escapedText && hasSources ? parseReply(z.string(), `"${escapedText}"`) : null;
}

/** Resolves to `null` when `passages` hold no answer. The reply is only ever shown: it can start no action. */
export async function answerFromPassages(
  completeChat: CompleteChat,
  { question, passages }: { question: string; passages: Passage[] },
  { language, signal, onText }: AnswerOptions,
): Promise<Answer | null> {
  if (passages.length === 0) return null;
  const schema = z.strictObject({
    sources: z.array(z.literal(passages.map((_passage, passageIndex) => passageIndex + 1))).max(MAX_SOURCE_COUNT),
    answer: z.string().max(MAX_ANSWER_LENGTH),
  });
  const documents = passages.map(({ file, text }, passageIndex) =>
    wrapDocument(`[${passageIndex + 1}] ${file.name}`, text),
  );
  const prompt = {
    systemPrompt:
      'Answer the question in one or two sentences, from the numbered documents only. Reply as JSON: "sources" lists ' +
      'the numbers of the documents that hold the answer, and "answer" is the answer. If none holds it, reply ' +
      `{"sources":[],"answer":""}. ${describeReplyLanguage(language)} ${DATA_INSTRUCTION}`,
    userPrompt: `${documents.join('\n')}\nQuestion: ${escapePromptText(question)}`,
    maxTokenCount: ANSWER_TOKEN_COUNT,
    jsonSchema: z.toJSONSchema(schema),
  };
  function showPartialAnswer(partialReply: string): void {
    const partialAnswer = readPartialAnswer(partialReply);
    if (partialAnswer) onText(partialAnswer);
  }

  const reply = parseReply(schema, await completeChat(prompt, { signal, onText: showPartialAnswer }));
  if (!reply) throw new AppError('reply_invalid');
  const text = reply.answer.trim();
  if (reply.sources.length === 0 || text === '') return null;
  const citations = [...new Set(reply.sources)].map((sourceNumber) => createCitation(passages[sourceNumber - 1], text));
  return { text, citations: await Promise.all(citations) };
}
