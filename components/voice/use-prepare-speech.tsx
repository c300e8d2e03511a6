import { SpeechGate } from './speech-gate';

import type { RequestLanguage } from '@/constants/languages';
import { useOpenSheet } from '@/contexts/sheets';

/**
 * Returns a function that resolves to the locale in which `language` is recognised on the device. It first helps the
 * user past a missing permission or language pack, and resolves to `undefined` when they leave.
 */
export function usePrepareSpeech(): (language: RequestLanguage, dismissLabel: string) => Promise<string | undefined> {
  const openSheet = useOpenSheet();
  return (language, dismissLabel) =>
    openSheet<string>((closeSheet) => (
      <SpeechGate
        language={language}
        dismissButton={{ label: dismissLabel, onPress: () => closeSheet() }}
        onReady={closeSheet}
      />
    ));
}
