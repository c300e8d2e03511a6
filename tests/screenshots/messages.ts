import type { UiLanguage } from '@/constants/languages';
import { CATALOGS } from '@/data/translations';
import type { Catalog } from '@/data/translations/catalog';

const PLACEHOLDER = /{{.*?}}/;
const MESSAGES = Object.values<Catalog>(CATALOGS)
  .flatMap((catalog) => Object.values(catalog))
  // A message such as "{{name}} · {{size}}" would match users' text.
  .filter(({ en }) => /[a-z]{2}/i.test(en.split(PLACEHOLDER).join('')));

const patternCache = new Map<string, RegExp>();

/** Returns a pattern that matches `template` with any value in each placeholder. */
function getPattern(template: string): RegExp {
  if (!patternCache.has(template)) {
    const literals = template.split(PLACEHOLDER).map((literal) => literal.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
    patternCache.set(template, new RegExp(`^${literals.join('.+').replace(/\s/g, '\\s')}$`));
  }
  return patternCache.get(template)!;
}

function findMessages(text: string, language: UiLanguage): typeof MESSAGES {
  return MESSAGES.filter((message) => getPattern(message[language]).test(text));
}

export function isMessage(text: string, language: UiLanguage): boolean {
  return findMessages(text, language).length > 0;
}

/** Returns a pattern for the translations of the message that reads `englishText`. */
export function translateMessage(englishText: string, language: UiLanguage): RegExp {
  const exactMessages = MESSAGES.filter(({ en }) => en === englishText);
  const messages = exactMessages.length > 0 ? exactMessages : findMessages(englishText, 'en');
  if (messages.length === 0) throw new Error(`No message matches englishText "${englishText}"`);
  return new RegExp(messages.map((message) => getPattern(message[language]).source).join('|'));
}
