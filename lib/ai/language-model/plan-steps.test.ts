import { CALLBACKS, createQuery, startAssistant } from '@/tests/utilities/language-assistant';

describe('planSteps', () => {
  const ZIP_STEP = { action: 'zip', files: { docKind: 'bill' } };

  test('a request becomes steps that pass their files on', async () => {
    const { assistant } = await startAssistant({
      steps: [ZIP_STEP, { action: 'share', files: 'result', contact: 'Ravi' }],
    });

    expect(
      await assistant.planSteps(createQuery('zip the bills and send them to Ravi'), CALLBACKS.signal),
    ).toMatchObject([
      { input: 'search', intent: { action: 'zip', filters: { docKind: 'bill' } } },
      { input: 'result', intent: { action: 'share', contactQuery: 'Ravi' } },
    ]);
  });

  test('a step keeps the audio kind and the directory that narrow its files', async () => {
    const { assistant } = await startAssistant({
      steps: [{ action: 'zip', files: { audioKinds: ['voice_note'], folder: 'Goa' } }],
    });

    expect(
      await assistant.planSteps(createQuery('zip the voice notes in Goa and send them'), CALLBACKS.signal),
    ).toMatchObject([{ intent: { filters: { types: ['audio'], audioKinds: ['voice_note'], directoryName: 'Goa' } } }]);
  });

  test('a step on screen recordings does not take every video', async () => {
    const { assistant } = await startAssistant({
      steps: [{ action: 'zip', files: { videoKind: 'screen_recording' } }],
    });

    expect(
      await assistant.planSteps(createQuery('zip the screen recordings and send them'), CALLBACKS.signal),
    ).toMatchObject([{ intent: { filters: { types: ['video'], videoKind: 'screen_recording' } } }]);
  });

  test.each([
    ['invents a directory', 'zip the bills and send them', [{ action: 'zip', files: { folder: 'Goa' } }]],
    ['starts from no files', 'zip the bills and send them', [{ action: 'zip', files: 'result' }]],
    ['selects every file', 'zip the bills and delete them', [ZIP_STEP, { action: 'trash', files: {} }]],
    ['overrides a rejection', "don't delete photos and zip them", [{ action: 'trash', files: { types: ['image'] } }]],
  ])('a plan that %s is rejected', async (_fault, text, steps) => {
    const { assistant } = await startAssistant({ steps });

    await expect(assistant.planSteps(createQuery(text), CALLBACKS.signal)).rejects.toMatchObject({
      code: 'reply_invalid',
    });
  });
});
