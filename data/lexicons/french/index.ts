import { LATIN_SCRIPT, type Lexicon } from '@/data/lexicons/lexicon';

import { FILE_WORDS } from './file-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { PHONE_WORDS } from './phone-words';

export const FRENCH: Lexicon = {
  script: LATIN_SCRIPT,
  wordOrder: 'verb-first',
  uses24HourClock: true,
  substitutions: { "'": '' },
  words: { ...GRAMMAR_WORDS, ...FILE_WORDS, ...PHONE_WORDS },
  numbers: `
    0 zéro; 1 un, une, premier; 2 deux; 3 trois; 4 quatre; 5 cinq; 6 six; 7 sept; 8 huit; 9 neuf; 10 dix; 11 onze;
    12 douze; 13 treize; 14 quatorze; 15 quinze; 16 seize; 17 dix sept; 18 dix huit; 19 dix neuf; 20 vingt;
    21 vingt et un(e|); 30 trente; 31 trente et un; 40 quarante; 50 cinquante; 60 soixante; 70 soixante dix;
    80 quatre vingt(s|); 90 quatre vingt dix; 100 cent(s|); 1000 mille`,
  ordinals: `
    1 premi(er|ers|ère|ères); 2 deuxième, second(e|); 3 troisième; 4 quatrième; 5 cinquième; 6 sixième; 7 septième;
    8 huitième; 9 neuvième; 10 dixième; -1 dernier(s|), dernière(s|); -2 avant (dernier|dernière)`,
  months: `
    janvier, janv; février, févr; mars; avril; mai; juin; juillet; août; septembre; octobre; novembre; décembre, déc`,
  weekdays: 'dimanche; lundi; mardi; mercredi; jeudi; vendredi; samedi',
};
