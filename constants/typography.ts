export type FontWeight = 500 | 600 | 800 | 900;

export const FONT_ASSETS = {
  'Archivo-500': require('@/assets/fonts/archivo-500.ttf'),
  'Archivo-600': require('@/assets/fonts/archivo-600.ttf'),
  'Archivo-800': require('@/assets/fonts/archivo-800.ttf'),
  'Archivo-900': require('@/assets/fonts/archivo-900.ttf'),
  'NotoSansDevanagari-500': require('@/assets/fonts/noto-sans-devanagari-500.ttf'),
  'NotoSansDevanagari-600': require('@/assets/fonts/noto-sans-devanagari-600.ttf'),
  'NotoSansDevanagari-800': require('@/assets/fonts/noto-sans-devanagari-800.ttf'),
};

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  isUppercase?: boolean;
  letterSpacing?: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 48, lineHeight: 52, weight: 900, isUppercase: true },
  headline: { fontSize: 32, lineHeight: 34, weight: 900, isUppercase: true },
  title: { fontSize: 24, lineHeight: 28, weight: 900, isUppercase: true },
  heading: { fontSize: 18, lineHeight: 22, weight: 900, isUppercase: true, letterSpacing: 0.8 },
  subheading: { fontSize: 15, lineHeight: 20, weight: 800, isUppercase: true, letterSpacing: 0.4 },
  button: { fontSize: 13, lineHeight: 18, weight: 800, isUppercase: true, letterSpacing: 1 },
  overline: { fontSize: 11, lineHeight: 16, weight: 800, isUppercase: true, letterSpacing: 0.8 },
  lead: { fontSize: 18, lineHeight: 24, weight: 500 },
  leadStrong: { fontSize: 18, lineHeight: 24, weight: 800 },
  body: { fontSize: 15, lineHeight: 21, weight: 500 },
  label: { fontSize: 15, lineHeight: 21, weight: 600 },
  labelStrong: { fontSize: 15, lineHeight: 21, weight: 800 },
  caption: { fontSize: 13, lineHeight: 18, weight: 500 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 600 },
  tiny: { fontSize: 11, lineHeight: 15, weight: 600 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const DEVANAGARI = /[\u0900-\u097f]/;
const MIN_DEVANAGARI_FONT_SIZE = 12;
// Vowel signs extend above and below the Latin line box.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.45;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  textTransform: 'uppercase' | 'none';
}

/** Returns the style of `variant` in the typeface that covers `text`. Letter spacing would split Devanagari words. */
export function getFontStyle(variant: TextVariant, text = ''): FontStyle {
  const { fontSize, lineHeight, weight, isUppercase, letterSpacing = 0 }: TextVariantStyle = TEXT_VARIANTS[variant];
  const textTransform = isUppercase ? 'uppercase' : 'none';
  if (!DEVANAGARI.test(text)) {
    return { fontFamily: `Archivo-${weight}`, fontSize, lineHeight, letterSpacing, textTransform };
  }
  const legibleFontSize = Math.max(fontSize, MIN_DEVANAGARI_FONT_SIZE);
  return {
    fontFamily: `NotoSansDevanagari-${Math.min(weight, 800)}`,
    fontSize: legibleFontSize,
    lineHeight: Math.round(legibleFontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
    letterSpacing: 0,
    textTransform,
  };
}
