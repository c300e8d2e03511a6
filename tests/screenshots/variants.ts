import type { Page } from '@playwright/test';

import type { UiLanguage } from '@/constants/languages';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  theme: 'light' | 'dark';
  language: UiLanguage;
  fontScale: number;
}

const WIDE = { width: 390, height: 844 };
const NARROW = { width: 360, height: 720 };

/** The last variant is the one in which tests drive the app. */
export const VARIANTS: Variant[] = [
  { name: 'fr-large', viewport: NARROW, theme: 'light', language: 'fr', fontScale: 1.3 },
  { name: 'de-360', viewport: NARROW, theme: 'light', language: 'de', fontScale: 1 },
  { name: 'hi-360', viewport: NARROW, theme: 'dark', language: 'hi', fontScale: 1 },
  { name: 'dark', viewport: WIDE, theme: 'dark', language: 'en', fontScale: 1 },
  { name: 'light', viewport: WIDE, theme: 'light', language: 'en', fontScale: 1 },
];

const KEYBOARD_HEIGHT = 340;

/** A browser shows no keyboard, so the window ends where one would begin. */
export function subtractKeyboard({ width, height }: Variant['viewport']): Variant['viewport'] {
  return { width, height: height - KEYBOARD_HEIGHT };
}

export function rotateViewport({ width, height }: Variant['viewport']): Variant['viewport'] {
  return { width: height, height: width };
}

/**
 * A browser has no font scale, so texts are zoomed. The exceptions repeat what Android does for icons and for the
 * texts that set `maxFontSizeMultiplier` or `allowFontScaling`.
 */
function createFontScaleRules(fontScale: number): string {
  return `
    [dir=auto] { zoom: ${fontScale} }
    [data-testid=header-title] { zoom: ${Math.min(fontScale, 1.1)} }
    [role=toolbar] [dir=auto] { zoom: ${Math.min(fontScale, 1.15)} }
    [dir=auto][aria-hidden], [role=tablist] [dir=auto], [role=img] [dir=auto] { zoom: 1 }`;
}

export async function applyVariant(page: Page, { viewport, theme, language, fontScale }: Variant): Promise<void> {
  await page.setViewportSize(viewport);
  await page.evaluate(
    ({ settings, rules }) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(rules);
      document.adoptedStyleSheets = [styleSheet];
      globalThis.almari.runtime.settings.store.setState(settings);
    },
    { settings: { theme, uiLanguage: language }, rules: createFontScaleRules(fontScale) },
  );
}
