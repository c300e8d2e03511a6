import type { Catalog } from '@/data/translations/catalog';

export const PREVIEW_ERRORS = {
  no_app_for_file: {
    en: 'No app on this phone can open “{{name}}”.',
    hi: 'इस फ़ोन का कोई ऐप “{{name}}” को नहीं खोल सकता।',
    de: 'Keine App auf diesem Telefon kann „{{name}}“ öffnen.',
    fr: 'Aucune application de ce téléphone ne peut ouvrir «\u00a0{{name}}\u00a0».',
  },
  too_many_files_to_share: {
    en: 'Up to {{maxFileCount}} files can be shared at once. Zip them, or choose fewer.',
    hi: 'एक बार में {{maxFileCount}} फ़ाइलें तक शेयर हो सकती हैं। इन्हें ज़िप करें या कम चुनें।',
    de: 'Du kannst bis zu {{maxFileCount}} Dateien auf einmal teilen. Packe sie in ein ZIP oder wähle weniger.',
    fr: 'Vous pouvez partager {{maxFileCount}} fichiers à la fois. Zippez-les ou choisissez-en moins.',
  },
  pdf_locked: {
    en: '“{{name}}” needs a password.',
    hi: '“{{name}}” के लिए पासवर्ड चाहिए।',
    de: '„{{name}}“ braucht ein Passwort.',
    fr: '«\u00a0{{name}}\u00a0» demande un mot de passe.',
  },
  file_undecodable: {
    en: '“{{name}}” is damaged, or in a format that this phone cannot read.',
    hi: '“{{name}}” खराब है या ऐसे फ़ॉर्मैट में है जिसे यह फ़ोन नहीं पढ़ सकता।',
    de: '„{{name}}“ ist beschädigt oder hat ein Format, das dieses Telefon nicht lesen kann.',
    fr: '«\u00a0{{name}}\u00a0» est endommagé ou dans un format que ce téléphone ne lit pas.',
  },
  not_plain_text: {
    en: '“{{name}}” does not contain plain text.',
    hi: '“{{name}}” में सादा टेक्स्ट नहीं है।',
    de: '„{{name}}“ enthält keinen reinen Text.',
    fr: '«\u00a0{{name}}\u00a0» ne contient pas de texte brut.',
  },
} as const satisfies Catalog;
