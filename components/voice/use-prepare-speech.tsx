import type { RequestLanguage } from '@/constants/languages';
import { useOpenSheet } from '@/contexts/sheets';

import { SpeechGate, type DismissLabelKey } from './speech-gate';

/**
 * Returns a function that resolves to the locale in which `language` is recognised on the device. It first helps the
 * user past a missing permission or language pack, and resolves to `undefined` when they leave.
 */
export function usePrepareSpeech(): (
  language: RequestLanguage,
  dismissLabelKey: DismissLabelKey,
) => Promise<string | undefined> {
  const openSheet = useOpenSheet();
  return (language, dismissLabelKey) =>
    openSheet<string>((closeSheet) => (
      <SpeechGate
        language={language}
        dismissLabelKey={dismissLabelKey}
        onDismiss={() => closeSheet()}
        onReady={closeSheet}
      />
    ));
}
