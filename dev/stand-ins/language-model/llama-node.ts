import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import nodePath from 'node:path';

import { createLlamaModel, type LlamaContext, type LoadContext } from '@/lib/ai/language-model/llama-model';

type TokenListener = Parameters<LlamaContext['completion']>[1];

interface ProcessMessage<Result> {
  token?: Parameters<TokenListener>[0];
  errorMessage?: string;
  result: Result;
}

function callProcess<Result>(
  child: ChildProcess,
  command: string,
  argument: object,
  onToken?: TokenListener,
): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    child.on('exit', (exitCode, signal) =>
      reject(new Error(`llama.cpp exited with ${exitCode ?? signal} during ${command}`)),
    );
    child.on('message', ({ token, errorMessage, result }: ProcessMessage<Result>) => {
      if (token) onToken?.(token);
      else if (errorMessage) reject(new Error(errorMessage));
      else resolve(result);
    });
    child.send({ command, argument });
  });
}

/** A child process keeps llama.cpp's log, which includes the prompt, out of the terminal. */
const loadContext: LoadContext = async (options) => {
  const child = fork(nodePath.join(__dirname, 'llama-process.js'), { stdio: 'ignore', execArgv: [] });
  const exit = once(child, 'exit');
  async function stopProcess(): Promise<void> {
    child.kill();
    await exit;
  }
  await callProcess(child, 'load', options).catch(async (error: unknown) => {
    await stopProcess();
    throw error;
  });
  return {
    completion: (parameters, onToken) => callProcess(child, 'complete', parameters, onToken),
    stopCompletion: () => child.send({ command: 'stop' }),
    release: stopProcess,
  };
};

/** llama.cpp, for GGUF files on the host. */
export function createLlamaNodeModel(): ReturnType<typeof createLlamaModel> {
  const model = createLlamaModel(loadContext);
  return {
    ...model,
    // llama.node can reject a second completion on one context as "in progress".
    completeChat: (request, options) => model.completeChat(request, options).finally(model.unloadModel),
  };
}
