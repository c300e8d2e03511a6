import { useRef } from 'react';

import { useOpenSheet } from '@/contexts/sheets';
import { useRequestLanguage } from '@/hooks/use-locale';

import { ListeningSheet, type ListeningOutcome } from './listening-sheet';
import { usePrepareSpeech } from './use-prepare-speech';

/** Returns a function that listens for one request and resolves to its text, or to `undefined` when the user leaves. */
export function useVoiceInput(): () => Promise<string | undefined> {
  const language = useRequestLanguage();
  const openSheet = useOpenSheet();
  const prepareSpeech = usePrepareSpeech();
  const isOpen = useRef(false);

  async function listenForText(): Promise<string | undefined> {
    const locale = await prepareSpeech(language, 'typeInstead');
    if (!locale) return undefined;
    const outcome = await openSheet<ListeningOutcome>((closeSheet) => (
      <ListeningSheet language={language} locale={locale} closeSheet={closeSheet} />
    ));
    return outcome === 'retry' ? listenForText() : outcome?.text;
  }

  return async () => {
    if (isOpen.current) return undefined;
    isOpen.current = true;
    const text = await listenForText();
    isOpen.current = false;
    return text;
  };
}
