import type { Page } from '@playwright/test';

const THUMBNAIL_TIMEOUT_MS = 1000;
const WIDE = { width: 390, height: 844 };
const NARROW = { width: 360, height: 720 };

const VARIANTS = {
  light: { viewport: WIDE, settings: { theme: 'light', uiLanguage: 'en' } },
  dark: { viewport: WIDE, settings: { theme: 'dark', uiLanguage: 'en' } },
  'de-360': { viewport: NARROW, settings: { theme: 'light', uiLanguage: 'de' } },
  'hi-360': { viewport: NARROW, settings: { theme: 'dark', uiLanguage: 'hi' } },
} as const;

async function applyVariant(page: Page, { viewport, settings }: (typeof VARIANTS)[keyof typeof VARIANTS]) {
  await page.setViewportSize(viewport);
  await page.evaluate((changes) => globalThis.almari.runtime.settings.store.setState(changes), settings);
}

/** FlashList measures in one frame and places its rows in the next. */
async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** A state such as a running copy always has a pending call, so the wait ends after THUMBNAIL_TIMEOUT_MS. */
async function waitForThumbnails(page: Page) {
  await waitForLayout(page);
  await page
    .waitForFunction(() => !globalThis.almari.hasPendingCalls(), null, { timeout: THUMBNAIL_TIMEOUT_MS })
    .catch(() => undefined);
}

/** Saves the current screen as screenshots/NAME.VARIANT.png in each variant, then returns to light English. */
export async function captureState(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await waitForThumbnails(page);
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await waitForLayout(page);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png`, animations: 'disabled' });
  }
  await applyVariant(page, VARIANTS.light);
}
