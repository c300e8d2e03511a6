import type { Catalog } from './catalog';

export const SEARCH_MESSAGES = {
  placeholder: {
    en: 'Search your files',
    hi: 'अपनी फ़ाइलें खोजें',
    de: 'Dateien durchsuchen',
    fr: 'Chercher dans vos fichiers',
  },
  clearText: { en: 'Clear search', hi: 'खोज हटाएँ', de: 'Suche leeren', fr: 'Effacer la recherche' },
  tab_Recent: { en: 'Recent', hi: 'हाल की', de: 'Zuletzt', fr: 'Récents' },
  tab_Favourites: { en: 'Favourites', hi: 'पसंदीदा', de: 'Favoriten', fr: 'Favoris' },
  pdfFinder: { en: 'PDF finder', hi: 'PDF खोजें', de: 'PDF-Finder', fr: 'Tous vos PDF' },
  pdfFinderHint: {
    en: 'Every PDF on this phone',
    hi: 'इस फ़ोन की हर PDF',
    de: 'Alle PDFs auf diesem Telefon',
    fr: 'Tous les PDF du téléphone',
  },
  stillIndexing: {
    en: 'Still reading your storage. More files may appear.',
    hi: 'स्टोरेज अभी पढ़ा जा रहा है। और फ़ाइलें दिख सकती हैं।',
    de: 'Der Speicher wird noch gelesen. Es können weitere Dateien erscheinen.',
    fr: 'Lecture du stockage en cours. D’autres fichiers peuvent apparaître.',
  },
  noMatchTitle: { en: 'No match', hi: 'कुछ नहीं मिला', de: 'Kein Treffer', fr: 'Aucun résultat' },
  noMatchMessage: {
    en: 'No file matches these words. Ask also understands dates, sizes and places.',
    hi: 'इन शब्दों से कोई फ़ाइल नहीं मिली। “पूछें” तारीख, साइज़ और जगह भी समझता है।',
    de: 'Keine Datei passt zu diesen Wörtern. „Fragen“ versteht auch Datum, Größe und Ort.',
    fr: 'Aucun fichier ne correspond. «\u00a0Demander\u00a0» comprend aussi les dates, tailles et emplacements.',
  },
  noMatchOfTypeMessage: {
    en: 'Nothing of the chosen types matches.',
    hi: 'चुने हुए प्रकार में कुछ नहीं मिला।',
    de: 'Zu den gewählten Typen passt nichts.',
    fr: 'Rien ne correspond parmi les types choisis.',
  },
  searchAllTypes: {
    en: 'Search all types',
    hi: 'सभी प्रकार में खोजें',
    de: 'Alle Typen durchsuchen',
    fr: 'Chercher dans tous les types',
  },
  askInstead: { en: 'Ask instead', hi: 'पूछकर देखें', de: 'Stattdessen fragen', fr: 'Demander plutôt' },
  noRecentTitle: { en: 'A quiet week', hi: 'इस हफ़्ते कुछ नया नहीं', de: 'Eine ruhige Woche', fr: 'Une semaine calme' },
  noRecentMessage: {
    en: 'Files added or changed in the last 7 days appear here.',
    hi: 'पिछले 7 दिनों में जोड़ी या बदली गई फ़ाइलें यहाँ दिखती हैं।',
    de: 'Dateien, die in den letzten 7 Tagen dazukamen oder geändert wurden, erscheinen hier.',
    fr: 'Les fichiers ajoutés ou modifiés ces 7 derniers jours apparaissent ici.',
  },
  noFavouritesTitle: {
    en: 'No favourites yet',
    hi: 'अभी कोई पसंदीदा नहीं',
    de: 'Noch keine Favoriten',
    fr: 'Pas encore de favoris',
  },
  noFavouritesMessage: {
    en: 'Choose “Add to favourites” in the menu of a folder or file to keep it one tap away.',
    hi: 'किसी फ़ोल्डर या फ़ाइल के मेन्यू में “पसंदीदा में जोड़ें” चुनें, फिर वह एक टैप में खुलेगी।',
    de: 'Wähle „Zu Favoriten hinzufügen“ im Menü eines Ordners oder einer Datei.',
    fr: 'Choisissez «\u00a0Ajouter aux favoris\u00a0» dans le menu d’un dossier ou d’un fichier.',
  },
  browseFiles: { en: 'Browse files', hi: 'फ़ाइलें देखें', de: 'Dateien ansehen', fr: 'Parcourir les fichiers' },
  unavailable: {
    en: 'Not available now',
    hi: 'अभी उपलब्ध नहीं',
    de: 'Gerade nicht verfügbar',
    fr: 'Indisponibles pour l’instant',
  },
  onAbsentVolume: {
    en: 'On a card or drive that isn’t connected',
    hi: 'ऐसे कार्ड या ड्राइव पर जो अभी जुड़ी नहीं है',
    de: 'Auf einem nicht verbundenen Laufwerk',
    fr: 'Sur un support non connecté',
  },
  missingFavourite: {
    en: 'Moved or deleted by another app',
    hi: 'किसी दूसरे ऐप ने हटाया या कहीं और रखा',
    de: 'Von einer anderen App verschoben oder gelöscht',
    fr: 'Déplacé ou supprimé par une autre appli',
  },
} as const satisfies Catalog;
