import { LATIN_SCRIPT, type Lexicon } from '@/data/lexicons/lexicon';

import { FILE_WORDS } from './file-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { PHONE_WORDS } from './phone-words';

export const HINGLISH: Lexicon = {
  script: LATIN_SCRIPT,
  wordOrder: 'verb-final',
  words: { ...GRAMMAR_WORDS, ...FILE_WORDS, ...PHONE_WORDS },
  numbers: `
    1 ek, pehli; 1.5 dedh, derh, ded; 2 do; 2.5 dhai, dhaai, adhai; 3 teen, tin; 4 char, chaar;
    5 paanch, panch, paach; 6 chhe, che, chah, chhah, cheh, chheh; 7 saat, sat; 8 aath, ath, aat; 9 nau; 10 das, dus;
    11 gyarah, gyara, gyaarah; 12 barah, baarah, bara; 13 terah; 14 chaudah; 15 pandrah, pandra; 16 solah; 17 satrah;
    18 atharah; 19 unnis; 20 bees, bis; 25 pachees, pachchis, pachis; 30 tees; 35 paintis; 40 chalis, chaalis;
    45 paintalis; 50 pachas, pachaas; 60 saath; 90 nabbe; 100 sau, so; 1000 hazar, hazaar`,
  ordinals: `
    1 (pehl|pahl|pehel)(a|i|e), (pehle|pahle) wale; 2 (dusr|doosr)(a|i|e); 3 (teesr|tisr)(a|i|e);
    4 (chauth|choth)(a|i|e); 5 (paanch|panch)(v|w)(a|i|e); 6 chhath(a|i|e); 7 (saat|sat)(v|w)(a|i|e);
    8 (aath|ath)(v|w)(a|i|e); 9 nau(v|w)(a|i|e); 10 das(v|w)(a|i|e); -1 (aakh|akh)(ri|iri), antim`,
  months: `
    janvari, janwari; farvari, farwari; ; aprail; ; ; ; agast; sitambar; aktubar, aktoobar; navambar; disambar`,
  weekdays: `
    ravi(v|w)a(a|)r, it(v|w)a(a|)r; som(v|w)a(a|)r; mangal(v|w)a(a|)r; budh(v|w)a(a|)r; guru(v|w)a(a|)r;
    shukra(v|w)a(a|)r; shani(v|w)a(a|)r`,
};
