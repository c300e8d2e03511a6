import type { Vocabulary } from '@/data/lexicons/lexicon';

export const PHONE_WORDS: Vocabulary = {
  device: 'handy(s|), telefon, gerät, smartphone, galerie',
  battery: `
    akku(s|), batterie, akku(stand|laufzeit|zustand|ladung|verbrauch|temperatur), batterie(stand|status|zustand),
    ladestand`,
  memory: 'arbeitsspeicher(s|)',
  storage: `
    speicher(s|), speicherplatz, platz, speicher(belegung|nutzung|verbrauch|status), (platz|speicherplatz) schaffen,
    (mach|mache|gib) (etwas|mehr|mir|) (platz|speicher|speicherplatz),
    brauche (mehr|) (platz|speicher|speicherplatz), (telefon|geräte|handy)speicher, (mach|mache) mal platz`,
  junk: 'datenmüll',
  installedApp: 'anwendung(en|), programme',
  unused: 'ungenutzt(e|en|), unbenutzt(e|en|), selten, kaum',
  screen_time: 'bildschirmzeit, nutzungsdauer, nutzungszeit, wie lange (war|bin) ich',
  data_usage: 'datenverbrauch, datenvolumen, datennutzung, daten',
  usage: '(nutze|benutze|verwende) ich am (meisten|häufigsten), meistgenutzte(n|)',
  fillLevel: 'voll, frei, übrig, belegt',
  call: `
    ruf(e|en|t|), anrufen, anruf, anzurufen, wähl(e|en|), telefonier(e|en), sprachanruf, telefonat, videoanruf,
    telefonanruf, anrufst`,
  message: 'nachricht, textnachricht, mitteilung, benachrichtig(e|en)',
  sms: 'texte, simse',
  write: 'schreib(e|en|), antworte, schreibst',
  tell: 'sag(e|en|), frag(e|en|), wissen, mitteilen, bescheid, informier(e|en)',
  relative: `
    mama, mutti, mutter, papa, vati, vater, oma, opa, bruder, schwester, frau, mann, sohn, tochter, tante, onkel,
    chef`,
  alarm: 'wecker(s|), *wecker, weckruf, weckzeit, *alarm, alarme',
  wake: 'weck(e|en|st|), aufwecken, aufstehen, aufwachen, geweckt',
  timer: '*timer, eieruhr, kurzzeitwecker, zeitmesser, stoppuhr',
  reminder: 'erinnerung, *erinnerung, erinnerungen',
  remind: 'erinner(e|n|st|t|), erinnre, (lass|lasse) mich nicht vergessen, nicht vergessen, erinnert werden',
  create: `
    stell(e|en|st|t|), einstellen, erstell(e|en|), setz(e|en|), mach(e|en|), richte, einrichten, aktivier(e|en),
    programmier(e|en), plan(e|en), anlegen, festlegen, leg(e|), beginn(e|en), tätige(n|), gib mir, starte(n|),
    verfass(e|en), einzurichten, einzustellen, zu stellen`,
  add: 'füg(e|), hinzufügen, hinzu, addiere',
  music: 'musik, *musik, lied(er|ern|), titel, stück, wiedergabeliste, alben',
  genre: 'schlager, klassik, hardrock',
  directions: `
    wegbeschreibung, navigier(e|en|), navi, wie (komme|komm|gelange|fahre) ich,
    (bring|bringe|führ|führe|fahr|fahre|lotse) mich, (den|der|kürzeste|kürzesten|schnellste|schnellsten) weg,
    weg (nach|zum|zur|zu), anfahrt, strecke, richtung(en|)`,
  roadConditions: 'verkehr, stau',
  start: 'mach(e|), leg(e|), stell(e|), starte(n|), anmachen, auflegen, schalte',
};
