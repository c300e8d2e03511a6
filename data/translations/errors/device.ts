import type { Catalog } from '@/data/translations/catalog';

export const DEVICE_ERRORS = {
  usage_access_denied: {
    en: 'Almari needs usage access to show this.',
    hi: 'यह दिखाने के लिए Almari को इस्तेमाल के डेटा की अनुमति चाहिए।',
    de: 'Dafür braucht Almari Zugriff auf die Nutzungsdaten.',
    fr: 'Almari a besoin de l’accès aux données d’utilisation pour afficher ceci.',
  },
  setting_unavailable: {
    en: 'This phone has no shortcut to that setting. Look for it in the Settings app.',
    hi: 'इस फ़ोन में उस सेटिंग का शॉर्टकट नहीं है। उसे सेटिंग ऐप में ढूँढें।',
    de: 'Dieses Telefon hat keine Verknüpfung zu der Einstellung. Suche sie in den Einstellungen.',
    fr: 'Ce téléphone n’a pas de raccourci vers ce réglage. Cherchez-le dans les Paramètres.',
  },
} as const satisfies Catalog;
