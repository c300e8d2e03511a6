import { classifyDocument } from './classify-document';

test.each([
  ['id_card', 'भारत सरकार\nआशा वर्मा\nजन्म तिथि: 14/03/1992\nमहिला\nमेरा आधार, मेरी पहचान'],
  ['id_card', 'BUNDESREPUBLIK DEUTSCHLAND PERSONALAUSWEIS\nVornamen Erika\nGeburtsort Berlin'],
  ['passport', 'REPUBLIQUE FRANCAISE\nPasseport\nPrenoms: Camille\nNationalite: Francaise'],
  ['licence', 'Driving Licence\nDL No: MH12 2011\nDOB: 01-02-1990\nValid till 2031'],
  ['bill', 'Tax invoice\nPassport photos x 8\nSubtotal 100\nGST 18\nTotal 118'],
  ['resume', 'Lebenslauf\nAusbildung\nSprachen: Deutsch\nFührerschein Klasse B'],
])('classifies a document as %s', (docKind, text) => {
  expect(classifyDocument(text)).toBe(docKind);
});

test.each(['', 'Did you pay the bill? Bring your passport tomorrow.', 'Bank statement\nTotal amount 86,000'])(
  'gives no kind to %j',
  (text) => {
    expect(classifyDocument(text)).toBeNull();
  },
);
