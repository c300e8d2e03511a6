// These tests run real llama.cpp on a generated model of random weights.
import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { createLlamaNodeModel } from '@/dev/stand-ins/language-model/llama-node';
import { hasErrorCode } from '@/lib/errors';
import { createTinyGguf } from '@/tests/utilities/tiny-gguf';

import { answerFromPassages } from './answer-question';
import type { CompleteChat } from './chat-session';
import { createLlamaModel } from './llama-model';
import { planSteps } from './plan-steps';
import { reparseRequest } from './reparse-request';

const SEEDS = [1, 2, 3, 4, 5];
const CONTEXT = { now: new Date(2026, 5, 15), language: 'en', signal: new AbortController().signal } as const;
const PROMPT = { systemPrompt: 'Summarise.', userPrompt: 'Text', maxTokenCount: 200 };
const FILE = { path: '/a.txt', name: 'a.txt', isDirectory: false, sizeBytes: 1, modifiedAt: 0 };

const modelDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-gguf-'));
afterAll(() => fs.rmSync(modelDirectory, { recursive: true }));

function loadChat(modelBytes: Buffer, replies: string[] = []): CompleteChat {
  const modelPath = nodePath.join(modelDirectory, 'model.gguf');
  fs.writeFileSync(modelPath, modelBytes);
  return async (prompt, options) => {
    replies.push(await createLlamaNodeModel().completeChat({ ...prompt, modelPath }, options));
    return replies.at(-1)!;
  };
}

function ignoreInvalidReply(error: unknown): void {
  if (!hasErrorCode(error, 'reply_invalid')) throw error;
}

test.each([
  ['kind', (chat: CompleteChat) => reparseRequest(chat, 'that thing from before', CONTEXT)],
  ['steps', (chat: CompleteChat) => planSteps(chat, 'zip the bills and send them', CONTEXT)],
  [
    'sources',
    (chat: CompleteChat) =>
      answerFromPassages(
        chat,
        { question: 'Rent?', passages: [{ file: FILE, pageNumber: null, text: 'Rent 800' }] },
        { ...CONTEXT, onText() {} },
      ),
  ],
])(
  'decoding follows the schema with "%s", and each reply is accepted or cleanly rejected',
  async (firstKey, runTask) => {
    const replies: string[] = [];
    for (const seed of SEEDS) await runTask(loadChat(createTinyGguf(seed), replies)).catch(ignoreInvalidReply);

    expect(replies.map((reply) => Object.keys(JSON.parse(reply))[0])).toEqual(SEEDS.map(() => firstKey));
  },
);

test('a reply streams, and stops when it is cancelled', async () => {
  const controller = new AbortController();
  const streamedTexts: string[] = [];
  function onText(text: string): void {
    streamedTexts.push(text);
    controller.abort();
  }

  const reply = loadChat(createTinyGguf(1))(PROMPT, { signal: controller.signal, onText });

  await expect(reply).rejects.toMatchObject({ code: 'cancelled' });
  expect(streamedTexts).toHaveLength(1);
});

test('a prompt beyond the context is refused', async () => {
  const reply = loadChat(createTinyGguf(1))({ ...PROMPT, userPrompt: 'x'.repeat(5000) }, CONTEXT);

  await expect(reply).rejects.toMatchObject({ code: 'prompt_too_long' });
});

test('llama.rn’s rejection of a long prompt gives the same error', async () => {
  const model = createLlamaModel(async () => ({
    completion: () => Promise.reject(new Error('Context is full')),
    stopCompletion() {},
    async release() {},
  }));

  await expect(model.completeChat({ ...PROMPT, modelPath: '' }, {})).rejects.toMatchObject({ code: 'prompt_too_long' });
});

test('a damaged model file is reported', async () => {
  const reply = loadChat(createTinyGguf(1).subarray(0, 2000))(PROMPT, CONTEXT);

  await expect(reply).rejects.toMatchObject({ code: 'model_unloadable' });
});
