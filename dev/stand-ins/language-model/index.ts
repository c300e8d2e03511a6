import { setTimeout } from 'node:timers/promises';

import { createFileSystem } from '@/dev/stand-ins/core/file-system';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { throwIfCancelled } from '@/lib/errors';
import type { LanguageModelServices } from '@/lib/services/language-model';
import type { ChatOptions, ChatRequest, LanguageModel } from '@/lib/services/language-model/language-model';

import { createExtractiveReply } from './extractive-reply';
import { createLlamaNodeModel } from './llama-node';

const GGUF_MAGIC = 'GGUF';

/** Runs a GGUF file on llama.cpp. For a placeholder file it streams a scripted reply. */
class LanguageModelStandIn implements LanguageModel {
  is64Bit = true;
  isLoaded = false;
  readonly requests: ChatRequest[] = [];
  createReply: (request: ChatRequest) => string | Promise<string> = createExtractiveReply;
  wordDelayMs = 0;
  /** The script waits to be cancelled after this many words. */
  maxWordCount = Infinity;
  private readonly llamaModel = createLlamaNodeModel();

  constructor(private readonly storage: SimulatedStorage) {}

  async isSupported(): Promise<boolean> {
    return this.is64Bit;
  }

  async completeChat(request: ChatRequest, options: ChatOptions): Promise<string> {
    this.requests.push(request);
    this.isLoaded = true;
    const header = await createFileSystem(this.storage).readBytes(request.modelPath, 0, GGUF_MAGIC.length);
    if (Buffer.from(header).toString() !== GGUF_MAGIC)
      return this.streamReply(await this.createReply(request), options);
    return this.llamaModel.completeChat(
      { ...request, modelPath: this.storage.resolveHostPath(request.modelPath) },
      options,
    );
  }

  async unloadModel(): Promise<void> {
    this.isLoaded = false;
  }

  private async streamReply(reply: string, { signal, onText }: ChatOptions): Promise<string> {
    const words = reply.split(' ');
    for (let wordCount = 0; wordCount < words.length;) {
      await setTimeout(this.wordDelayMs);
      throwIfCancelled(signal);
      if (wordCount >= this.maxWordCount) continue;
      wordCount += 1;
      onText?.(words.slice(0, wordCount).join(' '));
    }
    return reply;
  }
}

export interface LanguageModelStandIns extends LanguageModelServices {
  languageModel: LanguageModelStandIn;
}

export function createLanguageModelStandIns({ storage }: StandInContext): LanguageModelStandIns {
  return { languageModel: new LanguageModelStandIn(storage) };
}
