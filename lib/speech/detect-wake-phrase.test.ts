import { hasWakePhrase } from './detect-wake-phrase';

test.each([
  'Hey Almari',
  'hey, Al Mari!',
  'hey all Mary',
  'hey al Marie',
  'Hi almirah',
  'hay elmari',
  'hey almaari',
  'heyalmari',
  'ok Almari show my photos',
  'Hé Almarie',
  'हे अलमारी',
  'हाय अल्मारी',
  'so I told her hey Almari',
])('hears the phrase in "%s"', (text) => {
  expect(hasWakePhrase(text)).toBe(true);
});

test.each([
  '',
  'almari',
  'chabi almari mein hai',
  'kahan hai almari',
  'कहाँ है अलमारी',
  'hey Mary',
  'hey Alma',
  'hey all right',
  'hey Elmer',
  'he almost fell',
  'hey open the almari',
])('ignores "%s"', (text) => {
  expect(hasWakePhrase(text)).toBe(false);
});
