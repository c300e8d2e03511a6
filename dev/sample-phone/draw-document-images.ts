import nodePath from 'node:path';

import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { getFontPath } from './fonts';
import type { SampleDocument } from './sample-document';

const ROW_HEIGHT = 84;
const HEADER_HEIGHT = 200;
const PADDING = 44;

function selectFont(context: SKRSContext2D, text: string, size: number, isBold: boolean): void {
  const fontPath = getFontPath(text, isBold);
  const family = nodePath.basename(fontPath, '.ttf');
  if (!GlobalFonts.has(family)) GlobalFonts.registerFromPath(fontPath, family);
  context.font = `${size}px "${family}"`;
}

/** Draws the header and rows of `document` on a white sheet whose corner is at the origin. */
function drawSheet(context: SKRSContext2D, document: SampleDocument, width: number, height: number): void {
  const drawText = (text: string, x: number, y: number, size: number, color: string, isBold = false): void => {
    selectFont(context, text, size, isBold);
    context.fillStyle = color;
    context.fillText(text, x, y);
  };
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, width, height);
  context.fillStyle = document.color;
  context.fillRect(0, 0, width, 28);
  drawText(document.issuer, PADDING, 96, 32, '#1A1D23');
  drawText(document.title, PADDING, 168, 54, document.color, true);
  document.rows.forEach(([label, value], rowIndex) => {
    const y = HEADER_HEIGHT + rowIndex * ROW_HEIGHT;
    context.fillStyle = '#E1E4E9';
    context.fillRect(PADDING, y, width - 2 * PADDING, 2);
    drawText(label, PADDING, y + 54, 32, '#30353F');
    drawText(value, width * 0.46, y + 54, 32, '#101216', rowIndex === document.rows.length - 1);
  });
}

function getSheetHeight(document: SampleDocument): number {
  return HEADER_HEIGHT + document.rows.length * ROW_HEIGHT + PADDING;
}

/** Returns a JPEG of `document` as paper on a table, slightly askew. */
export function drawPaperPhoto(document: SampleDocument): Buffer {
  const [sheetWidth, sheetHeight, border] = [940, getSheetHeight(document), 70];
  const canvas = createCanvas(sheetWidth + 2 * border, sheetHeight + 2 * border);
  const context = canvas.getContext('2d');
  context.fillStyle = '#D8BE9A';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(border + 4, border - 4);
  context.rotate(0.008);
  context.fillStyle = '#B89C76';
  context.fillRect(8, 10, sheetWidth, sheetHeight);
  drawSheet(context, document, sheetWidth, sheetHeight);
  return canvas.encodeSync('jpeg', 90);
}

/** Returns a PNG of an app that shows `document`. */
export function drawScreenshot(document: SampleDocument): Buffer {
  const canvas = createCanvas(780, 1560);
  const context = canvas.getContext('2d');
  context.fillStyle = document.color;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#FFFFFF';
  selectFont(context, '', 28, true);
  context.fillText('9:41', PADDING, 56);
  context.fillRect(690, 34, 46, 22);
  context.fillRect(270, 1524, 240, 8);
  context.strokeStyle = '#FFFFFF';
  context.lineWidth = 14;
  context.beginPath();
  context.arc(390, 290, 90, 0, 2 * Math.PI);
  context.moveTo(346, 292);
  context.lineTo(378, 324);
  context.lineTo(436, 260);
  context.stroke();
  context.translate(30, 470);
  drawSheet(context, document, 720, getSheetHeight(document));
  return canvas.encodeSync('png');
}
