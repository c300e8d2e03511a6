import type { Page } from '@playwright/test';

import type { UiLanguage } from '@/constants/languages';

import { isMessage } from './messages';

interface RenderedText {
  text: string;
  isUppercase: boolean;
  isClipped: boolean;
  hasBrokenWord: boolean;
}

/** Runs in the page. Measures each text of the topmost sheet, or else of the current screen. */
function measureTexts(): RenderedText[] {
  function hasBrokenWord(element: Element): boolean {
    const range = document.createRange();
    return [...element.childNodes]
      .filter((node) => node instanceof Text)
      .some((node) =>
        [...node.data.matchAll(/[\p{L}\p{M}]+/gu)].some((word) => {
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      );
  }
  // Glyphs can exceed their line box by a few pixels without being cut off.
  const OVERFLOW_TOLERANCE = 6;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => ({
      text: element.textContent,
      isUppercase: getComputedStyle(element).textTransform === 'uppercase',
      isClipped:
        element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + OVERFLOW_TOLERANCE,
      hasBrokenWord: hasBrokenWord(element),
    }));
}

/** Runs in the page. Lists the controls that have no label, or that pass the window's edge and cannot be scrolled to. */
function findControlFaults(): string[] {
  const CONTROLS = 'input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  function scrollsHorizontally(element: Element | null): boolean {
    if (!element) return false;
    return (
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || scrollsHorizontally(element.parentElement)
    );
  }
  return [...document.querySelectorAll(CONTROLS)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      const label = control.ariaLabel || control.textContent;
      if (!/[\p{L}\p{N}]/u.test(label)) return [`unlabelled: ${control.outerHTML.slice(0, 120)}`];
      const isOutside = control.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsHorizontally(control);
      return isOutside ? [`outside the window: ${label}`] : [];
    });
}

function describeFault({ text, isUppercase, isClipped, hasBrokenWord }: RenderedText, language: UiLanguage): string[] {
  if (isMessage(text, language)) {
    if (isClipped) return [`clipped: ${text}`];
    return hasBrokenWord ? [`broken word: ${text}`] : [];
  }
  // A single English word in its own letter case can be the name of a directory or an app.
  return isMessage(text, 'en') && (isUppercase || text.includes(' ')) ? [`untranslated: ${text}`] : [];
}

/**
 * Lists the interface messages on screen that are in English rather than `language`, cut off, or wrapped inside a
 * word, and the faulty controls. `userTexts` are names and requests that read like a message.
 */
export async function findScreenFaults(page: Page, language: UiLanguage, userTexts: string[]): Promise<string[]> {
  const renderedTexts = (await page.evaluate(measureTexts)).filter(({ text }) => !userTexts.includes(text));
  return [
    ...new Set(renderedTexts.flatMap((renderedText) => describeFault(renderedText, language))),
    ...(await page.evaluate(findControlFaults)),
  ];
}
