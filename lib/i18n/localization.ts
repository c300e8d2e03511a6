import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { UI_LANGUAGES, type UiLanguage } from '@/constants/languages';
import type { Settings } from '@/lib/settings/settings';

import { createI18n } from './create-i18n';
import { createFormatters, type Formatters } from './formatters';

export interface LocaleState {
  language: UiLanguage;
  /** `language`, with the user's region when the system lists one for it. */
  locale: string;
  formatters: Formatters;
}

export interface Localization {
  i18n: I18n;
  store: StoreApi<LocaleState>;
}

function findUiLanguage(languageTag: string): UiLanguage | undefined {
  return UI_LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

export function resolveLocale(
  setting: Settings['uiLanguage'],
  systemLanguageTags: readonly string[],
): Pick<LocaleState, 'language' | 'locale'> {
  const language = setting === 'system' ? (systemLanguageTags.map(findUiLanguage).find(Boolean) ?? 'en') : setting;
  const region = systemLanguageTags.find((tag) => findUiLanguage(tag) === language)?.match(/-([A-Z]{2})\b/)?.[1];
  return { language, locale: region ? `${language}-${region}` : language };
}

/** Keeps translations and formats in the interface language of `settings`. */
export function createLocalization(settings: StoreApi<Settings>, systemLanguageTags: readonly string[]): Localization {
  const initialLocale = resolveLocale(settings.getState().uiLanguage, systemLanguageTags);
  const i18n = createI18n(initialLocale.locale);
  const store = createStore<LocaleState>(() => ({
    ...initialLocale,
    formatters: createFormatters(i18n, initialLocale.locale),
  }));

  settings.subscribe(({ uiLanguage }, previousSettings) => {
    if (uiLanguage === previousSettings.uiLanguage) return;
    const { language, locale } = resolveLocale(uiLanguage, systemLanguageTags);
    void i18n.changeLanguage(locale);
    store.setState({ language, locale, formatters: createFormatters(i18n, locale) });
  });
  return { i18n, store };
}
