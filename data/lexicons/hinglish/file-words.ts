import type { Vocabulary } from '@/data/lexicons/lexicon';

export const FILE_WORDS: Vocabulary = {
  image: 'tasv(eer|ir)(e|en|ein|on|), tasw(eer|ir)(e|en|ein|), fotu, photu, photoz, photoes',
  video: 'filme(n|in|), picturein',
  audio: 'gaan(a|e|o|on|ey), gan(a|e|o), geet, sangeet',
  document: 'dastave(z|j), kagaz(at|aat|), kagaj(at|)',
  id_card: '(pehchan|pahchan|pehchaan) patra',
  bill: 'raseed, rasid',
  downloads: 'download (ki|kiya|kiye|kari|hui|hua|hue)',
  camera: 'camere, kaimra',
  whatsapp: 'whatsapp (karo|kar do|kardo|kar de|kar dena)',
  file: 'fail(e|en|ein), filein, filen, filon',
  everything: 'sab kuch, sabkuch',
  duplicate: 'ek jais(a|e|i), double',
  sort: 'kram, kram (me|mein|se), kram (me|mein|se) (lagao|laga do)',
  byName: '(naam|name) ke (hisaab|hisab|anusar|according), (naam|name) se sort',
  byDate: '(date|tarikh|tareekh) ke (hisaab|hisab|anusar|according), (date|tarikh|tareekh) se sort',
  bySize: 'size ke (hisaab|hisab|anusar|according), size se sort',
  byType: 'type ke (hisaab|hisab|anusar|according), type se sort',
  nearby: '(paas|pas) (wale|ke) (phone|mobile), dusre (phone|mobile), doosre (phone|mobile)',
  trashBin: 'kachr(a|e), kachre ke dabbe',
  named: 'naam (ki|ka|ke|wali|wala|wale|se), likha',
  topic: `
    shaadi, shadi, janamdin, janmdin, bijli, bijlee, paani, pani, kiraya, kiraye, chhutti, chutti, chuttiyon,
    kutt(a|e|on), billi, parivar`,
  paperwork: 'praman patra, parchi, bima',
  find: `
    dhoond(o|ho|h|iye|na|), dhund(o|ho|h|iye|na|hna|hiye|), (dhoond|dhoondh|dhund|dhundh|khoj) (do|ke|kar|ke do),
    khoj(o|iye|na|), kah(a|an|aan), kidhar, talash, (nahi|nahin|nhi) mil (raha|rahi|rahe|rha|rhi),
    mil (nahi|nahin|nhi) (raha|rahi|rahe)`,
  show: `
    dikh(a|ao|aao|au|ana|aana|aiye|aye|aaye|ayen|ado|ade|aye), dikha (do|de|dena|dijiye), dekh(na|ni|ne|o|te),
    nikal(o|iye|), nikal do, nikaal(o|), (mujhe|muje) bata(o|iye|ye), lao, dikhaa(o|iye|), dkhao, dikao, dekhao`,
  open: 'khol(o|iye|na|e|en|do|), khol (do|de), (chalu|chaalu|shuru)',
  trash: `
    hata(o|do|de|iye|ye|yen|en|na|), hata (do|de|den|dena|dijiye), mita(o|do|de|iye|ye|yen|na|),
    mita (do|de|den|dena|dijiye), uda(o|do|de), uda (do|de|dena), (delete|remove|trash) (do|maro|maar do|kar do),
    (fek|phek|phenk|fenk) (do|de), dilit, (hataa|mitaa|udaa)(o|do|), (hataa|mitaa|udaa) (do|de|dena), hta(o|do),
    hta (do|de)`,
  move: `
    (daal|dal)(o|do|iye), (daal|dal) (do|de|dena|dijiye), le (jao|jaao), khiska(o|do), (move|shift|transfer) kar do`,
  zip: 'zip (kar|karo|kardo|kijiye|kro|karke|kar do|banao|bana do|bana|banakar), zip bana (ke|kar)',
  extract: 'zip (kholo|khol do)',
  convert: 'format badl(o|e), format badal do',
  compress: 'size (kam|chhota|chota|ghatao), (chhota|chota|chhoti|choti) (karo|kar do|kardo)',
  share: `
    bhej(o|do|de|iye|na|e|en|ein|kar|ke|dena|ni|), bhej (do|de|dena|dijiye|kar|ke),
    whatsapp (karo|kar do|kardo|kar de|kar dena)`,
  play: `
    baja(o|ao|ye|yen|iye|na|do|en|), baja (do|de), chala(o|ao|ye|yen|iye|na|do|en|), chala (do|de),
    suna(o|ao|ye|iye|do|na), suna (do|de), sun(na|ni|ne|ana|), (baja|chala|suna)sak(te|ta|ti)`,
  summarise: 'saransh, saaransh, saar, nichod, kis (bare|baare) (me|mein)',
  put: '(daal|dal)(o|do|iye), (daal|dal) (do|de|dena|dijiye)',
  clean: `
    (khali|khaali|saaf|saf|free) (karo|kar|kardo|kar do|karna|karni|kijiye|kare|kro|karde), safai,
    jagah (banao|bana do|chahiye)`,
};
