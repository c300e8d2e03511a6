import type { Vocabulary } from '@/data/lexicons/lexicon';

export const PHONE_WORDS: Vocabulary = {
  device: 'téléphone, portable, appareil, (mon|le|ce) (téléphone|portable), galerie',
  battery: 'batterie, autonomie',
  memory: 'mémoire, mémoire vive',
  storage: "stockage, espace, place, (fais|faire|faites) de la place, besoin (de place|d'espace)",
  junk: 'fichiers (inutiles|temporaires)',
  installedApp: 'appli(s|), application(s|)',
  unused: 'inutilisé(e|s|es|), rarement, utilise plus',
  screen_time: "temps (d'|d|)écran, temps d'utilisation, temps passé, combien de temps (j'ai|ai je) passé",
  data_usage: 'données, données mobiles, conso, forfait',
  usage: 'utilise le plus, plus utilisées',
  fillLevel: 'plein(e|), libre, reste, restant(e|), saturé(e|), disponible',
  call: `
    appel(le|er|ez|les|), téléphon(e|er|ez) (à|au), compos(e|er|ez), (passe|passer|passez) un (appel|coup de fil),
    coup de fil, joindre, appel (vocal|vidéo|téléphonique), contact(e|er|ez), appel audio,
    compose(z|r|) le numéro de`,
  message: 'message, message texte',
  sms: 'texto, sms',
  write: 'écri(s|re|vez|t), répond(s|re)',
  tell: `
    dis, dire, dites, demand(e|er|ez), prévien(s|), prévenir, prévenez, inform(e|er|ez), (fais|faire|faites) savoir,
    averti(s|r|ssez)`,
  relative: 'maman, papa, mère, père, frère, sœur, mamie, papi, papy, femme, mari, fils, fille, tante, oncle, patron',
  alarm: 'alarme, réveil, réveil matin, sonnerie, alerte, alarmes, réveils',
  wake: 'réveill(e|er|ez|es), me lever, sois réveillé',
  timer: 'minuteur, minuterie, compte à rebours, chrono, chronomètre, minuteurs, minuteries',
  reminder: 'rappel, pense bête, mémo, rappels',
  remind: `
    rappel(le|ez|les|er) (moi|nous), (me|nous) rappel(er|les|le|iez|ez), (fais|faites) moi penser, me faire penser,
    rappeler, n'oublie pas, ne pas oublier, souvenir, n'oubliez pas, le rappelle(s|), être rappelé(e|)`,
  create: `
    règl(e|er|ez|es), réglé(e|), programm(e|er|ez), cré(e|er|ez), défini(s|r|ssez|), met(s|tre|tez|), fai(s|re|tes),
    activ(e|er|ez), configur(e|er|ez), paramètr(e|er|ez), fix(e|er|ez), planifi(e|er|ez), prévois, démarr(e|er|ez),
    lanc(e|er|ez), commenc(e|er|ez), établi(s|r), enclenche, déclenche, prépare, rédige(r|), mets en place,
    (donne|donnez) moi, mettes`,
  add: 'ajout(e|er|ez)',
  music: 'musique(s|), chanson(s|), morceau(x|), titre(s|), chant, liste de lecture, tubes',
  genre: 'classique, variété',
  directions: `
    itinéraire, trajet, chemin, navigu(e|er|ez), comment (aller|me rendre|se rendre|arriver|rejoindre),
    comment (puis je|je peux|est ce que je peux) (aller|me rendre),
    (emmène|emmenez|amène|conduis|guide|guidez|ramène) moi, indications`,
  roadConditions: 'circulation, trafic, bouchon(s|), embouteillage(s|)',
  start: `
    met(s|tre|tez|), lanc(e|er|ez), démarr(e|er|ez), li(s|re|sez|ses), diffuse(r|), balance, mettes, pass(e|ez)`,
};
