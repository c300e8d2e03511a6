import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import { UI_LANGUAGES, type UiLanguage } from '@/constants/languages';
import { CATALOGS } from '@/data/translations';
import type { Catalog } from '@/data/translations/catalog';

type Catalogs = typeof CATALOGS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    keySeparator: false;
    resources: { [Namespace in keyof Catalogs]: Record<keyof Catalogs[Namespace], string> };
  }
}

function selectMessages(catalog: Catalog, language: UiLanguage): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const [key, translations] of Object.entries(catalog)) {
    messages[key] = translations[language];
    // French has a `many` plural category for exact millions; it reads like `other`.
    if (key.endsWith('_other')) messages[key.replace(/_other$/, '_many')] = translations[language];
  }
  return messages;
}

function selectNamespaces(language: UiLanguage): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(CATALOGS).map(([namespace, catalog]) => [namespace, selectMessages(catalog, language)]),
  );
}

export function createI18n(locale: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    defaultNS: 'common',
    keySeparator: false,
    initAsync: false,
    showSupportNotice: false,
    resources: Object.fromEntries(UI_LANGUAGES.map((language) => [language, selectNamespaces(language)])),
    interpolation: { escapeValue: false },
  });
  return i18n;
}
