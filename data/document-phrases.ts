/** Phrases that are printed on a kind of document, separated by '|'. */
export interface DocumentPhrases {
  /** Name the document or its issuer. */
  titles: string;
  /** Label its fields. */
  fields: string;
}

const PERSONAL_FIELDS =
  'date of birth|dob|year of birth|sex|gender|male|female|surname|given name|given names|nationality|signature|' +
  'जन्म तिथि|जन्मतिथि|जन्म वर्ष|पुरुष|महिला|लिंग|उपनाम|राष्ट्रीयता|हस्ताक्षर|' +
  'geburtsdatum|geburtstag|geburtsort|vornamen|staatsangehörigkeit|gültig bis|geschlecht|unterschrift|' +
  'date de naissance|lieu de naissance|prénoms|nationalité|sexe';

const ISSUE_FIELDS =
  'date of issue|issue date|date of expiry|valid till|valid until|validity|issuing authority|' +
  'जारी करने की तिथि|समाप्ति की तिथि|वैधता|ausstellungsdatum|behörde|' +
  "date de délivrance|délivré le|date d'expiration|autorité";

export const DOCUMENT_PHRASES = {
  id_card: {
    titles:
      'aadhaar|aadhar|unique identification authority|permanent account number|election commission|identity card|' +
      'voter id|id card|आधार कार्ड|मेरा आधार|आधार संख्या|पहचान पत्र|विशिष्ट पहचान|स्थायी लेखा संख्या|निर्वाचन आयोग|' +
      "personalausweis|identitätskarte|aufenthaltstitel|carte nationale d'identité|carte d'identité|titre de séjour|" +
      "documento nacional de identidad|carta d'identità|identiteitskaart|dowód osobisty|kartu tanda penduduk",
    fields: `${PERSONAL_FIELDS}|government of india|govt of india|income tax department|father's name|भारत सरकार|आधार|पिता का नाम|date d'expiration`,
  },
  passport: {
    titles: 'passport|पासपोर्ट|reisepass|passeport|pasaporte|passaporto|paspoort|paszport|paspor',
    fields: `${PERSONAL_FIELDS}|${ISSUE_FIELDS}|place of birth|place of issue|country code|republic of india|भारत गणराज्य|जन्म स्थान`,
  },
  licence: {
    titles:
      "driving licence|driving license|driver's license|driver license|learner's licence|ड्राइविंग लाइसेंस|" +
      'चालक अनुज्ञप्ति|führerschein|fahrerlaubnis|permis de conduire|permiso de conducción|patente di guida|' +
      'rijbewijs|prawo jazdy',
    fields:
      `${PERSONAL_FIELDS}|${ISSUE_FIELDS}|dl no|licence no|license no|lmv|mcwg|vehicle class|class of vehicle|blood group|` +
      'transport department|परिवहन विभाग|वाहन श्रेणी|रक्त समूह|klasse|klassen|catégorie|catégories',
  },
  bill: {
    titles:
      'bill|invoice|receipt|cash memo|amount payable|amount due|बिल|रसीद|बीजक|देय राशि|' +
      'rechnung|stromrechnung|jahresabrechnung|rechnungsbetrag|quittung|kassenbon|' +
      'facture|ticket de caisse|quittance|net à payer|factura|fattura|factuur|faktura',
    fields:
      'total|subtotal|amount|due date|consumer no|consumer number|account number|billing period|gstin|gst|tax|units|qty|' +
      'charges|meter reading|कुल|राशि|देय तिथि|अंतिम तिथि|उपभोक्ता|यूनिट|खपत|शुल्क|भुगतान|' +
      'rechnungsnummer|rechnungsdatum|kundennummer|gesamtbetrag|summe|betrag|mwst|umsatzsteuer|fällig|zahlbar|netto|iban|' +
      'montant|tva|ttc|échéance|numéro client|consommation|abonnement',
  },
  resume: {
    titles:
      'resume|curriculum vitae|cv|biodata|bio data|work experience|professional experience|बायोडाटा|जीवन वृत्त|' +
      'कार्य अनुभव|lebenslauf|berufserfahrung|expérience professionnelle|expériences professionnelles',
    fields:
      'education|skills|experience|objective|languages|projects|hobbies|references|certifications|' +
      'शिक्षा|शैक्षणिक योग्यता|कौशल|अनुभव|भाषाएं|रुचियां|ausbildung|studium|kenntnisse|sprachen|interessen|' +
      "formation|compétences|langues|centres d'intérêt",
  },
} satisfies Record<string, DocumentPhrases>;
