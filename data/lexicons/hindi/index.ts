import { DEVANAGARI_SCRIPT, type Lexicon } from '@/data/lexicons/lexicon';

import { FILE_WORDS } from './file-words';
import { GRAMMAR_WORDS } from './grammar-words';
import { PHONE_WORDS } from './phone-words';

export const HINDI: Lexicon = {
  script: DEVANAGARI_SCRIPT,
  wordOrder: 'verb-final',
  words: { ...GRAMMAR_WORDS, ...FILE_WORDS, ...PHONE_WORDS },
  numbers: `
    1 एक, पहली; 1.5 डेढ; 2 दो; 2.5 ढाई; 3 तीन; 4 चार; 5 पांच, पाच; 6 छह, छः, छे, छ; 7 सात; 8 आठ; 9 नौ; 10 दस;
    11 ग्यारह; 12 बारह; 13 तेरह; 14 चौदह; 15 पंद्रह, पन्द्रह; 16 सोलह; 17 सत्रह; 18 अठारह; 19 उन्नीस; 20 बीस;
    21 इक्कीस; 22 बाईस; 23 तेईस; 24 चौबीस; 25 पच्चीस; 30 तीस; 35 पैंतीस; 40 चालीस; 45 पैंतालीस; 50 पचास; 55 पचपन;
    60 साठ; 70 सत्तर; 80 अस्सी; 90 नब्बे; 100 सौ; 1000 हजार`,
  months: `
    जनवरी; फरवरी; मार्च; अप्रैल; मई; जून; जुलाई; अगस्त; सितंबर, सितम्बर; अक्टूबर, अक्तूबर; नवंबर, नवम्बर;
    दिसंबर, दिसम्बर`,
  weekdays: `
    रविवार, इतवार; सोमवार; मंगलवार; बुधवार; गुरुवार, गुरूवार, (बृह|ब्रह|वृह)स्पतिवार, वीरवार; शुक्रवार; शनिवार`,
};
