import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { createZip } from './add-archives';
import * as contents from './document-contents';
import { drawPdf } from './draw-pdf';
import type { SampleDocument } from './sample-document';
import { WHATSAPP_DIRECTORY, type SampleWriter } from './sample-writer';

const LOCKED_PDF_PASSWORD = 'ASHA1992';

type PdfEntry = [path: string, modifiedAt: Date, document: SampleDocument];

function describeMonthlyBill(directory: string, issuedAt: Date, unitCount: number): PdfEntry {
  const path = `${directory}/Electricity bill ${format(subMonths(issuedAt, 1), 'MMM')}.pdf`;
  return [path, issuedAt, contents.describeElectricityBill(issuedAt, unitCount)];
}

function describeStatementFile(path: string, date: Date, issuer: string, title: string, amount: string): PdfEntry {
  return [path, date, contents.describeStatement(issuer, title, date, amount)];
}

/** Exactly seven, for "pdfs from last week in Downloads". */
function listRecentDownloads(writer: SampleWriter): PdfEntry[] {
  const directory = 'internal/Download';
  const ticketDate = writer.getDate(0, 0.9);
  return [
    [`${directory}/Train ticket Pune–Goa.pdf`, ticketDate, contents.describeTicket(ticketDate, 'Train', 'Pune', 'Goa')],
    describeMonthlyBill(directory, writer.getDate(0, 0.3), 234),
    [`${directory}/Home/Rent agreement ${writer.now.getFullYear()}.pdf`, writer.getDate(2), contents.RENT_AGREEMENT],
    [`${directory}/बैंक स्टेटमेंट.pdf`, writer.getDate(2, 0.2), contents.HINDI_BANK_STATEMENT],
    [`${directory}/School/Science notes, chapter 9.pdf`, writer.getDate(3), contents.SCIENCE_NOTES],
    describeStatementFile(
      `${directory}/Insurance renewal.pdf`,
      writer.getDate(4),
      'Banyan Health',
      'Policy renewal',
      'Rs 14,200',
    ),
    describeStatementFile(
      `${directory}/Lab report.pdf`,
      writer.getDate(5),
      'Lotus Diagnostics',
      'Blood test',
      'Rs 850',
    ),
  ];
}

function listOlderPdfs(writer: SampleWriter): PdfEntry[] {
  const getDate = (dayCount: number): Date => writer.getDate(dayCount);
  const getChatPath = (dayCount: number, sequence: number): string =>
    `${WHATSAPP_DIRECTORY}/Media/WhatsApp Documents/DOC-${format(getDate(dayCount), 'yyyyMMdd')}-WA000${sequence}.pdf`;
  const monthlyFiles = [1, 2, 3, 4, 5].flatMap((monthCount): PdfEntry[] => {
    const date = subMonths(getDate(1), monthCount);
    const payslipPath = `internal/Documents/Work/Payslip ${format(date, 'yyyy-MM')}.pdf`;
    return [
      describeMonthlyBill('internal/Documents/Bills', subMonths(writer.getDate(0), monthCount), 180 + monthCount * 13),
      describeStatementFile(payslipPath, date, 'Setu Engineering', 'Payslip', 'Rs 86,000'),
    ];
  });
  return [
    ...monthlyFiles,
    [
      'internal/Download/Flight ticket Delhi.pdf',
      getDate(24),
      contents.describeTicket(getDate(24), 'Flight', 'Pune', 'Delhi'),
    ],
    ['internal/Download/Stromrechnung.pdf', getDate(40), contents.GERMAN_BILL],
    ['internal/Download/Facture électricité.pdf', getDate(65), contents.FRENCH_BILL],
    describeStatementFile(
      'internal/Download/Invoice 100% cotton kurta.pdf',
      getDate(18),
      'Charkha Store',
      'Tax invoice',
      'Rs 1,499',
    ),
    describeStatementFile(
      'internal/Download/Telegram/Course fees.pdf',
      getDate(33),
      'Lingua School',
      'German course',
      'Rs 9,500',
    ),
    ['internal/Documents/Résumé Asha Verma.pdf', getDate(52), contents.RESUME],
    ['internal/Documents/IDs/Passport.pdf', getDate(310), contents.describeIdentityDocument('Passport', 'X0000000')],
    [
      'internal/Documents/IDs/Driving licence.pdf',
      getDate(280),
      contents.describeIdentityDocument('Driving licence', 'DL-00-0000'),
    ],
    ['internal/Documents/IDs/Aadhaar card.pdf', getDate(420), contents.HINDI_ID_CARD],
    [getChatPath(6, 3), getDate(6), contents.describeTicket(getDate(6), 'Flight', 'Goa', 'Pune')],
    describeStatementFile(getChatPath(15, 1), getDate(15), 'Gulmohar Court Society', 'Water bill', 'Rs 640'),
    describeStatementFile(getChatPath(48, 7), getDate(48), 'Riverside School', 'Fee receipt', 'Rs 22,000'),
    describeStatementFile('sd/Documents/Tax return.pdf', getDate(190), 'Sampleland Revenue', 'Tax return', 'Rs 61,300'),
    describeStatementFile(
      'sd/Documents/Fridge warranty.pdf',
      getDate(500),
      'Himal Appliances',
      'Warranty',
      'Rs 27,990',
    ),
  ];
}

function createDocx(paragraphs: string[], modifiedAt: Date): Promise<Uint8Array> {
  const schemas = 'http://schemas.openxmlformats.org';
  const body = paragraphs.map((text) => `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`).join('');
  const entries = {
    '[Content_Types].xml': `<Types xmlns="${schemas}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    '_rels/.rels': `<Relationships xmlns="${schemas}/package/2006/relationships"><Relationship Id="rId1" Type="${schemas}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>`,
    'word/document.xml': `<w:document xmlns:w="${schemas}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
  };
  return createZip(entries, modifiedAt);
}

async function addTextDocuments(writer: SampleWriter): Promise<void> {
  const docxFiles: [string, number, string[]][] = [
    ['Work/Cover letter.docx', 50, ['Dear Ms Rao,', 'I am applying for the post of senior bridge engineer.']],
    ['Work/Lebenslauf.docx', 120, ['Lebenslauf', 'Asha Verma, Bauingenieurin', 'Sechs Jahre Berufserfahrung']],
    ['Society meeting minutes.docx', 9, ['The lift will be repaired in March.', 'Maintenance rises to Rs 2,500.']],
  ];
  for (const [name, dayCount, paragraphs] of docxFiles) {
    const modifiedAt = writer.getDate(dayCount);
    writer.writeFile(`internal/Documents/${name}`, await createDocx(paragraphs, modifiedAt), modifiedAt);
  }

  const packingList =
    'Goa packing list\n\nClothes\n- Swimsuit and two towels\n- Cotton shirts\n- Sandals\n\nPapers\n- Train ticket\n' +
    '- Driving licence, for the scooter\n- Hotel booking\n\nBefore leaving\n- Pay the electricity bill\n' +
    '- Give the keys to Meera\n- Water the tulsi\n';
  const textFiles: [string, number, string | Uint8Array][] = [
    ['Goa packing list.txt', 1, packingList],
    ['Notes/दाल की रेसिपी.txt', 75, 'दाल तड़का\n\n1 कप अरहर दाल\n2 टमाटर\nजीरा, हल्दी और नमक\n\nतीन सीटी आने तक पकाएँ।\n'],
    ['Notes/Einkaufsliste für München.txt', 130, Buffer.from('\ufeffÄpfel\r\nKäse\r\nBrötchen\r\n', 'utf16le')],
    ['Notes/Idées de voyage.txt', 160, Buffer.from('Été : Annecy\r\nNoël : Strasbourg\r\n', 'latin1')],
    ['Household budget.csv', 12, '\ufeffItem,Amount\r\nRent,18000\r\nGroceries,9500\r\nElectricity,2340\r\n'],
    ...[1, 2, 10].map((chapter): [string, number, string] => [
      `Novel/Chapter ${chapter}.txt`,
      100 - chapter,
      `Chapter ${chapter}\n\nOn day ${chapter} of the monsoon, the cupboard was still locked.\n`,
    ]),
  ];
  for (const [name, dayCount, content] of textFiles) {
    writer.writeFile(`internal/Documents/${name}`, content, writer.getDate(dayCount));
  }
}

export async function addDocuments(writer: SampleWriter): Promise<void> {
  for (const [path, modifiedAt, document] of [...listRecentDownloads(writer), ...listOlderPdfs(writer)]) {
    const content = await drawPdf(document, modifiedAt);
    writer.writeFile(path, content, modifiedAt);
    if (document === contents.RESUME)
      writer.writeFile('internal/Download/Asha CV final.pdf', content, writer.getDate(45));
  }
  const lockedAt = writer.getDate(21);
  const statement = contents.describeStatement('Peepal Bank', 'Card statement', lockedAt, 'Rs 12,480');
  const lockedPdf = await drawPdf(statement, lockedAt, LOCKED_PDF_PASSWORD);
  writer.writeFile('internal/Download/Credit card statement.pdf', lockedPdf, lockedAt);
  await addTextDocuments(writer);
}
