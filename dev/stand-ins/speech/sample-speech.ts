export const SAMPLE_UTTERANCES: Record<string, string> = {
  en: 'pdfs from last week in Downloads',
  hi: 'पिछले हफ़्ते की फ़ोटो दिखाओ',
  de: 'zeig mir große Videos',
  fr: 'montre les photos de la semaine dernière',
};

export const SAMPLE_TRANSCRIPTS: Record<string, string> = {
  en: 'The plumber comes on Thursday. Ask him about the kitchen tap.',
  hi: 'प्लंबर गुरुवार को आएगा। उससे रसोई के नल के बारे में पूछना।',
  de: 'Der Klempner kommt am Donnerstag. Frag ihn nach dem Wasserhahn.',
  fr: 'Le plombier passe jeudi. Parle-lui du robinet de la cuisine.',
  it: 'L’idraulico viene giovedì. Chiedigli del rubinetto della cucina.',
  nl: 'De loodgieter komt donderdag. Vraag hem naar de keukenkraan.',
  pl: 'Hydraulik przyjdzie w czwartek. Zapytaj go o kran w kuchni.',
};
