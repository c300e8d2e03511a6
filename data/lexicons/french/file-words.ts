import type { Vocabulary } from '@/data/lexicons/lexicon';

export const FILE_WORDS: Vocabulary = {
  image: `
    photo(s|), image(s|), cliché(s|), photographie(s|), capture(s|), (capture|captures|copie|copies) (d'|d|)écran`,
  video: 'vidéo(s|), film(s|)',
  audio: `
    musique(s|), chanson(s|), morceau(x|), (message|messages|mémo|mémos) (vocal|vocaux|audio), note(s|) vocale(s|),
    vocaux, enregistrement(s|), audio(s|)`,
  document: 'document(s|), papiers, tableur(s|), fichier(s|) texte',
  pdf: 'pdf(s|)',
  archive: 'archive(s|), fichier(s|) (zip|compressé|compressés)',
  app: "fichier(s|) d'installation",
  subtype: `
    (message|messages|mémo|mémos) (vocal|vocaux|audio), note(s|) vocale(s|), vocaux, enregistrement(s|), film(s|)`,
  id_card: "(carte|cartes|pièce|pièces|papiers) (d'|d|)identité, carte nationale d'identité, cni",
  passport: 'passeport(s|)',
  licence: 'permis, permis de conduire',
  bill: 'facture(s|), quittance(s|), ticket(s|) de caisse',
  resume: 'cv, curriculum',
  downloads: 'téléchargement(s|), téléchargé(e|s|es|)',
  camera: 'appareil photo, caméra, pellicule',
  screenshots: "capture(s|), (capture|captures|copie|copies) (d'|d|)écran",
  documents: 'documents',
  sd_card: 'carte (sd|mémoire|microsd|micro sd), stockage externe',
  usb: '(clé|clef|disque) usb, clé',
  internal: '(stockage|mémoire) interne, mémoire du téléphone',
  file: 'fichier(s|), médias',
  singular: "photo, image, capture, capture d'écran, vidéo, film, chanson, document, fichier, facture",
  directory: 'dossier(s|), répertoire',
  everything: 'tout',
  duplicate: 'doublon(s|), en double, dupliqué(s|es), identiques',
  sort: "tri(e|er|ez|és|ées|), class(e|er|ez|és|ées), décroissant(e|), d'abord, en premier",
  byName: 'par nom, par ordre alphabétique',
  byDate: 'par date, par ordre chronologique',
  bySize: 'par (taille|poids)',
  byType: 'par type',
  nearby: 'à proximité, (téléphone|appareil) (à proximité|proche|voisin), autre (téléphone|appareil)',
  trashBin: 'corbeille, poubelle',
  named: "nommé(e|s|es|), intitulé(e|s|es|), contenant, contient, contiennent, avec le mot, qui s'appelle",
  topic: `
    vacances, mariage, anniversaire, noël, voyage, électricité, eau, gaz, loyer, impôt(s|), salaire, banque, école,
    travail, famille, plage, chien(s|), hôtel, edf`,
  paperwork: `
    contrat(s|), bail, attestation(s|), certificat(s|), (fiche|fiches|bulletin|bulletins) de (paie|paye|salaire),
    relevé(s|), avis d'imposition, ordonnance(s|), assurance, diplôme, devis, justificatif(s|), rib,
    carte (grise|vitale|d'embarquement), lettre de motivation, garantie, rapport(s|)`,
  find: `
    cherch(e|er|ez), recherch(e|er|ez), trouv(e|er|ez), retrouv(e|er|ez),
    où (est|sont|se trouve|se trouvent|ai je mis), (ne|) (trouve|retrouve) (pas|plus), où (est|sont) passé(e|s|es|),
    (t|tu) (n|) (aurais|as) pas`,
  show: `
    montr(e|er|ez), affich(e|er|ez), voir, list(e|er|ez), (donne|donnez|dis|dites|envoie|sors) moi, fais voir,
    vérifie(r|z|)`,
  open: 'ouvr(e|ir|ez), lanc(e|er|ez), démarr(e|er|ez)',
  trash: `
    supprim(e|er|ez|es), suprim(e|er), effac(e|er|ez), jette, jeter, jetez, vire, virer, enlèv(e|er|ez),
    retir(e|er|ez), débarrasse moi, élimin(e|er|ez)`,
  move: 'déplac(e|er|ez), transfèr(e|er|ez), bouge(r|), range(r|z|), met(s|tre|tez|)',
  copy: 'copi(e|er|ez), sauvegard(e|er|ez), (fais|faire|faites) une (copie|sauvegarde)',
  zip: `
    zipp(e|er|ez), archiv(e|er|ez),
    (fais|faire|faites|crée|créer|créez) (un zip|une archive|une archive zip|un fichier zip), regroup(e|er|ez),
    rassembl(e|er|ez)`,
  extract: 'extrai(s|re|t), extrayez, décompress(e|er|ez), dézipp(e|er|ez), dézip(e|)',
  convert: 'converti(s|r|ssez|)',
  compress: 'compress(e|er|ez), comprim(e|er|ez), rédui(s|re|sez), rédui(s|re|sez) la taille, allège(r|)',
  share: 'partag(e|er|ez), envoi(e|es|), envoy(er|ez|é), transmet(s|tre|tez)',
  play: `
    jou(e|er|ez|es), écout(e|er|ez|ons), entendre, fais moi écouter,
    (mets|met|mettez|mettre|passe|passez|lance) (moi|) (du|un peu de)`,
  summarise: 'résum(e|er|ez), synthèse, synthétise(r|), de quoi parle',
  clean: `
    libèr(e|er|ez), nettoi(e|), nettoy(er|ez|age), (fais|faire|faites) (de la place|le ménage|du ménage), gagner,
    besoin (de place|d'espace)`,
};
