import { parseRequest } from '@/lib/intent/parse-request';
import { NOW, startAssistant } from '@/tests/utilities/language-assistant';

const UNCLEAR_REQUEST = 'zxqv blorp wug';

describe('parseRequest', () => {
  test('an unclear request is reparsed by the language model', async () => {
    const { assistant } = await startAssistant({ kind: 'search', files: { types: ['video'], minMegabytes: 2 } });

    expect(await assistant.parseRequest(UNCLEAR_REQUEST, { now: NOW })).toMatchObject({
      filters: { types: ['video'], minBytes: 2 * 1024 * 1024 },
      confidence: 0.6,
    });
  });

  test.each([
    ['a clear request', 'pdfs from last week in Downloads'],
    ['a rejected destructive request', 'delete everything except the good ones'],
    ['a request of several steps', 'zip the bills and send them to Ravi'],
  ])('%s never reaches a model', async (_description, text) => {
    const { assistant, model } = await startAssistant({
      kind: 'file_action',
      action: 'trash',
      files: { types: ['image'] },
    });

    expect(await assistant.parseRequest(text, { now: NOW })).toEqual(parseRequest(text, { now: NOW }));
    expect(model.requests).toEqual([]);
  });

  test('Basic alone does not start a language model', async () => {
    const { assistant, model } = await startAssistant('', {}, ['basic']);

    await assistant.parseRequest(UNCLEAR_REQUEST, { now: NOW });

    expect(model.requests).toEqual([]);
  });

  test.each([
    ['is cut off', '{"kind":"search","files":{"types":["vid'],
    ['has an impossible date', { kind: 'search', files: { after: '2026-02-31' } }],
    ['trashes every file', { kind: 'file_action', action: 'trash', files: {} }],
    ['invents a person', { kind: 'contact', channel: 'call', contact: 'Ravi' }],
    ['invents a directory', { kind: 'file_action', action: 'move', files: { types: ['pdf'] }, destination: 'Old' }],
  ])('a reply that %s leaves the request unclear', async (_fault, reply) => {
    const { assistant } = await startAssistant(reply);

    expect((await assistant.parseRequest(UNCLEAR_REQUEST, { now: NOW })).confidence).toBeLessThan(0.6);
  });
});
