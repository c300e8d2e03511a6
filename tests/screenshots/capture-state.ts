import type { Page } from '@playwright/test';

const WIDE = { width: 390, height: 844 };
const NARROW = { width: 360, height: 720 };

const VARIANTS = {
  light: { colorScheme: 'light', viewport: WIDE, uiLanguage: 'en' },
  dark: { colorScheme: 'dark', viewport: WIDE, uiLanguage: 'en' },
  'de-360': { colorScheme: 'light', viewport: NARROW, uiLanguage: 'de' },
  'hi-360': { colorScheme: 'dark', viewport: NARROW, uiLanguage: 'hi' },
} as const;

async function applyVariant(
  page: Page,
  { colorScheme, viewport, uiLanguage }: (typeof VARIANTS)[keyof typeof VARIANTS],
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(
    (language) => globalThis.almari.runtime.settings.store.setState({ uiLanguage: language }),
    uiLanguage,
  );
}

/** Saves the current screen as screenshots/NAME.VARIANT.png in each variant, then returns to light English. */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await page.waitForTimeout(150);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
  }
  await applyVariant(page, VARIANTS.light);
}
