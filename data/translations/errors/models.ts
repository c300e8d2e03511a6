import type { Catalog } from '@/data/translations/catalog';

export const MODELS_ERRORS = {
  offline: { en: 'You’re offline', hi: 'आप ऑफ़लाइन हैं', de: 'Du bist offline', fr: 'Vous êtes hors ligne' },
  metered_connection: {
    en: 'Stopped to save your mobile data.',
    hi: 'मोबाइल डेटा बचाने के लिए रोका गया।',
    de: 'Angehalten, um mobile Daten zu sparen.',
    fr: 'Arrêté pour épargner vos données mobiles.',
  },
  download_refused: {
    en: 'The server refused the download (error {{status}}).',
    hi: 'सर्वर ने डाउनलोड से मना कर दिया (गड़बड़ी {{status}})।',
    de: 'Der Server hat den Download abgelehnt (Fehler {{status}}).',
    fr: 'Le serveur a refusé le téléchargement (erreur {{status}}).',
  },
  download_stalled: {
    en: 'The server stopped answering.',
    hi: 'सर्वर ने जवाब देना बंद कर दिया।',
    de: 'Der Server antwortet nicht mehr.',
    fr: 'Le serveur ne répond plus.',
  },
  download_interrupted: {
    en: 'The connection to the server was lost.',
    hi: 'सर्वर से कनेक्शन टूट गया।',
    de: 'Die Verbindung zum Server ist abgerissen.',
    fr: 'La connexion au serveur a été perdue.',
  },
  download_corrupt: {
    en: 'The download was damaged and has been removed.',
    hi: 'डाउनलोड ख़राब था, इसलिए हटा दिया गया।',
    de: 'Der Download war beschädigt und wurde entfernt.',
    fr: 'Le téléchargement était endommagé et a été supprimé.',
  },
  content_unreadable: {
    en: '“{{name}}” is damaged or locked, so its text can’t be read.',
    hi: '“{{name}}” ख़राब या लॉक है, इसलिए इसका टेक्स्ट पढ़ा नहीं जा सकता।',
    de: '„{{name}}“ ist beschädigt oder gesperrt. Der Text lässt sich nicht lesen.',
    fr: '«\u00a0{{name}}\u00a0» est endommagé ou verrouillé\u00a0: son texte est illisible.',
  },
  content_unsupported: {
    en: 'Almari can’t read the text of “{{name}}”. It reads photos, PDF, DOCX, ODT and text files.',
    hi: 'Almari “{{name}}” का टेक्स्ट नहीं पढ़ सकता। यह फ़ोटो, PDF, DOCX, ODT और टेक्स्ट फ़ाइलें पढ़ता है।',
    de: 'Almari kann den Text von „{{name}}“ nicht lesen. Lesbar sind Fotos, PDF-, DOCX-, ODT- und Textdateien.',
    fr: 'Almari ne peut pas lire «\u00a0{{name}}\u00a0». Il lit les photos et les fichiers PDF, DOCX, ODT et texte.',
  },
  model_unloadable: {
    en: 'The AI model could not start. Close other apps, or download it again.',
    hi: 'AI मॉडल शुरू नहीं हो पाया। दूसरे ऐप बंद करें या इसे फिर डाउनलोड करें।',
    de: 'Das KI-Modell ließ sich nicht starten. Schließe andere Apps oder lade es neu herunter.',
    fr: 'Le modèle d’IA n’a pas démarré. Fermez d’autres applis ou téléchargez-le à nouveau.',
  },
} as const satisfies Catalog;
