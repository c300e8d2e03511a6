import type { Catalog } from '@/data/translations/catalog';

export const ARCHIVES_ERRORS = {
  archive_damaged: {
    en: '“{{name}}” is damaged: part of it does not match what was packed. Nothing was extracted.',
    hi: '“{{name}}” ख़राब है: इसका कुछ हिस्सा पैक किए गए डेटा से मेल नहीं खाता। कुछ भी नहीं निकाला गया।',
    de: '„{{name}}“ ist beschädigt: Ein Teil stimmt nicht mit dem Original überein. Es wurde nichts entpackt.',
    fr: '«\u00a0{{name}}\u00a0» est endommagée\u00a0: une partie ne correspond plus à l’original. Rien n’a été extrait.',
  },
  archive_truncated: {
    en: '“{{name}}” ends too early, so its download may not have finished. Nothing was extracted.',
    hi: '“{{name}}” अधूरी है, शायद इसका डाउनलोड पूरा नहीं हुआ। कुछ भी नहीं निकाला गया।',
    de: '„{{name}}“ endet zu früh. Vielleicht wurde der Download abgebrochen. Es wurde nichts entpackt.',
    fr: '«\u00a0{{name}}\u00a0» s’arrête trop tôt\u00a0: son téléchargement n’a peut-être pas abouti. Rien n’a été extrait.',
  },
  archive_unrecognized: {
    en: '“{{name}}” does not start like an archive. Try downloading it again. Nothing was extracted.',
    hi: '“{{name}}” आर्काइव जैसी नहीं लगती। इसे दोबारा डाउनलोड करके देखें। कुछ भी नहीं निकाला गया।',
    de: '„{{name}}“ beginnt nicht wie ein Archiv. Lade es noch einmal herunter. Es wurde nichts entpackt.',
    fr: '«\u00a0{{name}}\u00a0» ne ressemble pas à une archive. Téléchargez-la de nouveau. Rien n’a été extrait.',
  },
  archive_unsupported: {
    en: '“{{name}}” is packed in a way that Almari can’t open. Almari opens ZIP, TAR, GZ, BZ2 and XZ.',
    hi: '“{{name}}” ऐसे तरीके से पैक है जिसे Almari नहीं खोल सकता। Almari ZIP, TAR, GZ, BZ2 और XZ खोलता है।',
    de: '„{{name}}“ ist so gepackt, dass Almari es nicht öffnen kann. Almari öffnet ZIP, TAR, GZ, BZ2 und XZ.',
    fr: '«\u00a0{{name}}\u00a0» utilise un format qu’Almari ne lit pas. Almari ouvre les ZIP, TAR, GZ, BZ2 et XZ.',
  },
  archive_too_many_entries: {
    en: '“{{name}}” holds more than Almari can handle at once. The limit is {{maxCount, number}} items.',
    hi: '“{{name}}” में इतने आइटम हैं कि Almari एक साथ नहीं संभाल सकता। सीमा {{maxCount, number}} आइटम है।',
    de: '„{{name}}“ enthält mehr, als Almari auf einmal schafft. Die Grenze liegt bei {{maxCount, number}} Elementen.',
    fr: '«\u00a0{{name}}\u00a0» contient trop d’éléments pour Almari. La limite est de {{maxCount, number}}.',
  },
  archive_too_large: {
    en: '“{{name}}” unpacks to more than the free space on this phone. Nothing was extracted.',
    hi: '“{{name}}” खुलने पर फ़ोन की ख़ाली जगह से बड़ी हो जाएगी। कुछ भी नहीं निकाला गया।',
    de: '„{{name}}“ braucht entpackt mehr Platz, als frei ist. Es wurde nichts entpackt.',
    fr: 'Une fois extraite, «\u00a0{{name}}\u00a0» dépasse l’espace libre. Rien n’a été extrait.',
  },
  archive_wrong_password: {
    en: 'That password is wrong. Check capital letters and try again.',
    hi: 'पासवर्ड ग़लत है। छोटे-बड़े अक्षर जाँचें और फिर कोशिश करें।',
    de: 'Das Passwort ist falsch. Achte auf Groß- und Kleinschreibung.',
    fr: 'Mot de passe incorrect. Vérifiez les majuscules et réessayez.',
  },
  archive_password_forgotten: {
    en: 'Almari never stores passwords. Start again from the file to enter it.',
    hi: 'Almari पासवर्ड कभी सेव नहीं करता। पासवर्ड डालने के लिए फ़ाइल से दोबारा शुरू करें।',
    de: 'Almari speichert keine Passwörter. Starte noch einmal bei der Datei, um es einzugeben.',
    fr: 'Almari ne conserve aucun mot de passe. Recommencez depuis le fichier pour le saisir.',
  },
  tree_too_large: {
    en: 'It has too many folders, or folders nested too deeply, for this phone.',
    hi: 'इसमें इस फ़ोन के लिए बहुत ज़्यादा या बहुत गहरे फ़ोल्डर हैं।',
    de: 'Es enthält zu viele oder zu tief verschachtelte Ordner für dieses Telefon.',
    fr: 'Les dossiers sont trop nombreux ou trop imbriqués pour ce téléphone.',
  },
} as const satisfies Catalog;
