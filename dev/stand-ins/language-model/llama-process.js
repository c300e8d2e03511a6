// Runs one llama.cpp completion for llama-node.ts. Plain JavaScript, because Node starts it without a transpiler.
const { loadModel } = require('@fugood/llama.node');

let context;

const handlers = {
  async load(options) {
    context = await loadModel({ ...options, n_threads: Number(process.env.LLAMA_THREAD_COUNT ?? 1) });
  },
  complete: (parameters) => context.completion(parameters, (token) => process.send({ token })),
};

process.on('disconnect', () => process.exit());
process.on('message', async ({ command, argument }) => {
  if (command === 'stop') return context.stopCompletion();
  try {
    process.send({ result: await handlers[command](argument) });
  } catch (error) {
    process.send({ errorMessage: String(error) });
  }
});
