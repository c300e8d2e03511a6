import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { findDurations } from './durations';

test.each([
  ['90 seconds', 90],
  ['twenty five minutes', 1500],
  ['2 hours and 6 minutes', 7560],
  ['half an hour', 1800],
  ['une heure et demie', 5400],
  ['minuteur de 1h30', 5400],
  ['eine Viertelstunde', 900],
  ['dedh ghanta', 5400],
])('reads "%s" as %d seconds', (text, seconds) => {
  expect(findDurations(tagSentence(text, new Date(2027, 0, 13)).terms)).toMatchObject([{ seconds }]);
});
