import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { parseScheduledTime } from './scheduled-time';

const WEDNESDAY_AT_TEN = new Date(2027, 0, 13, 10);

test.each([
  ['alarm at 6 pm', '2027-01-13T18:00'],
  ['alarm at 6 am', '2027-01-14T06:00'],
  ['alarm at 12 am', '2027-01-14T00:00'],
  ['alarm for 11', '2027-01-13T11:00'],
  ['wake me at 7', '2027-01-14T07:00'],
  ['alarm for seven thirty pm on Friday', '2027-01-15T19:30'],
  ['alarm on Wednesday at 9 am', '2027-01-20T09:00'],
  ['alarm tonight at 1', '2027-01-14T01:00'],
  ['remind me tomorrow at 3', '2027-01-14T15:00'],
  ['remind me on 5 January at noon', '2028-01-05T12:00'],
  ['remind me in an hour and a half', '2027-01-13T11:30'],
  ['remind me in 2 days at 5 pm', '2027-01-15T17:00'],
  ['Wecker auf halb sieben', '2027-01-14T06:30'],
  ['Wecker um fünf vor halb acht', '2027-01-14T07:25'],
  ['réveil à sept heures moins le quart', '2027-01-14T06:45'],
  ['rappel dans deux heures', '2027-01-13T12:00'],
  ['shaam saade chhe baje ka alarm', '2027-01-13T18:30'],
  ['दोपहर डेढ़ बजे का अलार्म', '2027-01-13T13:30'],
  ['alarm for tomorrow', null],
  ['alarm at 25:00', null],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseScheduledTime(tagSentence(text, WEDNESDAY_AT_TEN)).time).toBe(expectedTime);
});
