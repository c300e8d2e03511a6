import type { Vocabulary } from '@/data/lexicons/lexicon';

export const PHONE_WORDS: Vocabulary = {
  battery: 'betri, bettery',
  memory: '(ram|memory) (kitni|kitna) (free|khali)',
  storage: 'jagah, jagha, jaga, jagah (banao|bana do|chahiye)',
  junk: 'kachra',
  unused: 'bekar, bekaar, faltu, faaltu',
  screen_time: `
    (kitni der|kitna|kitne ghante|kitna time) (phone|mobile) (chalaya|use),
    (phone|mobile) (kitni der|kitna time|kitne ghante), (phone|mobile) kitna (chalaya|use)`,
  data_usage: 'net, (kitna|kitni) internet, internet (kitna|kitni)',
  usage: '(zyada|jyada) (use|chalaya|chalata|istemal)',
  fillLevel: 'bach(a|i|e), bhar(a|), khali, khaali, baki, baaki, kitna free, kitni free',
  device: 'phone, fone, fon',
  call: `
    (phone|fone|fon|call) (karo|kar|kardo|kar do|kare|karen|karna|kijiye|lagao|laga|laga do|lagaiye|milao|mila do|kro),
    baat (karao|karwao|kara do|karni|karna), (phone|fone|call) lga(o|)`,
  message: 'sandesh, mesej',
  write: 'likh(o|iye|e|en|), likh do',
  tell: `
    bol(o|iye|do|na|e|en|), bol (do|de|dena), bata(o|iye|do|ye|yen|en|na|), bata (do|de|dena), kah(o|iye|e|en|na),
    keh(na|do|), keh (do|dena), puch(o|iye|e|en|na|ho|hiye|he|hen), pooch(o|iye|ho|hiye|e|en|na), bta(o|do|),
    bta (do|de)`,
  relative: `
    maa, ma, mumma, mummy, papa, pitaji, bhaiya, bhaiyya, didi, behen, behan, bhabhi, chacha, chachi, mausi, dadi,
    dada, nani, nana, biwi, beta, beti, bhai, bro`,
  wake: 'jaga(o|na|ye|iye|dena|do), jaga (do|de|dena), utha(o|na|ye|iye|dena|do), utha (do|de|dena), uthna',
  remind: `
    (yaad|yad) (dila|dilaa|dilwa|kara|karwa|dil)(o|na|ye|yen|en|iye|do|dena|ein|yein|oge|yenge|ya|),
    (yaad|yad) (dila|kara) (do|de|dena|dijiye), (yaad|yad) rakh(na|o),
    remind (kar|kara|karwa|karva)(o|na|e|en|ye|yen|iye|do|ao|), (yaad|yad) dila(yiye|yie|iyega), dhyan dila(o|na|ye)`,
  create: `
    laga(o|ao|ye|yen|en|iye|do|na|dena|ein|ne|), laga (do|de|dena|dijiye), bana(o|ye|yen|en|iye|do|na|ne|),
    bana (do|de), rakh(o|e|en|na|iye), rakh do, (chalu|chaalu|shuru), set, lga(o|do|), lga (do|de)`,
  add: 'jod(o|e|en|iye), jod do',
  music: 'gaan(a|e|o|on|ey), gan(a|e|o), geet, sangeet',
  directions: `
    ra(a|)st(a|e), kaise (jau|jaun|jaye|jayen|jana|jaana|pahunchu|pahuchu|pahunche|pahuche|pohchu|jaaun), le chalo,
    (jaane|jane) (ka|ke liye) (sabse|) (acha|accha|chota|chhota|) (rasta|raasta)`,
  start: 'laga(o|ao|ye|iye|do), laga (do|de), (chalu|chaalu|shuru)',
};
