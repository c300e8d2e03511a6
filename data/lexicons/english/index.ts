import { LATIN_SCRIPT, type Lexicon } from '@/data/lexicons/lexicon';

import { FILE_WORDS } from './file-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { PHONE_WORDS } from './phone-words';

export const ENGLISH: Lexicon = {
  script: LATIN_SCRIPT,
  wordOrder: 'verb-first',
  words: { ...GRAMMAR_WORDS, ...FILE_WORDS, ...PHONE_WORDS },
  numbers: `
    0 zero, oh; 1 one, a, an, first; 2 two, couple, a couple of, couple of; 3 three, third, top 3; 4 four, fourth;
    5 five, fifth, top 5; 6 six, sixth; 7 seven, seventh; 8 eight, eighth; 9 nine, ninth; 10 ten, tenth, top 10;
    11 eleven; 12 twelve; 13 thirteen; 14 fourteen; 15 fifteen, fifteenth; 16 sixteen; 17 seventeen; 18 eighteen;
    19 nineteen; 20 twenty, twentieth; 30 thirty; 40 forty, fourty; 50 fifty; 60 sixty; 70 seventy; 80 eighty;
    90 ninety; 100 hundred; 1000 thousand`,
  ordinals: `
    1 first; 2 second; 3 third; 4 fourth; 5 fifth; 6 sixth; 7 seventh; 8 eighth; 9 ninth; 10 tenth; -1 last;
    -2 second (to|) last, last but one`,
  months: `
    january, jan; february, feb; march, mar; april, apr; may; june, jun; july, jul; august, aug;
    september, sep, sept; october, oct; november, nov; december, dec`,
  weekdays: `
    sunday(s|); monday(s|); tuesday(s|), tue, tues; wednesday(s|), wed; thursday(s|), thu, thurs; friday(s|), fri;
    saturday(s|)`,
};
