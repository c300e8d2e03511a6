import { useStore } from 'zustand';

import type { RequestLanguage, UiLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import type { Formatters } from '@/lib/i18n/formatters';

import { useSettings } from './use-settings';

export function useFormatters(): Formatters {
  return useStore(useRuntime().localization.store, (state) => state.formatters);
}

export function useUiLanguage(): UiLanguage {
  return useStore(useRuntime().localization.store, (state) => state.language);
}

/** Returns the language of the language chip. */
export function useRequestLanguage(): RequestLanguage {
  const uiLanguage = useUiLanguage();
  return useSettings().requestLanguage ?? uiLanguage;
}
