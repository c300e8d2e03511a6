// No trained language model is available offline. These replies only let the preview show its screens.
import { scoreTexts } from '@/lib/ai/language-model/score-texts';
import type { Intent } from '@/lib/intent/intent';
import { parseFollowUp } from '@/lib/intent/parse-follow-up';
import { parseRequest } from '@/lib/intent/parse-request';
import type { ChatRequest } from '@/lib/services/language-model/language-model';

const SUMMARY_LINE_COUNT = 7;

function listDocumentLines(userPrompt: string): string[][] {
  return [...userPrompt.matchAll(/<document>\n.*\n([^<]*)<\/document>/g)].map(([, text]) =>
    text.split('\n').filter(Boolean),
  );
}

/** Quotes the line that shares most with the question, and prefers one with a number. */
async function quoteBestLine(userPrompt: string): Promise<object> {
  const question = userPrompt.slice(userPrompt.lastIndexOf('Question: ') + 'Question: '.length);
  const lines = listDocumentLines(userPrompt).flatMap((texts, documentIndex) =>
    texts.map((text) => ({ text, documentIndex })),
  );
  const texts = lines.map(({ text }) => text);
  const scores = (await scoreTexts(texts, question)).map((score, index) => score * (/\d/.test(texts[index]) ? 2 : 1));
  const bestScore = Math.max(...scores);
  const { text, documentIndex } = lines[scores.indexOf(bestScore)];
  return bestScore > 0 ? { sources: [documentIndex + 1], answer: text.slice(0, 300) } : { sources: [], answer: '' };
}

function describeStep({ action, filters, destination, contactQuery }: Intent, isFollowUp: boolean): object {
  const { types, docKind, text: words, storageLocation: location, after, before } = filters;
  const previousFiles = action === 'trash' ? 'same' : 'result';
  const files = isFollowUp ? previousFiles : { types, docKind, words, location, after, before };
  return { action, files, destination, contact: contactQuery };
}

/** Parses each clause with the rules. */
function planClauses(requestText: string): object {
  const options = { now: new Date() };
  const [firstClause, ...laterClauses] = requestText.split(/,? (?:and then|and|then|aur|phir|und|puis|et) /i);
  const firstIntent = parseRequest(firstClause, options);
  const laterSteps = laterClauses.map((clause) => {
    const followUp = parseFollowUp(clause, firstIntent.filters, options);
    return describeStep(followUp ?? parseRequest(clause, options), followUp !== null);
  });
  return { steps: [describeStep(firstIntent, false), ...laterSteps] };
}

export async function createExtractiveReply({ systemPrompt, userPrompt, jsonSchema }: ChatRequest): Promise<string> {
  if (!jsonSchema) return listDocumentLines(userPrompt)[0].slice(0, SUMMARY_LINE_COUNT).join('. ').slice(0, 500);
  if (systemPrompt.includes('"sources"')) return JSON.stringify(await quoteBestLine(userPrompt));
  const reply = systemPrompt.includes('"steps"') ? planClauses(userPrompt) : { kind: 'unknown' };
  return JSON.stringify(reply, (_key, value) => value ?? undefined);
}
