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

  async function listenOnce(): Promise<ListeningOutcome | undefined> {
    const locale = await prepareSpeech(language, 'typeInstead');
    if (!locale) return undefined;
    return openSheet<ListeningOutcome>((closeSheet) => (
      <ListeningSheet language={language} locale={locale} closeSheet={closeSheet} />
    ));
  }

  return async () => {
    if (isOpen.current) return undefined;
    isOpen.current = true;
    let outcome = await listenOnce();
    while (outcome === 'retry') outcome = await listenOnce();
    isOpen.current = false;
    return outcome?.text;
  };
}
