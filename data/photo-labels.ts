/** An ImageNet class index, or an inclusive range of them. */
export type ClassRange = number | [first: number, last: number];

export interface PhotoLabel {
  classRanges: ClassRange[];
  /** Space-separated search words in English, Hinglish, Hindi, German and French, with their inflections. */
  words: string;
}

export const PERSON_WORDS =
  'person people portrait selfie selfies log logon insaan aadmi लोग लोगों इंसान व्यक्ति सेल्फी ' +
  'personen menschen leute personne personnes gens';

// prettier-ignore
export const PHOTO_LABELS: PhotoLabel[] = [
  { classRanges: [[151, 268]], words: 'dog dogs puppy puppies kutta kutte kutton कुत्ता कुत्ते कुत्तों hund hunde hunden welpe chien chiens chiot' },
  { classRanges: [[281, 285]], words: 'cat cats kitten kittens billi billiyan billiyon बिल्ली बिल्लियां बिल्लियों katze katzen kater chat chats chaton' },
  { classRanges: [[7, 24], [80, 100], [127, 146]], words: 'bird birds chidiya pakshi चिड़िया पक्षी पक्षियों vogel vögeln oiseau oiseaux' },
  { classRanges: [[0, 1], [389, 397]], words: 'fish machli machhli मछली मछलियों fisch fische fischen poisson poissons' },
  { classRanges: [339], words: 'horse horses ghoda ghode घोड़ा घोड़े pferd pferde pferden cheval chevaux' },
  { classRanges: [[345, 346]], words: 'cow cows buffalo gaay gai bhains गाय भैंस kuh kühe kühen vache vaches' },
  { classRanges: [101, [385, 386]], words: 'elephant elephants hathi haathi हाथी elefant elefanten' },
  { classRanges: [[370, 382]], words: 'monkey monkeys bandar बंदर affe affen singe singes' },
  { classRanges: [[924, 957], [959, 965]], words: 'food meal meals dish khana khane khaana खाना खाने भोजन essen gericht nourriture repas plat plats' },
  { classRanges: [[984, 986]], words: 'flower flowers phool phoolon फूल फूलों blume blumen fleur fleurs' },
  { classRanges: [460, [976, 978]], words: 'beach beaches sea seaside samundar samudra समुद्र समंदर बीच strand meer plage plages mer' },
  { classRanges: [975], words: 'lake lakes river jheel nadi झील नदी see seen fluss lac lacs rivière' },
  { classRanges: [970, 972, 979, 980], words: 'mountain mountains hills pahad pahaad pahadon पहाड़ पहाड़ों berg berge bergen montagne montagnes' },
  { classRanges: [407, 436, 468, 511, 609, 627, 656, 661, 717, 734, 751, 817], words: 'car cars gadi gaadi कार गाड़ी auto autos voiture voitures' },
  { classRanges: [444, 671], words: 'bicycle bicycles bike cycle साइकिल fahrrad fahrräder vélo vélos' },
  { classRanges: [665, 670], words: 'motorbike motorcycle scooter scooty bike बाइक स्कूटर motorrad roller moto motos' },
  { classRanges: [466, 547, 565, 705, 820, 829], words: 'train trains railgadi ट्रेन रेलगाड़ी zug züge zügen' },
  { classRanges: [404, 895, 908], words: 'plane planes airplane aeroplane vimaan विमान flugzeug flugzeuge avion avions' },
  { classRanges: [472, 484, 554, 576, 625, 628, 724, 780, 814, 871, 914], words: 'boat boats ship naav jahaz नाव जहाज़ boot boote schiff bateau bateaux' },
  { classRanges: [483, 497, 663, 668, 698, 832], words: 'monument monuments temple palace fort mandir mahal मंदिर महल स्मारक tempel schloss kirche château église' },
  { classRanges: [982], words: 'wedding shaadi shadi शादी hochzeit mariage' },
];
