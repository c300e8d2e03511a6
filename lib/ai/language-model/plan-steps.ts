import { z } from 'zod';

import { AppError } from '@/lib/errors';
import { createIntent, type Intent } from '@/lib/intent/intent';
import { matchesEveryFile } from '@/lib/requests/file-actions';

import type { CompleteChat } from './chat-session';
import { escapePromptText, parseReply } from './prompt-text';
import type { RequestContext } from './reparse-request';
import { areNamesGrounded, convertToFilters, describeFileFields, filesSchema, phraseSchema } from './request-schema';

const STEP_ACTIONS = ['zip', 'extract', 'move', 'copy', 'trash', 'share'] as const;
const MAX_STEP_COUNT = 4;
/** A step with every field at its longest has about 570 characters, and an Indic letter is a token of its own. */
const REPLY_TOKEN_COUNT = MAX_STEP_COUNT * 570;

const stepSchema = z.strictObject({
  action: z.enum(STEP_ACTIONS),
  files: z.union([z.enum(['result', 'same']), filesSchema]),
  destination: phraseSchema.optional(),
  contact: phraseSchema.optional(),
});
const planSchema = z.strictObject({ steps: z.array(stepSchema).min(1).max(MAX_STEP_COUNT) });

export interface PlanStep {
  intent: Intent & { action: (typeof STEP_ACTIONS)[number] };
  /** The files that match `intent.filters`, what the previous step produced, or the files that it was given. */
  input: 'search' | 'result' | 'same';
}

function createSystemPrompt(now: Date): string {
  return `Convert a request to a phone's file manager into JSON "steps", in order. Each step has an "action" \
(${STEP_ACTIONS.join(', ')}) and "files". After the first step, "files" can be "result" for what the previous step \
produced, or "same" for the files that it started from. ${describeFileFields(now)}
Example: "zip my pdfs and send them to Anu" gives {"steps":[{"action":"zip","files":{"types":["pdf"]}},\
{"action":"share","files":"result","contact":"Anu"}]}`;
}

function createStep(
  { action, files, destination, contact }: z.infer<typeof stepSchema>,
  context: RequestContext,
): PlanStep {
  const isSearch = typeof files !== 'string';
  const intent = createIntent({
    kind: 'file_action',
    language: context.language,
    filters: convertToFilters(isSearch ? files : undefined),
    destination: destination ?? null,
    contactQuery: contact ?? null,
  });
  return { intent: { ...intent, action }, input: isSearch ? 'search' : files };
}

function hasValidInput({ intent, input }: PlanStep, previousStep: PlanStep | undefined): boolean {
  if (input === 'search') return !matchesEveryFile(intent.filters);
  return previousStep !== undefined && previousStep.intent.action !== 'trash';
}

/** The prompt holds the request alone, never the text or the name of a file. Rejects with `reply_invalid`. */
export async function planSteps(
  completeChat: CompleteChat,
  text: string,
  context: RequestContext,
): Promise<PlanStep[]> {
  const prompt = {
    systemPrompt: createSystemPrompt(context.now),
    userPrompt: escapePromptText(text),
    maxTokenCount: REPLY_TOKEN_COUNT,
    jsonSchema: z.toJSONSchema(planSchema),
  };
  const plan = parseReply(planSchema, await completeChat(prompt, { signal: context.signal }));
  const steps = plan?.steps.map((step) => createStep(step, context));
  if (
    !steps?.every((step, stepIndex) => hasValidInput(step, steps[stepIndex - 1]) && areNamesGrounded(step.intent, text))
  ) {
    throw new AppError('reply_invalid');
  }
  return steps;
}
