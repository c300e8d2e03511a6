import type { Catalog } from './catalog';

export const BROWSE_MESSAGES = {
  showHidden: {
    en: 'Show hidden files',
    hi: 'छिपी फ़ाइलें दिखाएँ',
    de: 'Versteckte Dateien zeigen',
    fr: 'Afficher les fichiers masqués',
  },
  emptyTitle: { en: 'Nothing in here', hi: 'यहाँ कुछ नहीं है', de: 'Hier ist nichts', fr: 'Rien ici' },
  emptyMessage: {
    en: 'Files that you copy or move to this folder appear here.',
    hi: 'इस फ़ोल्डर में कॉपी की या लाई गई फ़ाइलें यहाँ दिखेंगी।',
    de: 'Dateien, die du in diesen Ordner kopierst oder verschiebst, erscheinen hier.',
    fr: 'Les fichiers copiés ou déplacés dans ce dossier apparaîtront ici.',
  },
  emptyReadOnlyMessage: {
    en: 'This folder has no files.',
    hi: 'इस फ़ोल्डर में कोई फ़ाइल नहीं है।',
    de: 'Dieser Ordner enthält keine Dateien.',
    fr: 'Ce dossier ne contient aucun fichier.',
  },
  onlyHidden_one: {
    en: 'This folder holds only {{count, number}} hidden item.',
    hi: 'इस फ़ोल्डर में सिर्फ़ {{count, number}} छिपा आइटम है।',
    de: 'Dieser Ordner enthält nur {{count, number}} verstecktes Element.',
    fr: 'Ce dossier ne contient que {{count, number}} élément masqué.',
  },
  onlyHidden_other: {
    en: 'This folder holds only {{count, number}} hidden items.',
    hi: 'इस फ़ोल्डर में सिर्फ़ {{count, number}} छिपे आइटम हैं।',
    de: 'Dieser Ordner enthält nur {{count, number}} versteckte Elemente.',
    fr: 'Ce dossier ne contient que {{count, number}} éléments masqués.',
  },
  unreadableTitle: {
    en: 'Locked by Android',
    hi: 'Android ने बंद रखा है',
    de: 'Von Android gesperrt',
    fr: 'Verrouillé par Android',
  },
  unreadableMessage: {
    en: 'Android keeps this folder private, so Almari can’t look inside.',
    hi: 'Android इस फ़ोल्डर को निजी रखता है, इसलिए Almari इसे नहीं खोल सकता।',
    de: 'Android schützt diesen Ordner, daher kann Almari nicht hineinsehen.',
    fr: 'Android protège ce dossier\u00a0: Almari ne peut pas l’ouvrir.',
  },
  missingTitle: { en: 'Folder is gone', hi: 'फ़ोल्डर नहीं रहा', de: 'Ordner ist weg', fr: 'Dossier introuvable' },
  missingMessage: {
    en: 'It was moved, renamed or deleted.',
    hi: 'इसे हटाया गया, कहीं और ले जाया गया या इसका नाम बदला गया।',
    de: 'Er wurde verschoben, umbenannt oder gelöscht.',
    fr: 'Il a été déplacé, renommé ou supprimé.',
  },
  goUp: { en: 'Go up', hi: 'एक फ़ोल्डर ऊपर', de: 'Eine Ebene höher', fr: 'Remonter' },
  volumeRemoved: {
    en: '{{volume}} was removed. It appears here again when you put it back.',
    hi: '{{volume}} अब जुड़ा नहीं है। दोबारा लगाने पर यह यहाँ दिखेगा।',
    de: '{{volume}} wurde entfernt. Nach dem Einstecken erscheint das Laufwerk wieder hier.',
    fr: 'Support retiré\u00a0: {{volume}}. Il réapparaîtra ici une fois rebranché.',
  },
  unexposedTitle: {
    en: 'Can’t browse this drive',
    hi: 'यह ड्राइव नहीं खुल सकती',
    de: 'Laufwerk nicht durchsuchbar',
    fr: 'Support non accessible',
  },
  unexposedMessage: {
    en: 'This phone doesn’t let apps open the drive directly. You can still pick files on it with Android’s picker and copy them.',
    hi: 'यह फ़ोन ऐप्स को ड्राइव सीधे नहीं खोलने देता। आप Android के पिकर से इसकी फ़ाइलें चुनकर कॉपी कर सकते हैं।',
    de: 'Dieses Telefon lässt Apps nicht direkt auf das Laufwerk zugreifen. Du kannst Dateien aber in der Android-Auswahl wählen und kopieren.',
    fr: 'Ce téléphone n’autorise pas les applis à ouvrir ce support. Vous pouvez choisir des fichiers avec le sélecteur d’Android et les copier.',
  },
  copyFromDrive: {
    en: 'Copy files from it',
    hi: 'इससे फ़ाइलें कॉपी करें',
    de: 'Dateien davon kopieren',
    fr: 'Copier des fichiers',
  },
} as const satisfies Catalog;
