import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import { parseRequest } from '@/lib/intent/parse-request';

import { EXAMPLE_REQUESTS } from './example-requests';

const EXPECTED_INTENTS = {
  idCard: { kind: 'search', filters: { docKind: 'id_card' } },
  recentPdfs: { kind: 'search', filters: { types: ['pdf'], after: '2027-01-06', text: null } },
  largeVideos: { kind: 'search', filters: { types: ['video'], storageLocation: 'whatsapp', minBytes: 52_428_800 } },
  alarm: { kind: 'alarm', time: expect.any(String) },
  bill: { kind: 'search', filters: { docKind: 'bill' } },
  move: { action: 'move', destination: 'sd_card', filters: { types: ['image'] } },
  message: { kind: 'contact', contactQuery: expect.any(String), messageBody: expect.any(String) },
  battery: { action: 'battery' },
};

const examples = Object.values(EXAMPLE_REQUESTS).flatMap((requests) => Object.entries(requests));

test.each(examples)('the %s example "%s" is understood', (topic, text) => {
  const intent = parseRequest(text, { now: new Date(2027, 0, 13, 10) });
  expect({ ...intent, isConfident: intent.confidence >= CONFIDENCE_THRESHOLD }).toMatchObject({
    ...EXPECTED_INTENTS[topic],
    isConfident: true,
  });
});
