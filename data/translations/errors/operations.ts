import type { Catalog } from '@/data/translations/catalog';

export const OPERATIONS_ERRORS = {
  name_empty: { en: 'Enter a name.', hi: 'कोई नाम लिखें।', de: 'Gib einen Namen ein.', fr: 'Saisissez un nom.' },
  name_reserved: {
    en: '“{{name}}” cannot be used as a name.',
    hi: '“{{name}}” नाम के रूप में नहीं चल सकता।',
    de: '„{{name}}“ ist als Name nicht möglich.',
    fr: '« {{name}} » ne peut pas servir de nom.',
  },
  name_has_forbidden_character: {
    en: 'A name cannot contain " * / : < > ? \\ or a vertical bar.',
    hi: 'नाम में " * / : < > ? \\ या खड़ी रेखा नहीं हो सकती।',
    de: 'Ein Name darf weder " * / : < > ? \\ noch einen senkrechten Strich enthalten.',
    fr: 'Un nom ne peut contenir ni " * / : < > ? \\ ni barre verticale.',
  },
  destination_inside_source: {
    en: '“{{name}}” cannot go inside itself. Choose another folder.',
    hi: '“{{name}}” को उसी के अंदर नहीं रखा जा सकता। कोई और फ़ोल्डर चुनें।',
    de: '„{{name}}“ kann nicht in sich selbst liegen. Wähle einen anderen Ordner.',
    fr: '« {{name}} » ne peut pas être placé dans lui-même. Choisissez un autre dossier.',
  },
  already_in_destination: {
    en: 'That is already in this folder.',
    hi: 'यह पहले से इसी फ़ोल्डर में है।',
    de: 'Das liegt schon in diesem Ordner.',
    fr: 'C’est déjà dans ce dossier.',
  },
  not_enough_space: {
    en: 'This needs {{requiredBytes}}, but only {{freeBytes}} is free.',
    hi: 'इसके लिए {{requiredBytes}} चाहिए, पर सिर्फ़ {{freeBytes}} खाली है।',
    de: 'Dafür sind {{requiredBytes}} nötig, aber nur {{freeBytes}} frei.',
    fr: 'Il faut {{requiredBytes}}, mais il ne reste que {{freeBytes}}.',
  },
  source_changed: {
    en: '“{{name}}” changed in the meantime, so it was left where it is.',
    hi: '“{{name}}” इस बीच बदल गई, इसलिए उसे वहीं रहने दिया गया।',
    de: '„{{name}}“ hat sich inzwischen geändert und bleibt deshalb, wo es ist.',
    fr: '« {{name}} » a changé entre-temps et reste donc à sa place.',
  },
  interrupted: {
    en: 'Almari was closed before this finished.',
    hi: 'यह पूरा होने से पहले Almari बंद हो गया।',
    de: 'Almari wurde vorzeitig beendet.',
    fr: 'Almari a été fermé avant la fin.',
  },
  nothing_selected: {
    en: 'There are no files to work on.',
    hi: 'काम करने के लिए कोई फ़ाइल नहीं है।',
    de: 'Es gibt keine passenden Dateien.',
    fr: 'Il n’y a aucun fichier à traiter.',
  },
  nothing_to_undo: {
    en: 'This can no longer be undone.',
    hi: 'इसे अब पहले जैसा नहीं किया जा सकता।',
    de: 'Das lässt sich nicht mehr rückgängig machen.',
    fr: 'Il n’est plus possible d’annuler.',
  },
  items_restoring: {
    en: 'These files are being restored, so they were not deleted.',
    hi: 'ये फ़ाइलें वापस लाई जा रही हैं, इसलिए मिटाई नहीं गईं।',
    de: 'Diese Dateien werden gerade wiederhergestellt und wurden daher nicht gelöscht.',
    fr: 'Ces fichiers sont en cours de restauration et n’ont donc pas été supprimés.',
  },
} as const satisfies Catalog;
