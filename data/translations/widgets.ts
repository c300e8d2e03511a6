import type { Catalog } from './catalog';

export const WIDGETS_MESSAGES = {
  askPrompt: {
    en: 'What are you looking for?',
    hi: 'आप क्या ढूँढ रहे हैं?',
    de: 'Was suchst du?',
    fr: 'Que cherchez-vous\u00a0?',
  },
  askByVoice: { en: 'Ask by voice', hi: 'बोलकर पूछें', de: 'Per Sprache fragen', fr: 'Demander à la voix' },
  freeSpace: { en: '{{size}} free', hi: '{{size}} खाली', de: '{{size}} frei', fr: '{{size}} libres' },
  usedSpace: {
    en: '{{used}} of {{total}} used',
    hi: '{{total}} में से {{used}} भरा',
    de: '{{used}} von {{total}} belegt',
    fr: '{{used}} utilisés sur {{total}}',
  },
  clean: { en: 'Clean', hi: 'सफ़ाई', de: 'Putzen', fr: 'Nettoyer' },
} as const satisfies Catalog;
