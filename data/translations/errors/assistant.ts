import type { Catalog } from '@/data/translations/catalog';

export const ASSISTANT_ERRORS = {
  activity_not_found: {
    en: 'No app on this phone can open that.',
    hi: 'इस फ़ोन का कोई ऐप इसे नहीं खोल सकता।',
    de: 'Keine App auf diesem Telefon kann das öffnen.',
    fr: 'Aucune application de ce téléphone ne peut ouvrir cela.',
  },
  country_code_missing: {
    en: 'Chat apps need a full number. Add the country code to {{number}}, or send an SMS.',
    hi: 'चैट ऐप को पूरा नंबर चाहिए। {{number}} में देश का कोड जोड़ें या SMS भेजें।',
    de: 'Chat-Apps brauchen die vollständige Nummer. Ergänze bei {{number}} die Ländervorwahl oder sende eine SMS.',
    fr: 'Les messageries exigent un numéro complet. Ajoutez l’indicatif du pays à {{number}} ou envoyez un SMS.',
  },
  time_in_past: {
    en: 'That time has already passed.',
    hi: 'वह समय निकल चुका है।',
    de: 'Dieser Zeitpunkt ist schon vorbei.',
    fr: 'Cette heure est déjà passée.',
  },
  alarm_too_distant: {
    en: 'The clock app only takes alarms for the next 24 hours.',
    hi: 'घड़ी ऐप में सिर्फ़ अगले 24 घंटों का अलार्म लग सकता है।',
    de: 'Die Uhr-App nimmt nur Wecker für die nächsten 24 Stunden an.',
    fr: 'L’horloge n’accepte que les alarmes des prochaines 24 heures.',
  },
  timer_out_of_range: {
    en: 'A timer can run from one second to 24 hours.',
    hi: 'टाइमर एक सेकंड से 24 घंटे तक का हो सकता है।',
    de: 'Ein Timer kann eine Sekunde bis 24 Stunden laufen.',
    fr: 'Un minuteur peut durer d’une seconde à 24 heures.',
  },
} as const satisfies Catalog;
