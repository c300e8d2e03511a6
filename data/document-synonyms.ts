/**
 * Each entry lists, separated by spaces, the words that name one subject of a document in the request languages.
 * In a request for a kind of document, any of them finds the others: "bijli ka bill" finds "Stromrechnung.pdf".
 */
export const DOCUMENT_SYNONYMS: readonly string[] = [
  'electricity electric power light लाइट bijli bijlee bijali बिजली विद्युत वीज strom électricité elettricità electricidad ' +
    'eletricidade elektriciteit stroom prąd বিদ্যুৎ மின்சாரம் విద్యుత్ ವಿದ್ಯುತ್ വൈദ്യുതി વીજળી ਬਿਜਲੀ بجلی',
  'water paani pani पानी पाणी wasser eau acqua agua woda',
  'gas गैस gaz lpg',
  'phone mobile telephone postpaid फ़ोन मोबाइल telefon handy mobilfunk téléphone telefono',
  'internet broadband wifi इंटरनेट',
  'rent kiraya kiraye किराया किराए miete loyer affitto alquiler huur czynsz',
  'hospital medical doctor aspatal अस्पताल krankenhaus arzt hôpital médecin',
  'insurance bima beema बीमा versicherung assurance',
  'hotel होटल',
  'school स्कूल schule école',
  'aadhaar aadhar adhaar adhar uidai आधार আধার ஆதார் ఆధార్ ಆಧಾರ್ ആധാർ આધાર ਆਧਾਰ آدھار',
  'pan पैन पॅन',
  'voter election वोटर मतदाता',
  'ration rashan राशन',
  'driving driver ड्राइविंग führerschein conduire',
];
