import { expect, type Page } from '@playwright/test';

import { translateMessage } from './messages';
import { findScreenFaults } from './screen-faults';
import { applyVariant, VARIANTS, type Variant } from './variants';

const THUMBNAIL_TIMEOUT_MS = 1000;

export interface CaptureOptions {
  /** Names and requests on screen that read like an interface message, and may stay English or be cut off. */
  userTexts?: string[];
  /** Replaces the window of each variant. The page keeps the last one. */
  getViewport?(viewport: Variant['viewport']): Variant['viewport'];
}

/** Returns a pattern for the interface message `englishText` in the current language. */
export type Translate = (englishText: string) => RegExp;

interface SheetOptions extends CaptureOptions {
  /** Opens the sheet or snackbar, and waits until it is shown. */
  open(translate: Translate, variant: Variant): Promise<unknown>;
  /** Returns to the state from which `open` starts. The default presses Escape, which dismisses a sheet. */
  close?(translate: Translate): Promise<unknown>;
}

function listVariants({ getViewport = (viewport) => viewport }: CaptureOptions): Variant[] {
  return VARIANTS.map((variant) => ({ ...variant, viewport: getViewport(variant.viewport) }));
}

/** The page is idle once deferred rows have mounted. FlashList then measures in one frame and positions in the next. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
      await new Promise(requestAnimationFrame);
    }
  });
}

/** A state such as a running copy always has a pending call, so the wait ends after THUMBNAIL_TIMEOUT_MS. */
async function waitForThumbnails(page: Page): Promise<void> {
  await page.mouse.move(0, 0);
  await waitForLayout(page);
  await page
    .waitForFunction(() => !globalThis.almari.hasPendingCalls(), null, { timeout: THUMBNAIL_TIMEOUT_MS })
    .catch(() => undefined);
}

async function captureVariant(page: Page, name: string, variant: Variant, options: CaptureOptions): Promise<void> {
  const fileName = `${name}.${variant.name}.png`;
  await waitForLayout(page);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: `screenshots/${fileName}`, animations: 'disabled' });
  const faults = await findScreenFaults(page, variant.language, options.userTexts ?? []);
  expect.soft(faults, fileName).toEqual([]);
}

/**
 * Saves the current screen as screenshots/NAME.VARIANT.png in each variant, and fails on its faults. A snackbar
 * keeps the language in which it opened, so it is left out: captureSheet shows it.
 */
export async function captureState(page: Page, name: string, options: CaptureOptions = {}): Promise<void> {
  await waitForThumbnails(page);
  const snackbarStyle = await page.addStyleTag({ content: '[data-testid=snackbar] { display: none }' });
  for (const variant of listVariants(options)) {
    await applyVariant(page, variant);
    await captureVariant(page, name, variant, options);
  }
  await snackbarStyle.evaluate((element) => element.parentNode?.removeChild(element));
}

/**
 * Like captureState, for a sheet or snackbar that receives its text when it opens, and so must open once in each
 * variant. It stays open in the last one.
 */
export async function captureSheet(page: Page, name: string, options: SheetOptions): Promise<void> {
  const { open, close = () => page.keyboard.press('Escape') } = options;
  const variants = listVariants(options);
  for (const variant of variants) {
    const translate: Translate = (englishText) => translateMessage(englishText, variant.language);
    await applyVariant(page, variant);
    await open(translate, variant);
    await waitForThumbnails(page);
    await captureVariant(page, name, variant, options);
    if (variant !== variants.at(-1)) await close(translate);
  }
}
