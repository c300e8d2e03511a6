import type { Vocabulary } from '@/data/lexicons/lexicon';

export const FILE_WORDS: Vocabulary = {
  image: `
    foto(s|), bild(er|ern|), *foto(s|), *bild(er|ern|), aufnahmen, schnappschüsse, bildschirmfoto(s|),
    bildschirmaufnahme(n|), bilddatei(en|)`,
  video: 'video(s|), *video(s|), film(e|en|), videodatei(en|), videoclip(s|)',
  audio: `
    musik, lied(er|ern|), sprachnachricht(en|), sprachmemo(s|), sprachnotiz(en|), (ton|sprach|audio)aufnahme(n|),
    (audio|musik)datei(en|), hörbuch, hörbücher`,
  document: `
    dokument(e|en|), *dokument(e|en|), unterlagen, *unterlagen, textdatei(en|), tabelle(n|), präsentation(en|)`,
  archive: 'archiv(e|en|), zip (datei|dateien|archiv|archive), zipdatei(en|)',
  app: 'installationsdatei(en|), installationspaket(e|)',
  subtype: 'sprachnachricht(en|), sprachmemo(s|), sprachnotiz(en|), (ton|sprach|audio)aufnahme(n|), film(e|en|)',
  id_card: 'ausweis(e|es|), personalausweis(e|es|), perso, ausweiskopie, identitätskarte',
  passport: 'pass, passes, pässe, reisepass(es|), reisepässe',
  licence: 'führerschein(s|e|), fahrerlaubnis, führerausweis',
  bill: `
    rechnung(en|), *rechnung(en|), quittung(en|), *quittung(en|), beleg(e|), kassenbon(s|), kassenzettel, rechung,
    *rechung`,
  resume: 'lebenslauf(s|), lebensläufe',
  downloads: 'heruntergeladen(e|en|), runtergeladen(e|en|), downloadordner',
  camera: 'kamera',
  screenshots: 'bildschirmfoto(s|), bildschirmaufnahme(n|)',
  documents: 'dokumente(n|)',
  sd_card: 'sd karte, sdkarte, speicherkarte, microsd karte, extern(e|en|er|em) speicher',
  usb: 'usb (stick|laufwerk|speicher), stick',
  internal: 'intern, intern(e|en|er|em) speicher, (telefon|geräte|handy)speicher',
  file: 'datei(en|), *datei(en|), medien',
  singular: 'foto, bild, *foto, *bild, video, *video, film, lied, dokument, datei, rechnung, *rechnung',
  directory: 'ordner(s|n|), *ordner, verzeichnis',
  everything: 'alles, alles was',
  duplicate: 'doppelt(e|en|), duplikat(e|en|), dublette(n|), identische(n|), gleiche(n|)',
  sort: 'sortier(e|en|t|), ordne(n|), geordnet, absteigend, zuerst',
  byName: 'nach name(n|), alphabetisch',
  byDate: 'nach datum, chronologisch',
  bySize: 'nach (größe|dateigröße), der größe nach',
  byType: 'nach (typ|dateityp)',
  nearby: 'in der nähe, (handy|gerät|telefon) in der nähe, anderes (handy|gerät|telefon)',
  trashBin: 'papierkorb, müll, mülleimer',
  named: 'namens, mit dem (namen|wort|titel), stichwort',
  topic: `
    urlaub, hochzeit, geburtstag, weihnachten, weihnacht, silvester, ostern, reise, strom, wasser, gas, miete,
    steuer, bank, arzt, schule, arbeit, familie(n|), strand, hund(e|en|), katze(n|), hotel`,
  paperwork: `
    *vertrag(s|es|), vertrag, verträge, *bescheid, *bescheinigung, bescheinigung, zeugnis(se|), *zeugnis, *urkunde,
    kontoauszug, kontoauszüge, (gehalts|lohn|nebenkosten)abrechnung(en|), steuererklärung, versicherung,
    *versicherung, *nachweis, impfpass, bordkarte, kündigung, bewerbung, anschreiben, garantie, *anleitung, befund,
    attest, fahrzeugschein`,
  find: 'such(e|en|), such(e|) nach, find(e|en|est|), wo, wo (ist|sind), raussuchen, heraussuchen',
  show: `
    zeig(e|en|st|), anzeigen, auflisten, liste, sehen, ansehen, anschauen, gib mir, hol(e|), (sag|sage|nenne) mir,
    (schick|schicke|sende) mir, informier(e|) mich`,
  open: 'öffne(n|), starte(n|), start, aufmachen',
  trash: `
    lösch(e|en|), entfern(e|en|), wirf, wegwerfen, wegschmeißen, schmeiß, weg mit, entsorge(n|), beseitige(n|),
    weg damit`,
  move: 'verschieb(e|en|), schieb(e|en|), beweg(e|en|), verlager(e|n), übertrag(e|en|), leg(e|en|)',
  copy: 'kopier(e|en|), sicher(e|n), (mach|mache|erstell|erstelle) eine (kopie|sicherung) (von|)',
  zip: `
    zip(pe|pen|p), archivier(e|en|), (ein|ver)packen, pack(e|en|), verpacke,
    (erstelle|erstell|mach|mache) (ein|eine) zip`,
  extract: 'entpack(e|en|), auspacken, extrahier(e|en|), entzip(pe|pen)',
  convert: 'konvertier(e|en|), umwandeln, wandle, wandel',
  compress: 'komprimier(e|en|), verkleiner(e|n|)',
  share: `
    teil(e|en|), send(e|en|), schick(e|en|), verschick(e|en|), versend(e|en), weiterleiten, schickst, sendest, leite`,
  play: 'spiel(e|en|st|t|), abspielen, vorspielen, hör(e|en|), anhören, wiedergeben',
  summarise: 'zusammenfassen, zusammenfassung, fass(e|), kurzfassung, worum geht',
  put: 'sicher(e|n), leg(e|en|), (mach|mache|erstell|erstelle) eine (kopie|sicherung) (von|)',
  clean: `
    freigeben, freimachen, frei machen, aufräumen, räum(e|), bereinig(e|en), (platz|speicherplatz) schaffen,
    schaff(e|), (mach|mache|gib) (etwas|mehr|mir|) (platz|speicher|speicherplatz),
    brauche (mehr|) (platz|speicher|speicherplatz), säuber(e|n), (mach|mache) mal platz`,
};
