import type { DeviceTopic } from '@/lib/intent/intent';
import { expandAlternatives } from '@/lib/intent/tagging/lexicon-entries';

import type { ExpectedIntent, RequestCase } from './request-cases';

// Model-written requests for the classes that the public data lacks, worded beyond the lexicons. Requests are
// separated by semicolons, `(a|b)` lists alternatives, and `[…]` marks the free text.

const SEARCH = `
  (i remember saving|i think i had|somewhere i have|i misplaced|help me track down) (a pdf|a photo|a file) (about|of)
    [the lake house];
  (someone|my colleague|my sister) (sent|forwarded) me a (pdf|video|document) (last week|yesterday|in december)
    and i need it again;
  (i am trying to track down|any idea where i put|what happened to|can you dig out) (my|the|that)
    [(flat booking|car loan|exam result|wedding invitation)];
  (photos|pictures|videos) (where we were|from when we went|that we took while we were) (at|in)
    [(manali|paris|the zoo)];
  (the|that) (screenshot|picture) (i grabbed|i snapped) (which had|showing) the [(upi code|wifi code|parking spot)];
  my (accountant|landlord|manager) (wants|keeps asking for|needs) (my passport|the bills from december|my resume)
    urgently;
  (yaar|arre) wo [(goa|manali|college fest)] (wali|ki) (photos|videos) kahin (gum ho gayi|rakhi thi|padi hongi);
  (kisi ne|dost ne|office se) (kal|pichle hafte) ek (pdf|video) (bheja tha|forward kiya tha) wo chahiye;
  (mera|meri) [(loan paper|exam result|gaadi ka kagaz)] (kho gaya|gayab hai|kahin rakha tha);
  (किसी ने|दोस्त ने) (कल|पिछले हफ्ते) एक (पीडीएफ|वीडियो) (भेजा था|फॉरवर्ड किया था) वही चाहिए;
  (वो|मेरी) [(मनाली|कॉलेज|मेले)] वाली (फोटो|तस्वीरें) कहीं (खो गईं|रखी थीं|होंगी);
  (irgendwo habe ich|ich hatte doch|ich vermisse) (ein foto|ein pdf|eine datei) (vom|über den)
    [(gardasee|autokauf|umzug)];
  (jemand|meine kollegin) hat mir (gestern|letzte woche) ein (pdf|video) (geschickt|weitergeleitet)
    das brauche ich wieder;
  (j'ai égaré|j'avais gardé|je dois avoir quelque part) (une photo|un pdf|un fichier) (du|sur le)
    [(déménagement|chalet|prêt auto)];
  (quelqu'un|ma collègue) m'a (transmis|fait suivre) un (pdf|document) (hier|la semaine dernière) et il me le faut`;

const FILE_ACTION = `
  (my boss|the bank) is waiting so (send|share|forward) (my resume|the bills|my passport) straight away;
  (they are too heavy for email so|before i travel) (compress|zip|copy) (yesterday's videos|the pdfs);
  (jaldi hai|der ho rahi hai) (mera resume|saare bills) (bhej do|zip kar do);
  (sei so gut und|bevor ich losfahre) (teile|kopiere|komprimiere) (die videos|die rechnungen);
  (sois gentil et|avant mon départ) (partage|copie|compresse) (les vidéos|les factures)`;

const FREE_SPACE = `
  (my phone|this thing) is (stuffed|bursting|jam packed|clogged) (do something|help|sort it out);
  (i can't install anything|the camera says there is no room|nothing fits any more) (fix it|help me|);
  (tidy|spring clean|lighten|unclog) (up|) my (phone|device); (get|win) (me|) back (some|a few) gigs;
  phone (halka|khaali) (karwa do|karne me madad karo); kuch install nahi ho raha jagah (nikalo|badhao);
  फोन (हल्का करो|ठसाठस भरा है कुछ करो); (जगह|स्पेस) (निकालो|बढ़ाओ);
  (mein handy|das ding) (platzt|quillt über) (tu was|hilf mir); (miste|entrümple) mein handy (aus|);
  mon téléphone (déborde|est plein à craquer) (aide-moi|fais quelque chose); (désencombre|allège) mon téléphone`;

const OPEN_APP = `
  (take me into|jump into|load|boot up|bring me into|i want to use|hop on)
    [(instagram|the calculator|chrome|paytm|settings)];
  [(instagram|paytm|calculator|youtube)] (on karo|pe le chalo|use karna hai);
  [(यूट्यूब|पेटीएम|कैलकुलेटर)] (ऑन करो|इस्तेमाल करना है);
  mach (mal|) [(whatsapp|spotify|den rechner|chrome|die kamera)] auf;
  (geh|wechsle) (zu|in) [(instagram|spotify|chrome)];
  (va|bascule|passe) sur [(instagram|youtube|chrome|la calculatrice)]`;

const SUMMARISE = `
  (boil down|condense|give me the short version of|break down|explain briefly) (the|my)
    [(lease|loan papers|research paper)];
  (i have no time to read|too long to read) the (pdf|document) (shorten it|give me the highlights);
  (is pdf|is document) (ko short me samjhao|ka matlab thode me batao);
  (इस पीडीएफ|इस दस्तावेज़) को (कम शब्दों में|छोटे में) समझाओ;
  (erkläre|erklär) mir (das pdf|das dokument) (kurz|in wenigen sätzen);
  (explique|présente)-moi (le pdf|le document) (en bref|en deux mots)`;

const ANSWER = `
  (according to|going by|as per) (my|the) [(lease|insurance|contract)] (can i keep pets|am i covered abroad|is parking
    included);
  (does|did) (my|the) [(lease|policy|warranty)] (allow|cover|include) (pets|theft|repairs);
  [(agreement|policy)] ke (hisaab se|mutabik) (deposit wapas milega|chori cover hai) kya;
  [(एग्रीमेंट|पॉलिसी)] के (हिसाब से|मुताबिक) (जमा वापस मिलेगा|चोरी शामिल है) क्या;
  (erlaubt|deckt) (mein|meine) [(mietvertrag|versicherung)] (haustiere|diebstahl);
  est-ce que mon [(bail|assurance|contrat)] (autorise|couvre) (les animaux|le vol)`;

const DEVICE_QUESTIONS: Record<DeviceTopic, string> = {
  battery: `
    (will|can) my phone (last|survive|make it) (the day|until tonight|the trip);
    how much (juice|power) (is left|have i got|does my phone have|do i have);
    my phone (dies|drains|runs flat) (so fast|by noon); phone jaldi (discharge|band) ho jata hai;
    फोन जल्दी डिस्चार्ज हो जाता है;
    (wie viel saft|wie viel prozent) (habe ich|hat das handy) noch; mon téléphone se décharge (trop vite|très vite)`,
  memory: `
    (why is|how come) my phone (so slow|lagging|sluggish);
    (my phone|everything) (keeps hanging|keeps freezing|is laggy);
    phone (hang ho raha hai|slow kyun hai|atak raha hai); फोन (हैंग हो रहा है|धीमा क्यों है);
    (warum ist mein handy so langsam|mein handy ruckelt); mon téléphone (rame|est très lent)`,
  storage: `
    how (much room|many gigs|many gb) (have i got|do i have|are) (left|spare|to spare);
    (can|will) (another|a new) (movie|game) fit;
    kitne gb (bache|baaki) hain; कितने जीबी (बचे|बाकी) हैं;
    (wie viele gb|wie viele gigabyte) (habe ich|sind) noch (frei|übrig);
    combien de (go|gigas) (me reste-t-il|sont libres)`,
  app_sizes: `
    which (apps|games) (weigh|hog|occupy) the most; (rank|sort|order) my apps by (size|weight);
    kaun se apps (mote|wazandar) hain;
    ऐप्स को (साइज़|आकार) के हिसाब से दिखाओ; apps nach größe (sortieren|ordnen);
    (classe|trie) mes applis par (taille|poids)`,
  unused_apps: `
    which apps (are gathering dust|have i forgotten about|could i live without|have i abandoned);
    kaun se apps (mahino se band pade hain|bhool gaya hu); कौन से ऐप महीनों से बंद पड़े हैं;
    welche apps (verstauben|habe ich vergessen); quelles applis (dorment|ai-je oubliées)`,
  screen_time: `
    (am i|have i been) (glued to|addicted to|staring at) my phone (too much|today);
    how many hours (did i waste|do i scroll) (today|a day);
    aaj kitne ghante phone (dekha|ghisa); आज कितने घंटे फोन देखा; (hänge|sitze) ich zu viel am handy;
    (suis-je trop|je suis accro) sur mon téléphone`,
  data_usage: `
    (what|who) is (eating|burning through|draining) my (internet|plan|allowance); internet kaun (kha|uda) raha hai;
    इंटरनेट कौन खा रहा है;
    was (frisst|verbraucht) mein (internet|volumen); qu'est-ce qui (mange|vide) mon (internet|enveloppe)`,
};

function expandTemplates(templates: string, createExpected: (content?: string) => ExpectedIntent): RequestCase[] {
  return templates
    .split(';')
    .flatMap(expandAlternatives)
    .map((template) => ({
      text: template.replace(/[[\]]/g, '').replace(/\s+/g, ' ').trim(),
      expected: createExpected(/\[(.*)\]/.exec(template)?.[1]),
    }));
}

export function createTemplateCases(): RequestCase[] {
  return [
    ...expandTemplates(SEARCH, (text) => ({ kind: 'search', filters: { text } })),
    ...expandTemplates(FILE_ACTION, (text) => ({ kind: 'file_action', filters: { text } })),
    ...expandTemplates(FREE_SPACE, () => ({ kind: 'file_action', action: 'free_space' })),
    ...expandTemplates(OPEN_APP, (appQuery) => ({ kind: 'open_app', appQuery })),
    ...expandTemplates(SUMMARISE, (text) => ({ kind: 'summarise', filters: { text } })),
    ...expandTemplates(ANSWER, (text) => ({ kind: 'answer', filters: { text } })),
    ...Object.entries(DEVICE_QUESTIONS).flatMap(([topic, templates]) =>
      expandTemplates(templates, () => ({ kind: 'device_info', action: topic as DeviceTopic })),
    ),
  ];
}
