import nodePath from 'node:path';

const FONTS_DIRECTORY = nodePath.join(__dirname, '../../assets/fonts');

/** Returns the bundled font that has the script of `text`. */
export function getFontPath(text: string, isBold: boolean): string {
  const family = /[\u0900-\u097f]/.test(text) ? 'noto-sans-devanagari' : 'archivo';
  return nodePath.join(FONTS_DIRECTORY, `${family}-${isBold ? 800 : 500}.ttf`);
}
