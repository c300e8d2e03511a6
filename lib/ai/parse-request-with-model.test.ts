import fs from 'node:fs';
import nodePath from 'node:path';

import { CONFIDENCE_THRESHOLD, MIB } from '@/constants/limits';
import { parseRequest } from '@/lib/intent/parse-request';

import { parseRequestWithModel } from './parse-request-with-model';

const OPTIONS = { now: new Date(2027, 0, 13, 10) };

test.each([
  ['put on Nirvana', { kind: 'music', musicQuery: 'Nirvana' }],
  ['mach Firefox auf', { kind: 'open_app', appQuery: 'Firefox' }],
  ['how much juice does this have', { kind: 'device_info', action: 'battery' }],
])('reads "%s", which the rules do not', (text, expectedFields) => {
  expect(parseRequest(text, OPTIONS).confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
  expect(parseRequestWithModel(text, OPTIONS)).toMatchObject({ ...expectedFields, isModelParsed: true });
});

test.each(["don't call mom", 'what is the weather tomorrow', 'photos not from WhatsApp', 'wake me every day at 7'])(
  'keeps "%s" rejected',
  (text) => {
    expect(parseRequestWithModel(text, OPTIONS)).toEqual(parseRequest(text, OPTIONS));
  },
);

test.each(['pdfs from last week', 'delete the blurry photos', 'zip the bills and send them to Ravi'])(
  'does not load the model for "%s"',
  (text) => {
    const loadModel = jest.fn();
    parseRequestWithModel(text, OPTIONS, loadModel);
    expect(loadModel).not.toHaveBeenCalled();
  },
);

test('the weights are under 3 MB', () => {
  expect(fs.statSync(nodePath.join(__dirname, 'sentence-model', 'weights.generated.json')).size).toBeLessThan(3 * MIB);
});
