export interface ChatRequest {
  /** A GGUF file. */
  modelPath: string;
  systemPrompt: string;
  userPrompt: string;
  maxTokenCount: number;
  /** Constrains decoding. `maxTokenCount` can still truncate the output, so the caller validates it. */
  jsonSchema?: object;
}

export interface ChatOptions {
  signal?: AbortSignal;
  /** Receives the whole reply so far. */
  onText?: (text: string) => void;
}

/** llama.cpp. The caller serialises calls. */
export interface LanguageModel {
  /** False on a 32-bit phone. */
  isSupported(): Promise<boolean>;
  /** Loads the model when needed. Rejects with `model_unloadable`, `prompt_too_long` or `cancelled`. */
  completeChat(request: ChatRequest, options: ChatOptions): Promise<string>;
  unloadModel(): Promise<void>;
}
