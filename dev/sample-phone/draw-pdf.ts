import { buffer } from 'node:stream/consumers';

import { requireOutsideJest } from '@/dev/require-outside-jest';

import { getFontPath } from './fonts';
import type { SampleDocument } from './sample-document';

const PdfDocument: typeof import('pdfkit') = requireOutsideJest('pdfkit');

const PAGE_WIDTH = 420;
const PAGE_HEIGHT = 595;
const MARGIN = 32;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const ROW_HEIGHT = 32;

interface TextStyle {
  size: number;
  color?: string;
  isBold?: boolean;
  align?: 'left' | 'right';
}

function drawText(pdf: PDFKit.PDFDocument, text: string, y: number, style: TextStyle): void {
  pdf
    .font(getFontPath(text, style.isBold ?? false))
    .fontSize(style.size)
    .fillColor(style.color ?? '#1A1D23')
    .text(text, MARGIN, y, { width: CONTENT_WIDTH, align: style.align, lineGap: 4 });
}

function drawSection(pdf: PDFKit.PDFDocument, [heading, paragraph]: [string, string], y: number, color: string): void {
  drawText(pdf, heading, y, { size: 15, isBold: true, color });
  drawText(pdf, paragraph, y + 28, { size: 11.5 });
}

function drawFirstPage(pdf: PDFKit.PDFDocument, { issuer, title, color, rows, sections }: SampleDocument): void {
  pdf.rect(0, 0, PAGE_WIDTH, 118).fill(color);
  drawText(pdf, issuer, 32, { size: 12, color: '#FFFFFF' });
  drawText(pdf, title, 56, { size: 28, color: '#FFFFFF', isBold: true });
  rows.forEach(([label, value], rowIndex) => {
    const y = 140 + rowIndex * ROW_HEIGHT;
    const isLast = rowIndex === rows.length - 1;
    drawText(pdf, label, y + 9, { size: 12, color: '#555C68' });
    drawText(pdf, value, y + 9, { size: 12, isBold: true, align: 'right', color: isLast ? color : undefined });
    pdf.rect(MARGIN, y + ROW_HEIGHT, CONTENT_WIDTH, isLast ? 2 : 0.7).fill(isLast ? color : '#D5D9E0');
  });
  if (sections) drawSection(pdf, sections[0], 170 + rows.length * ROW_HEIGHT, color);
}

/** Returns an A5 PDF with real text, encrypted if `password` is given. */
export function drawPdf(document: SampleDocument, createdAt: Date, password?: string): Promise<Buffer> {
  const pdf = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: MARGIN,
    pdfVersion: '1.7',
    userPassword: password,
    info: { Title: document.title, CreationDate: createdAt },
  });
  drawFirstPage(pdf, document);
  for (const section of document.sections?.slice(1) ?? []) {
    pdf.addPage().rect(0, 0, PAGE_WIDTH, 14).fill(document.color);
    drawSection(pdf, section, 56, document.color);
  }
  pdf.end();
  return buffer(pdf);
}
