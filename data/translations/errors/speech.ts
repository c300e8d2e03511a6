import type { Catalog } from '@/data/translations/catalog';

export const SPEECH_ERRORS = {
  microphone_denied: {
    en: 'Almari is not allowed to use the microphone.',
    hi: 'Almari को माइक इस्तेमाल करने की अनुमति नहीं है।',
    de: 'Almari darf das Mikrofon nicht verwenden.',
    fr: 'Almari n’est pas autorisé à utiliser le micro.',
  },
  microphone_failed: {
    en: 'The microphone is not available. Another app may be using it.',
    hi: 'माइक उपलब्ध नहीं है। शायद कोई और ऐप उसे इस्तेमाल कर रहा है।',
    de: 'Das Mikrofon ist nicht verfügbar. Vielleicht nutzt es eine andere App.',
    fr: 'Le micro est indisponible. Une autre application l’utilise peut-être.',
  },
  microphone_busy: {
    en: 'A recording or transcription is running. Finish it first.',
    hi: 'रिकॉर्डिंग या ट्रांसक्रिप्शन चल रहा है। पहले उसे पूरा करें।',
    de: 'Eine Aufnahme oder Transkription läuft. Beende sie zuerst.',
    fr: 'Un enregistrement ou une transcription est en cours. Terminez d’abord cette tâche.',
  },
  speech_unavailable: {
    en: 'This phone cannot recognise speech without uploading it.',
    hi: 'यह फ़ोन आवाज़ को अपलोड किए बिना नहीं पहचान सकता।',
    de: 'Dieses Telefon kann Sprache nicht erkennen, ohne sie hochzuladen.',
    fr: 'Ce téléphone ne peut pas reconnaître la voix sans l’envoyer en ligne.',
  },
  speech_failed: {
    en: 'The phone’s speech service stopped. Please try again.',
    hi: 'फ़ोन की आवाज़ पहचानने वाली सेवा रुक गई। कृपया फिर कोशिश करें।',
    de: 'Die Spracherkennung des Telefons wurde beendet. Bitte versuche es noch einmal.',
    fr: 'Le service vocal du téléphone s’est arrêté. Veuillez réessayer.',
  },
  no_speech: {
    en: 'No speech was found in this recording.',
    hi: 'इस रिकॉर्डिंग में कोई बोली नहीं मिली।',
    de: 'In dieser Aufnahme wurde keine Sprache gefunden.',
    fr: 'Aucune parole n’a été trouvée dans cet enregistrement.',
  },
  language_pack_missing: {
    en: 'The language pack is not on this phone.',
    hi: 'इस फ़ोन में भाषा पैक नहीं है।',
    de: 'Das Sprachpaket fehlt auf diesem Telefon.',
    fr: 'Le pack de langue n’est pas sur ce téléphone.',
  },
  language_pack_failed: {
    en: 'The language pack could not be downloaded. Check your connection and try again.',
    hi: 'भाषा पैक डाउनलोड नहीं हो पाया। कनेक्शन जाँचकर फिर कोशिश करें।',
    de: 'Das Sprachpaket konnte nicht geladen werden. Prüfe die Verbindung und versuche es noch einmal.',
    fr: 'Le pack de langue n’a pas pu être téléchargé. Vérifiez la connexion et réessayez.',
  },
  recording_too_long: {
    en: 'A recording can be up to 18 hours long.',
    hi: 'एक रिकॉर्डिंग ज़्यादा से ज़्यादा 18 घंटे की हो सकती है।',
    de: 'Eine Aufnahme kann höchstens 18 Stunden lang sein.',
    fr: 'Un enregistrement peut durer 18 heures au plus.',
  },
} as const satisfies Catalog;
