import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import type { SampleDocument } from './sample-document';

// Every person, company and number in this file is fictitious.

const OWNER_NAME = 'Asha Verma';

function formatDay(date: Date, dayOffset = 0): string {
  return format(addDays(date, dayOffset), 'd MMMM yyyy');
}

export function describeElectricityBill(issuedAt: Date, unitCount: number): SampleDocument {
  return {
    issuer: 'Sahyadri Power Distribution',
    title: 'Electricity bill',
    color: '#C2570C',
    rows: [
      ['Consumer', OWNER_NAME],
      ['Consumer number', '1700 4582 9013'],
      ['Billing month', format(subMonths(issuedAt, 1), 'MMMM yyyy')],
      ['Units consumed', `${unitCount} kWh`],
      ['Due date', formatDay(issuedAt, 14)],
      ['Amount due', `Rs ${(unitCount * 10).toLocaleString('en-IN')}`],
    ],
    sections: [
      ['How to pay', 'Pay by UPI or at any service centre. A late fee of Rs 50 applies after the due date.'],
      ['Tariff', 'The residential rate is Rs 10 per unit, taxes included. The meter is read once a month.'],
    ],
  };
}

export function describeTicket(issuedAt: Date, vehicle: 'Train' | 'Flight', from: string, to: string): SampleDocument {
  return {
    issuer: vehicle === 'Train' ? 'Konkan Coast Railway' : 'Monsoon Air',
    title: `${vehicle} ticket`,
    color: vehicle === 'Train' ? '#1D4ED8' : '#0E7490',
    rows: [
      ['Passenger', OWNER_NAME],
      ['From', from],
      ['To', to],
      ['Departure', `${formatDay(issuedAt, 9)}, 06:40`],
      ['Seat', '24 A, window'],
      ['PNR', `45${format(issuedAt, 'ddMMHHmm')}`],
    ],
    sections: [
      ['Before you travel', 'Arrive 45 minutes before departure and carry a photo identity document.'],
      ['Cancellation', 'The fare is refunded in full up to 48 hours before departure, and by half after that.'],
    ],
  };
}

export function describeStatement(issuer: string, title: string, issuedAt: Date, amount: string): SampleDocument {
  const rows: SampleDocument['rows'] = [
    ['Name', OWNER_NAME],
    ['Reference', format(issuedAt, 'yyMM-ddHH')],
    ['Date', formatDay(issuedAt)],
    ['Total', amount],
  ];
  const color = ['#047857', '#6D28D9', '#BE185D', '#0F4C81'][issuer.length % 4];
  return { issuer, title, color, rows };
}

export const RENT_AGREEMENT: SampleDocument = {
  issuer: 'Leave and licence, Pune',
  title: 'Rent agreement',
  color: '#334155',
  rows: [
    ['Landlord', 'Vikram Joshi'],
    ['Tenant', OWNER_NAME],
    ['Premises', 'Flat 12, Gulmohar Court, Pune'],
    ['Security deposit', 'Rs 54,000'],
    ['Monthly rent', 'Rs 18,000'],
  ],
  sections: [
    ['1. Term', 'This agreement runs for eleven months. The rent is payable by the fifth day of each month.'],
    ['2. Notice', 'Either party may end this agreement by giving two months of notice in writing.'],
    ['3. Repairs', 'The tenant pays for electricity and minor repairs. The landlord pays the property tax.'],
    ['4. Deposit', 'The deposit is returned within thirty days after the tenant hands over the keys.'],
  ],
};

export const SCIENCE_NOTES: SampleDocument = {
  issuer: 'Class 9 science, chapter 9',
  title: 'Gravitation',
  color: '#15803D',
  rows: [
    ['Student', 'Rohan Verma'],
    ['Acceleration on Earth', '9.8 metres per second squared'],
  ],
  sections: [
    ['The universal law', 'Any two objects attract each other. The force grows with mass and falls with distance.'],
    ['Free fall', 'Without air, a feather and a stone that are dropped together reach the ground together.'],
    ['Mass and weight', 'Mass is the same everywhere. Weight on the Moon is one sixth of the weight on Earth.'],
  ],
};

export const RESUME: SampleDocument = {
  issuer: 'Résumé',
  title: OWNER_NAME,
  color: '#4338CA',
  rows: [
    ['Profession', 'Civil engineer'],
    ['Languages', 'Hindi, English, German'],
    ['Email', 'asha@example.com'],
  ],
  sections: [
    ['Work experience', 'Six years of designing footbridges and water tanks. Leads a team of five engineers.'],
    ['Education and skills', 'Bachelor of Engineering. Structural analysis, surveying and cost estimation.'],
  ],
};

export function describeIdentityDocument(title: string, documentNumber: string): SampleDocument {
  return {
    issuer: 'Republic of Sampleland (specimen)',
    title,
    color: '#172554',
    rows: [
      ['Name', OWNER_NAME],
      ['Nationality', 'Samplelander'],
      ['Date of birth', '14 March 1992'],
      ['Date of expiry', '2 August 2034'],
      [`${title} number`, documentNumber],
    ],
  };
}

export const HINDI_BANK_STATEMENT: SampleDocument = {
  issuer: 'नमूना सहकारी बैंक',
  title: 'बैंक स्टेटमेंट',
  color: '#9F1239',
  rows: [
    ['नाम', 'आशा वर्मा'],
    ['खाता संख्या', '0000 4417 2290'],
    ['कुल जमा', 'Rs 86,000'],
    ['शेष राशि', 'Rs 1,24,560'],
  ],
};

export const HINDI_BILL: SampleDocument = {
  issuer: 'नमूना विद्युत वितरण निगम',
  title: 'बिजली का बिल',
  color: '#9A3412',
  rows: [
    ['उपभोक्ता का नाम', 'कमला वर्मा'],
    ['उपभोक्ता संख्या', '0000 5521 8834'],
    ['खपत', '142 यूनिट'],
    ['देय तिथि', '25 तारीख'],
    ['कुल देय राशि', '1,180 रुपये'],
  ],
};

export const HINDI_ID_CARD: SampleDocument = {
  issuer: 'नमूना, असली दस्तावेज़ नहीं',
  title: 'पहचान पत्र',
  color: '#166534',
  rows: [
    ['नाम', 'आशा वर्मा'],
    ['जन्म तिथि', '14/03/1992'],
    ['Identity card', 'SPECIMEN'],
    ['आधार संख्या', '0000 1111 2222'],
  ],
};

export const GERMAN_BILL: SampleDocument = {
  issuer: 'Stadtwerke Musterstadt',
  title: 'Stromrechnung',
  color: '#B91C1C',
  rows: [
    ['Kundin', OWNER_NAME],
    ['Rechnungsnummer', '2048-7731'],
    ['Verbrauch', '1.860 kWh'],
    ['Rechnungsbetrag', '612,40 €'],
  ],
  sections: [['Zahlung', 'Der Betrag ist in 14 Tagen fällig und wird von Ihrem Konto abgebucht.']],
};

export const FRENCH_BILL: SampleDocument = {
  issuer: 'Énergie Exemple',
  title: 'Facture d’électricité',
  color: '#1E40AF',
  rows: [
    ['Cliente', OWNER_NAME],
    ['Numéro de facture', '5590-1187'],
    ['Consommation', '410 kWh'],
    ['Montant à payer', '96,30 €'],
  ],
  sections: [['Paiement', 'Le montant sera prélevé sur votre compte dans quinze jours.']],
};

export const WIFI_DETAILS: SampleDocument = {
  issuer: 'Router settings',
  title: 'Wi-Fi connected',
  color: '#0369A1',
  rows: [
    ['Network', 'Gulmohar 12'],
    ['Password', 'mango-lassi-42'],
  ],
};
