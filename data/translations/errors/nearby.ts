import type { Catalog } from '@/data/translations/catalog';

export const NEARBY_ERRORS = {
  nearby_declined: {
    en: 'The other phone declined the files.',
    hi: 'दूसरे फ़ोन ने फ़ाइलें लेने से मना कर दिया।',
    de: 'Das andere Telefon hat die Dateien abgelehnt.',
    fr: 'L’autre téléphone a refusé les fichiers.',
  },
  nearby_declined_here: {
    en: 'You declined the files.',
    hi: 'आपने फ़ाइलें लेने से मना किया।',
    de: 'Du hast die Dateien abgelehnt.',
    fr: 'Vous avez refusé les fichiers.',
  },
  nearby_peer_cancelled: {
    en: 'The other phone cancelled.',
    hi: 'दूसरे फ़ोन ने रद्द कर दिया।',
    de: 'Das andere Telefon hat abgebrochen.',
    fr: 'L’autre téléphone a annulé.',
  },
  nearby_no_answer: {
    en: 'The other phone did not answer. Open Nearby share on it and tap Receive.',
    hi: 'दूसरे फ़ोन ने जवाब नहीं दिया। उस पर “आस-पास शेयर” खोलकर “पाएँ” दबाएँ।',
    de: 'Das andere Telefon hat nicht geantwortet. Öffne dort „In der Nähe teilen“ und tippe auf „Empfangen“.',
    fr: 'L’autre téléphone n’a pas répondu. Ouvrez-y le partage à proximité et touchez Recevoir.',
  },
  nearby_offer_expired: {
    en: 'The offer was not answered in time.',
    hi: 'समय पर जवाब नहीं दिया गया।',
    de: 'Die Anfrage wurde nicht rechtzeitig beantwortet.',
    fr: 'La demande est restée sans réponse.',
  },
  nearby_no_space: {
    en: 'The files need {{requiredBytes}}, and this phone has {{freeBytes}} free.',
    hi: 'फ़ाइलों के लिए {{requiredBytes}} चाहिए, और इस फ़ोन में {{freeBytes}} ख़ाली है।',
    de: 'Die Dateien brauchen {{requiredBytes}}, auf diesem Telefon sind {{freeBytes}} frei.',
    fr: 'Les fichiers occupent {{requiredBytes}} et il reste {{freeBytes}} sur ce téléphone.',
  },
  nearby_peer_full: {
    en: 'The other phone does not have enough free space.',
    hi: 'दूसरे फ़ोन में काफ़ी जगह नहीं है।',
    de: 'Auf dem anderen Telefon ist nicht genug Platz.',
    fr: 'L’autre téléphone n’a pas assez d’espace libre.',
  },
  nearby_corrupted: {
    en: 'A file arrived damaged and was not saved.',
    hi: 'एक फ़ाइल ख़राब पहुँची और सेव नहीं की गई।',
    de: 'Eine Datei kam beschädigt an und wurde nicht gespeichert.',
    fr: 'Un fichier est arrivé endommagé et n’a pas été enregistré.',
  },
  nearby_protocol_error: {
    en: 'The phones did not understand each other.',
    hi: 'दोनों फ़ोन एक-दूसरे को समझ नहीं पाए।',
    de: 'Die Telefone haben sich nicht verstanden.',
    fr: 'Les téléphones ne se sont pas compris.',
  },
  nearby_version_mismatch: {
    en: 'The phones have different versions of Almari. Update it on both.',
    hi: 'दोनों फ़ोन में Almari के अलग वर्शन हैं। दोनों पर अपडेट करें।',
    de: 'Die Telefone haben verschiedene Almari-Versionen. Aktualisiere beide.',
    fr: 'Les téléphones ont des versions différentes d’Almari. Mettez les deux à jour.',
  },
  nearby_busy: {
    en: 'One of the phones is busy with another transfer.',
    hi: 'एक फ़ोन किसी और ट्रांसफ़र में लगा है।',
    de: 'Eines der Telefone ist mit einer anderen Übertragung beschäftigt.',
    fr: 'L’un des téléphones est occupé par un autre transfert.',
  },
  nearby_peer_silent: {
    en: 'The other phone stopped responding.',
    hi: 'दूसरे फ़ोन ने जवाब देना बंद कर दिया।',
    de: 'Das andere Telefon antwortet nicht mehr.',
    fr: 'L’autre téléphone ne répond plus.',
  },
  nearby_peer_failed: {
    en: 'The other phone could not read or save a file.',
    hi: 'दूसरा फ़ोन एक फ़ाइल पढ़ या सेव नहीं कर सका।',
    de: 'Das andere Telefon konnte eine Datei nicht lesen oder speichern.',
    fr: 'L’autre téléphone n’a pas pu lire ou enregistrer un fichier.',
  },
  nearby_link_lost: {
    en: 'The other phone went out of reach. Keep the phones close together.',
    hi: 'दूसरे फ़ोन से संपर्क नहीं रहा। दोनों फ़ोन पास रखें।',
    de: 'Das andere Telefon ist nicht mehr erreichbar. Halte beide nah beieinander.',
    fr: 'L’autre téléphone n’est plus joignable. Gardez les deux proches.',
  },
  nearby_source_changed: {
    en: '“{{name}}” changed while it was being sent.',
    hi: 'भेजते समय “{{name}}” बदल गई।',
    de: '„{{name}}“ wurde während des Sendens geändert.',
    fr: '«\u00a0{{name}}\u00a0» a changé pendant l’envoi.',
  },
  nearby_offer_too_large: {
    en: 'That is too much for one transfer. Send up to {{maxCount, number}} files at a time.',
    hi: 'एक बार में इतना नहीं भेज सकते। एक बार में {{maxCount, number}} फ़ाइलें तक भेजें।',
    de: 'Das ist zu viel auf einmal. Sende höchstens {{maxCount, number}} Dateien.',
    fr: 'C’est trop pour un seul transfert. Envoyez {{maxCount, number}} fichiers au plus.',
  },
  nearby_unavailable: {
    en: 'Wi-Fi is off or not allowed. Open Nearby share to set it up.',
    hi: 'Wi-Fi बंद है या उसकी अनुमति नहीं है। सेट करने के लिए “आस-पास शेयर” खोलें।',
    de: 'WLAN ist aus oder nicht erlaubt. Öffne „In der Nähe teilen“, um es einzurichten.',
    fr: 'Le Wi-Fi est coupé ou non autorisé. Ouvrez le partage à proximité pour le régler.',
  },
} as const satisfies Catalog;
