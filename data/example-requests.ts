import type { SentenceLanguage } from '@/constants/languages';

export const SUGGESTION_TOPICS = ['idCard', 'recentPdfs', 'largeVideos', 'alarm'] as const;
export const EXAMPLE_TOPICS = ['bill', 'move', 'message', 'battery'] as const;
export type ExampleTopic = (typeof SUGGESTION_TOPICS)[number] | (typeof EXAMPLE_TOPICS)[number];

/** The requests that the Ask screen offers. A test checks that each one parses with confidence. */
export const EXAMPLE_REQUESTS: Record<SentenceLanguage, Record<ExampleTopic, string>> = {
  en: {
    idCard: 'My Aadhaar card',
    recentPdfs: 'PDFs from last week',
    largeVideos: 'WhatsApp ki badi videos',
    alarm: 'Alarm at 6',
    bill: 'Find my electricity bill',
    move: 'Move photos to SD card',
    message: 'Message mom that I’m late',
    battery: 'How much battery is left?',
  },
  'hi-Latn': {
    idCard: 'Mera Aadhaar card',
    recentPdfs: 'Pichhle hafte ki PDF',
    largeVideos: 'WhatsApp ki badi videos',
    alarm: '6 baje ka alarm',
    bill: 'Bijli ka bill dikhao',
    move: 'Photos SD card mein move karo',
    message: 'Mummy ko message karo ki der hogi',
    battery: 'Battery kitni hai?',
  },
  hi: {
    idCard: 'मेरा आधार कार्ड',
    recentPdfs: 'पिछले हफ़्ते की PDF',
    largeVideos: 'WhatsApp के बड़े वीडियो',
    alarm: '6 बजे का अलार्म',
    bill: 'बिजली का बिल दिखाओ',
    move: 'फ़ोटो SD कार्ड में ले जाओ',
    message: 'मम्मी को मैसेज करो कि देर होगी',
    battery: 'बैटरी कितनी है?',
  },
  de: {
    idCard: 'Mein Ausweis',
    recentPdfs: 'PDFs letzte Woche',
    largeVideos: 'Große WhatsApp-Videos',
    alarm: 'Wecker um 6',
    bill: 'Finde meine Stromrechnung',
    move: 'Verschiebe Fotos auf die SD-Karte',
    message: 'Schreib Mama, dass ich später komme',
    battery: 'Wie voll ist der Akku?',
  },
  fr: {
    idCard: 'Ma carte d’identité',
    recentPdfs: 'PDF récents',
    largeVideos: 'Grosses vidéos WhatsApp',
    alarm: 'Réveil à 6 h',
    bill: 'Trouve ma facture d’électricité',
    move: 'Déplace les photos vers la carte SD',
    message: 'Écris à maman que je suis en retard',
    battery: 'Combien de batterie reste-t-il ?',
  },
};
