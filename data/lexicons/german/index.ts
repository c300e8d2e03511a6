import { LATIN_SCRIPT, type Lexicon } from '@/data/lexicons/lexicon';

import { FILE_WORDS } from './file-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { PHONE_WORDS } from './phone-words';

export const GERMAN: Lexicon = {
  script: LATIN_SCRIPT,
  wordOrder: 'mixed',
  uses24HourClock: true,
  substitutions: { ä: 'ae', ö: 'oe', ü: 'ue' },
  words: { ...GRAMMAR_WORDS, ...FILE_WORDS, ...PHONE_WORDS },
  numbers: `
    0 null; 1 eins, ein(e|en|em|er|es|), erste(n|); 1.5 anderthalb, eineinhalb; 2 zwei, zwo, zweiten;
    2.5 zweieinhalb; 3 drei, dritten; 4 vier; 5 fünf; 6 sechs; 7 sieben; 8 acht; 9 neun; 10 zehn; 11 elf; 12 zwölf;
    13 dreizehn; 14 vierzehn; 15 fünfzehn; 16 sechzehn; 17 siebzehn; 18 achtzehn; 19 neunzehn; 20 zwanzig;
    21 einundzwanzig; 22 zweiundzwanzig; 23 dreiundzwanzig; 24 vierundzwanzig; 25 fünfundzwanzig; 30 dreißig;
    35 fünfunddreißig; 40 vierzig; 45 fünfundvierzig; 50 fünfzig; 55 fünfundfünfzig; 60 sechzig; 70 siebzig;
    80 achtzig; 90 neunzig; 100 hundert, einhundert; 200 zweihundert; 300 dreihundert; 400 vierhundert;
    500 fünfhundert; 1000 tausend`,
  ordinals: `
    1 erste(n|s|r|), oberste(n|s|); 2 zweite(n|s|r|); 3 dritte(n|s|r|); 4 vierte(n|s|r|); 5 fünfte(n|s|r|);
    6 sechste(n|s|r|); 7 siebte(n|s|r|); 8 achte(n|s|r|); 9 neunte(n|s|r|); 10 zehnte(n|s|r|);
    -1 letzte(n|s|r|), unterste(n|s|); -2 vorletzte(n|s|r|)`,
  months: `
    januar, jänner; februar; märz; april; mai; juni; juli; august; september; oktober, okt; november;
    dezember, dez`,
  weekdays: 'sonntag; montag; dienstag; mittwoch; donnerstag; freitag; samstag, sonnabend',
};
