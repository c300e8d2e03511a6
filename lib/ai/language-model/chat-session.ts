import { Mutex } from 'async-mutex';

import { linkAbortController, waitForAbort } from '@/lib/abort-signals';
import { findLanguageTier } from '@/lib/ai/models/ai-model';
import type { ModelManager } from '@/lib/ai/models/model-manager';
import { AppError, hasErrorCode, throwIfCancelled } from '@/lib/errors';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { ChatOptions, ChatRequest } from '@/lib/services/language-model/language-model';

export const IDLE_TIMEOUT_MS = 60_000;

export type Prompt = Omit<ChatRequest, 'modelPath'>;
export type CompleteChat = (prompt: Prompt, options: ChatOptions & { signal: AbortSignal }) => Promise<string>;

/** Runs one completion at a time on the highest ready tier, and unloads the model when idle or in the background. */
export class ChatSession {
  private readonly mutex = new Mutex();
  private runningController: AbortController | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: CoreRuntime & { modelManager: ModelManager }) {
    const { services, lifecycle, modelManager } = dependencies;
    lifecycle.stopSignal.addEventListener('abort', () => clearTimeout(this.idleTimer));
    lifecycle.addStartupTask(() => {
      services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
        if (!isInForeground) this.unloadModel();
      });
      // A deleted model's storage is freed only when it is no longer mapped.
      modelManager.store.subscribe(({ models }, previousState) => {
        if (findLanguageTier(models) !== findLanguageTier(previousState.models)) this.unloadModel();
      });
    });
  }

  /** A completion that an unload interrupts starts again once the app is in the foreground. */
  readonly completeChat: CompleteChat = async (prompt, options) => {
    for (;;) {
      await this.waitForForeground(options.signal);
      try {
        return await this.mutex.runExclusive(() => this.runCompletion(prompt, options));
      } catch (error) {
        if (!hasErrorCode(error, 'cancelled')) throw error;
      }
    }
  };

  private async runCompletion(...[prompt, options]: Parameters<CompleteChat>): Promise<string> {
    const { services, lifecycle, modelManager } = this.dependencies;
    const tier = findLanguageTier(modelManager.store.getState().models);
    if (!tier) throw new AppError('model_unloadable');
    const [modelPath] = modelManager.getFilePaths(tier, 'language-model');
    const { controller, unlink } = linkAbortController(options.signal);
    this.runningController = controller;
    clearTimeout(this.idleTimer);
    try {
      throwIfCancelled(controller.signal);
      if (!(await services.appEnvironment.isInForeground())) throw new AppError('cancelled');
      return await services.languageModel.completeChat(
        { ...prompt, modelPath },
        { ...options, signal: controller.signal },
      );
    } finally {
      unlink();
      this.runningController = null;
      if (!lifecycle.stopSignal.aborted) this.idleTimer = setTimeout(() => this.unloadModel(), IDLE_TIMEOUT_MS);
    }
  }

  private unloadModel(): void {
    const { services, lifecycle } = this.dependencies;
    this.runningController?.abort();
    lifecycle.runInBackground(() => this.mutex.runExclusive(() => services.languageModel.unloadModel()));
  }

  private async waitForForeground(signal: AbortSignal): Promise<void> {
    const { appEnvironment } = this.dependencies.services;
    const { controller, unlink } = linkAbortController(signal);
    const unsubscribe = appEnvironment.subscribeToForegroundChanges((isInForeground) => {
      if (isInForeground) controller.abort();
    });
    if (!(await appEnvironment.isInForeground())) await waitForAbort(controller.signal);
    unsubscribe();
    unlink();
    throwIfCancelled(signal);
  }
}
