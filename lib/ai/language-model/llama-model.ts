// llama.rn and llama.node wrap llama.cpp alike, so the Android adapter and the Node stand-in share this code.
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { ChatOptions, ChatRequest, LanguageModel } from '@/lib/services/language-model/language-model';

const CONTEXT_TOKEN_COUNT = 4096;

export interface CompletionParameters {
  messages: { role: string; content: string }[];
  n_predict: number;
  temperature: number;
  penalty_repeat: number;
  jinja: boolean;
  enable_thinking: boolean;
  reasoning_format: 'auto';
  response_format?: { type: 'json_schema'; json_schema: { schema: object } };
}

export interface LlamaContext {
  completion(
    parameters: CompletionParameters,
    onToken: (token: { content?: string }) => void,
  ): Promise<{ content?: string; context_full: boolean; truncated: boolean }>;
  stopCompletion(): unknown;
  release(): Promise<void>;
}

export type LoadContext = (options: { model: string; n_ctx: number; ctx_shift: boolean }) => Promise<LlamaContext>;

function createParameters({ systemPrompt, userPrompt, maxTokenCount, jsonSchema }: ChatRequest): CompletionParameters {
  return {
    messages: [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: userPrompt },
    ],
    n_predict: maxTokenCount,
    // The same request must give the same plan or answer.
    temperature: jsonSchema ? 0 : 0.2,
    // JSON repeats its keys, while small models loop in prose.
    penalty_repeat: jsonSchema ? 1 : 1.1,
    jinja: true,
    enable_thinking: false,
    reasoning_format: 'auto',
    ...(jsonSchema && { response_format: { type: 'json_schema', json_schema: { schema: jsonSchema } } }),
  };
}

async function runCompletion(context: LlamaContext, request: ChatRequest, options: ChatOptions): Promise<string> {
  const { signal, onText } = options;
  throwIfCancelled(signal);
  const stopCompletion = (): void => void context.stopCompletion();
  signal?.addEventListener('abort', stopCompletion);
  try {
    const result = await context.completion(createParameters(request), ({ content }) => {
      // A stop that arrives before decoding starts is lost, so it is repeated here.
      if (signal?.aborted) stopCompletion();
      else if (content) onText?.(content);
    });
    throwIfCancelled(signal);
    if (result.context_full || result.truncated) throw new AppError('prompt_too_long');
    return result.content ?? '';
  } catch (cause) {
    // For a prompt beyond the context, llama.rn rejects, while llama.node sets context_full.
    throw String(cause).includes('Context is full') ? new AppError('prompt_too_long', {}, { cause }) : cause;
  } finally {
    signal?.removeEventListener('abort', stopCompletion);
  }
}

/** Keeps one context loaded, for the `modelPath` of the latest request. */
export function createLlamaModel(loadContext: LoadContext): Omit<LanguageModel, 'isSupported'> {
  let loadedModel: { modelPath: string; context: LlamaContext } | null = null;

  async function unloadModel(): Promise<void> {
    const context = loadedModel?.context;
    loadedModel = null;
    await context?.release();
  }

  async function getContext(modelPath: string): Promise<LlamaContext> {
    if (loadedModel?.modelPath === modelPath) return loadedModel.context;
    await unloadModel();
    try {
      const context = await loadContext({ model: modelPath, n_ctx: CONTEXT_TOKEN_COUNT, ctx_shift: false });
      loadedModel = { modelPath, context };
      return context;
    } catch (cause) {
      throw new AppError('model_unloadable', { path: modelPath }, { cause });
    }
  }

  return {
    completeChat: async (request, options) => runCompletion(await getContext(request.modelPath), request, options),
    unloadModel,
  };
}
