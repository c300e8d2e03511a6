import type { Catalog } from '@/data/translations/catalog';

export const CORE_ERRORS = {
  unexpected: {
    en: 'Something went wrong ({{detail}}).',
    hi: 'कुछ गड़बड़ हो गई ({{detail}})।',
    de: 'Etwas ist schiefgelaufen ({{detail}}).',
    fr: 'Un problème est survenu ({{detail}}).',
  },
  cancelled: { en: 'Cancelled.', hi: 'रद्द कर दिया गया।', de: 'Abgebrochen.', fr: 'Annulé.' },
  not_found: {
    en: '“{{name}}” is no longer there.',
    hi: '“{{name}}” अब वहाँ नहीं है।',
    de: '„{{name}}“ ist nicht mehr da.',
    fr: '«\u00a0{{name}}\u00a0» n’est plus là.',
  },
  already_exists: {
    en: '“{{name}}” already exists here.',
    hi: '“{{name}}” यहाँ पहले से मौजूद है।',
    de: '„{{name}}“ gibt es hier schon.',
    fr: '«\u00a0{{name}}\u00a0» existe déjà ici.',
  },
  permission_denied: {
    en: 'Android does not let Almari use “{{name}}”.',
    hi: 'Android, Almari को “{{name}}” इस्तेमाल नहीं करने देता।',
    de: 'Android erlaubt Almari keinen Zugriff auf „{{name}}“.',
    fr: 'Android n’autorise pas Almari à accéder à «\u00a0{{name}}\u00a0».',
  },
  not_a_directory: {
    en: '“{{name}}” is not a folder.',
    hi: '“{{name}}” फ़ोल्डर नहीं है।',
    de: '„{{name}}“ ist kein Ordner.',
    fr: '«\u00a0{{name}}\u00a0» n’est pas un dossier.',
  },
  directory_not_empty: {
    en: '“{{name}}” is not empty.',
    hi: '“{{name}}” खाली नहीं है।',
    de: '„{{name}}“ ist nicht leer.',
    fr: '«\u00a0{{name}}\u00a0» n’est pas vide.',
  },
  read_only: {
    en: 'This drive can only be read.',
    hi: 'यह ड्राइव सिर्फ़ पढ़ी जा सकती है।',
    de: 'Dieses Laufwerk ist schreibgeschützt.',
    fr: 'Ce support est en lecture seule.',
  },
  storage_full: {
    en: 'The storage is full.',
    hi: 'स्टोरेज भर गया है।',
    de: 'Der Speicher ist voll.',
    fr: 'Le stockage est plein.',
  },
  volume_removed: {
    en: 'The drive was removed.',
    hi: 'ड्राइव निकाल दी गई।',
    de: 'Das Laufwerk wurde entfernt.',
    fr: 'Le support a été retiré.',
  },
  file_too_large: {
    en: '“{{name}}” is too large for this drive, which holds files of up to 4 GB.',
    hi: '“{{name}}” इस ड्राइव के लिए बहुत बड़ी है। इसमें 4 GB तक की फ़ाइलें ही आती हैं।',
    de: '„{{name}}“ ist zu groß für dieses Laufwerk. Es fasst Dateien bis 4 GB.',
    fr: '«\u00a0{{name}}\u00a0» est trop volumineux pour ce support, limité à 4\u00a0Go par fichier.',
  },
  name_too_long: {
    en: 'That name is too long.',
    hi: 'यह नाम बहुत लंबा है।',
    de: 'Dieser Name ist zu lang.',
    fr: 'Ce nom est trop long.',
  },
  io_error: {
    en: '“{{name}}” could not be read or written. The drive may be damaged.',
    hi: '“{{name}}” को पढ़ा या लिखा नहीं जा सका। ड्राइव ख़राब हो सकती है।',
    de: '„{{name}}“ ließ sich nicht lesen oder schreiben. Das Laufwerk ist vielleicht beschädigt.',
    fr: 'Impossible de lire ou d’écrire «\u00a0{{name}}\u00a0». Le support est peut-être endommagé.',
  },
  database_too_new: {
    en: 'This data was saved by a newer Almari. Update the app to open it.',
    hi: 'यह डेटा Almari के नए वर्शन से सेव हुआ है। इसे खोलने के लिए ऐप अपडेट करें।',
    de: 'Diese Daten stammen aus einer neueren Almari-Version. Aktualisiere die App.',
    fr: 'Ces données viennent d’une version plus récente d’Almari. Mettez l’appli à jour.',
  },
  request_too_long: {
    en: 'That request is too long. Keep it under {{maxLength, number}} characters.',
    hi: 'यह सवाल बहुत लंबा है। इसे {{maxLength, number}} अक्षरों से कम रखें।',
    de: 'Die Anfrage ist zu lang. Bleib unter {{maxLength, number}} Zeichen.',
    fr: 'Cette demande est trop longue. Limitez-la à {{maxLength, number}} caractères.',
  },
  no_sd_card: {
    en: 'There is no SD card in this phone.',
    hi: 'इस फ़ोन में SD कार्ड नहीं है।',
    de: 'In diesem Telefon steckt keine SD-Karte.',
    fr: 'Il n’y a pas de carte SD dans ce téléphone.',
  },
  no_usb_drive: {
    en: 'No USB drive is connected.',
    hi: 'कोई USB ड्राइव नहीं लगी है।',
    de: 'Es ist kein USB-Stick angeschlossen.',
    fr: 'Aucune clé USB n’est branchée.',
  },
  filter_required: {
    en: 'Say which files, or add a filter. Almari never acts on everything at once.',
    hi: 'बताइए कौन-सी फ़ाइलें, या कोई फ़िल्टर जोड़ें। Almari सारी फ़ाइलों पर एक साथ कुछ नहीं करता।',
    de: 'Sag, welche Dateien, oder füge einen Filter hinzu. Almari ändert nie alles auf einmal.',
    fr: 'Précisez quels fichiers, ou ajoutez un filtre. Almari n’agit jamais sur tout à la fois.',
  },
  no_matching_files: {
    en: 'No files match.',
    hi: 'कोई फ़ाइल नहीं मिली।',
    de: 'Keine Datei passt dazu.',
    fr: 'Aucun fichier ne correspond.',
  },
  already_at_destination: {
    en: 'These files are already there.',
    hi: 'ये फ़ाइलें पहले से वहीं हैं।',
    de: 'Diese Dateien sind schon dort.',
    fr: 'Ces fichiers y sont déjà.',
  },
} as const satisfies Catalog;
