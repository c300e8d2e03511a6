import type { Catalog } from './catalog';

export const ONBOARDING_MESSAGES = {
  tagline: {
    en: 'Ask for any file, in your own words.',
    hi: 'कोई भी फ़ाइल माँगिए, अपने शब्दों में।',
    de: 'Frag nach jeder Datei, in deinen Worten.',
    fr: 'Demandez n’importe quel fichier, avec vos mots.',
  },
  accessTitle: {
    en: 'Needs access to all files',
    hi: 'सभी फ़ाइलों की अनुमति चाहिए',
    de: 'Braucht Zugriff auf alle Dateien',
    fr: 'Accès à tous les fichiers requis',
  },
  accessDetail: {
    en: 'Only to show and manage them.',
    hi: 'सिर्फ़ उन्हें दिखाने और सँभालने के लिए।',
    de: 'Nur um sie zu zeigen und zu verwalten.',
    fr: 'Uniquement pour les afficher et les gérer.',
  },
  privacyTitle: {
    en: 'Nothing is uploaded',
    hi: 'कुछ भी अपलोड नहीं होता',
    de: 'Nichts wird hochgeladen',
    fr: 'Rien n’est envoyé en ligne',
  },
  privacyDetail: {
    en: 'No account, no ads. Works offline.',
    hi: 'न खाता, न विज्ञापन। बिना इंटरनेट चलता है।',
    de: 'Kein Konto, keine Werbung. Läuft offline.',
    fr: 'Ni compte ni publicité. Fonctionne hors ligne.',
  },
  safetyTitle: {
    en: 'You confirm every change',
    hi: 'हर बदलाव आपकी मंज़ूरी से',
    de: 'Du bestätigst jede Änderung',
    fr: 'Vous confirmez chaque changement',
  },
  safetyDetail: {
    en: 'Deleted files wait 30 days in the trash.',
    hi: 'हटाई गई फ़ाइलें 30 दिन ट्रैश में रहती हैं।',
    de: 'Gelöschtes bleibt 30 Tage im Papierkorb.',
    fr: 'Les fichiers supprimés restent 30 jours dans la corbeille.',
  },
  allowAccess: { en: 'Allow access', hi: 'अनुमति दें', de: 'Zugriff erlauben', fr: 'Autoriser l’accès' },
  deniedNotice: {
    en: 'Access is still off. Turn on “Allow access to manage all files”, or go on with only the photos you pick.',
    hi: 'अनुमति अभी बंद है। “सभी फ़ाइलें मैनेज करने की अनुमति” चालू करें, या सिर्फ़ चुनी हुई फ़ोटो के साथ आगे बढ़ें।',
    de: 'Der Zugriff ist noch aus. Schalte „Zugriff zum Verwalten aller Dateien“ ein oder mach nur mit ausgewählten Fotos weiter.',
    fr: 'L’accès est toujours désactivé. Activez «\u00a0Autoriser l’accès pour gérer tous les fichiers\u00a0» ou continuez avec les photos de votre choix.',
  },
  continueLimited: {
    en: 'Continue without access',
    hi: 'बिना अनुमति आगे बढ़ें',
    de: 'Ohne Zugriff weiter',
    fr: 'Continuer sans accès',
  },
  accessNeededTitle: { en: 'Access is off', hi: 'अनुमति बंद है', de: 'Zugriff ist aus', fr: 'Accès désactivé' },
  accessNeededMessage: {
    en: 'Almari needs access to all files to show and manage them. Nothing leaves your phone.',
    hi: 'फ़ाइलें दिखाने और सँभालने के लिए Almari को सभी फ़ाइलों की अनुमति चाहिए। कुछ भी फ़ोन से बाहर नहीं जाता।',
    de: 'Almari braucht Zugriff auf alle Dateien, um sie zu zeigen und zu verwalten. Nichts verlässt dein Telefon.',
    fr: 'Almari a besoin d’accéder à tous les fichiers pour les afficher et les gérer. Rien ne quitte votre téléphone.',
  },
  limitedBanner: {
    en: 'Limited mode: Almari can’t search your files.',
    hi: 'सीमित मोड: Almari आपकी फ़ाइलें नहीं खोज सकता।',
    de: 'Eingeschränkt: Almari kann deine Dateien nicht durchsuchen.',
    fr: 'Mode limité\u00a0: Almari ne peut pas chercher dans vos fichiers.',
  },
  pickTitle: { en: 'Photos and videos', hi: 'फ़ोटो और वीडियो', de: 'Fotos und Videos', fr: 'Photos et vidéos' },
  pickMessage: {
    en: 'Without access, you can view and share the ones you pick.',
    hi: 'बिना अनुमति के आप चुनी हुई फ़ोटो और वीडियो देख और शेयर कर सकते हैं।',
    de: 'Ohne Zugriff kannst du ansehen und teilen, was du auswählst.',
    fr: 'Sans accès, vous pouvez voir et partager ceux que vous choisissez.',
  },
  pickMedia: {
    en: 'Pick photos or videos',
    hi: 'फ़ोटो या वीडियो चुनें',
    de: 'Fotos oder Videos wählen',
    fr: 'Choisir des photos ou vidéos',
  },
} as const satisfies Catalog;
