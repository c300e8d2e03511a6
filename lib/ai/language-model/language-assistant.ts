import type { RequestLanguage } from '@/constants/languages';
import { linkAbortController } from '@/lib/abort-signals';
import { findHighestReadyTier } from '@/lib/ai/models/ai-model';
import type { ModelManager } from '@/lib/ai/models/model-manager';
import { parseRequestWithModel } from '@/lib/ai/parse-request-with-model';
import type { Recognition } from '@/lib/ai/recognition/recognition';
import { AppError } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { FileInfo } from '@/lib/files/file-info';
import type { Query } from '@/lib/history/query';
import { canReparse, type Intent } from '@/lib/intent/intent';
import { parseRequest as parseWithRules } from '@/lib/intent/parse-request';
import { prepareLexiconIndexes } from '@/lib/intent/tagging/lexicon-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { answerFromPassages, type Answer, type AnswerOptions } from './answer-question';
import { ChatSession } from './chat-session';
import { planSteps, type PlanStep } from './plan-steps';
import { reparseRequest } from './reparse-request';
import { retrievePassages } from './retrieve-passages';
import { summariseText, type SummaryOptions } from './summarise-text';

/** Bounds the memory that the text takes. The user is told when a document is longer. */
export const MAX_SUMMARY_PAGE_COUNT = 1000;
/** The user waits on the Ask screen for a reparse; refine chips are better than a longer wait. */
const REPARSE_TIMEOUT_MS = 20_000;

export interface LanguageAssistant {
  /** Tries the rules, then the sentence model, then the language model, as far as the ready tiers allow. */
  parseRequest(text: string, options: { now: Date; language?: RequestLanguage }): Promise<Intent>;
  /** Resolves to `null` when the files hold no answer. */
  answerQuestion(query: Query, options: Omit<AnswerOptions, 'language'>): Promise<Answer | null>;
  summariseFile(file: FileInfo, options: SummaryOptions): Promise<{ text: string; isTruncated: boolean }>;
  planSteps(query: Query, signal: AbortSignal): Promise<PlanStep[]>;
}

export function createLanguageAssistant(
  dependencies: CoreRuntime & { fileIndex: FileIndex; modelManager: ModelManager; recognition: Recognition },
): LanguageAssistant {
  const { lifecycle, modelManager, recognition } = dependencies;
  const { completeChat } = new ChatSession(dependencies);
  lifecycle.addStartupTask(prepareLexiconIndexes);

  /** A failed or slow model leaves the request to the refine chips. */
  async function reparseWithLanguageModel(text: string, now: Date, language: RequestLanguage): Promise<Intent | null> {
    const { controller, unlink } = linkAbortController(lifecycle.stopSignal);
    const timeout = setTimeout(() => controller.abort(), REPARSE_TIMEOUT_MS);
    const intent = await reparseRequest(completeChat, text, { now, language, signal: controller.signal }).catch(
      () => null,
    );
    clearTimeout(timeout);
    unlink();
    return intent;
  }

  return {
    async parseRequest(text, options) {
      const readyTier = findHighestReadyTier(modelManager.store.getState().models);
      if (!readyTier) return parseWithRules(text, options);
      const intent = parseRequestWithModel(text, options);
      if (readyTier === 'basic' || !canReparse(intent)) return intent;
      return (await reparseWithLanguageModel(text, options.now, intent.language)) ?? intent;
    },
    async answerQuestion({ text: question, intent: { filters, language } }, options) {
      const passages = await retrievePassages(dependencies, { question, filters, signal: options.signal });
      return answerFromPassages(completeChat, { question, passages }, { ...options, language });
    },
    async summariseFile(file, options) {
      const readOptions = { maxPageCount: MAX_SUMMARY_PAGE_COUNT, signal: options.signal };
      const { text, isTruncated } = await recognition.readText(file, readOptions);
      if (text.trim() === '') throw new AppError('content_empty', { path: file.path });
      return { text: await summariseText(completeChat, text, options), isTruncated };
    },
    async planSteps({ text, intent, createdAt }, signal) {
      const steps = await planSteps(completeChat, text, {
        now: new Date(createdAt),
        language: intent.language,
        signal,
      });
      const isDestructive = steps.some((step) => step.intent.action === 'trash' || step.intent.action === 'move');
      if (isDestructive && intent.isActionRejected) throw new AppError('reply_invalid');
      return steps;
    },
  };
}
