import { NOTE_PATH, startAssistant } from '@/tests/utilities/language-assistant';
import { waitUntil } from '@/tests/utilities/wait-until';

import { IDLE_TIMEOUT_MS } from './chat-session';

describe('the model’s memory', () => {
  test('is freed after the idle timeout', async () => {
    const { model, runtime, summariseNote } = await startAssistant('Short.', { [NOTE_PATH]: 'Rent 800' });
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await summariseNote();
    const [onIdle] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === IDLE_TIMEOUT_MS)!;
    setTimeoutSpy.mockRestore();
    expect(model.isLoaded).toBe(true);

    onIdle();
    await runtime.lifecycle.waitUntilIdle();

    expect(model.isLoaded).toBe(false);
  });

  /** Sends the app to the background during a summary. `resumeSummary` returns to it and resolves to the text. */
  async function interruptSummary() {
    const { phone, model, runtime, summariseNote } = await startAssistant('The rent is 800.', {
      [NOTE_PATH]: 'Rent 800',
    });
    model.maxWordCount = 1;
    const summary = summariseNote();
    await waitUntil(() => model.isLoaded);
    phone.systemUi.setAppInForeground(false);
    await runtime.lifecycle.waitUntilIdle();

    async function resumeSummary(): Promise<string> {
      model.maxWordCount = Infinity;
      phone.systemUi.setAppInForeground(true);
      return (await summary).text;
    }
    return { model, resumeSummary };
  }

  test('is freed in the background', async () => {
    const { model, resumeSummary } = await interruptSummary();
    expect(model.isLoaded).toBe(false);
    await resumeSummary();
  });

  test('is loaded again on return, so an interrupted reply finishes', async () => {
    const { resumeSummary } = await interruptSummary();
    expect(await resumeSummary()).toBe('The rent is 800.');
  });
});
