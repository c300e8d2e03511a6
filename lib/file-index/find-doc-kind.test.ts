import { findDocKind } from './find-doc-kind';
import { foldName, getNamePattern } from './name-keys';

const classifyName = (name: string) => findDocKind(getNamePattern(foldName(name)));

test.each([
  ['Electricity bill Dec.pdf', 'bill'],
  ['Stromrechnung_2026.pdf', 'bill'],
  ['ElectricityBill.pdf', 'bill'],
  ['Facture électricité.pdf', 'bill'],
  ['बिजली का बिल.jpg', 'bill'],
  ['AadhaarCard.jpg', 'id_card'],
  ['PAN_card2.jpg', 'id_card'],
  ['Carte d’identité.pdf', 'id_card'],
  ['ID front.jpg', 'id_card'],
  ['Reisepass.pdf', 'passport'],
  ['Passport fee receipt.pdf', 'passport'],
  ['Führerschein.pdf', 'licence'],
  ['Asha Résumé 2027.docx', 'resume'],
  ['CV-final.pdf', 'resume'],
])('%s is of kind %s', (name, expectedKind) => {
  expect(classifyName(name)).toBe(expectedKind);
});

test.each([
  'Boarding pass.pdf',
  'Order ID 2231.pdf',
  'Billion dollar ideas.pdf',
  'बिल्ली.jpg',
  'Berechnung.xlsx',
  'Manufacturer guide.pdf',
  'Permission slip.pdf',
  'Japan.jpg',
  'IMG_20260101_101500.jpg',
])('%s is of no kind', (name) => {
  expect(classifyName(name)).toBeNull();
});
