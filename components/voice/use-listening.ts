import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { throwIfCancelled } from '@/lib/errors';
import { appendLevel } from '@/lib/speech/level-history';

interface Listening {
  text: string;
  levels: number[];
  /** Set when the session ended without text. `error` is absent when it only heard silence. */
  failure: { error?: unknown } | null;
  finishListening(): void;
}

/** Listens for one request while the component is mounted. */
export function useListening(locale: string, onRequest: (text: string) => void): Listening {
  const { speech } = useRuntime();
  const [text, setText] = useState('');
  const [levels, setLevels] = useState<number[]>([]);
  const [failure, setFailure] = useState<Listening['failure']>(null);
  const [finishController] = useState(() => new AbortController());
  const handleRequest = useEffectEvent(onRequest);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    speech
      .listenForRequest({
        locale,
        signal,
        finishSignal: finishController.signal,
        onText: setText,
        onLevel: (level) => setLevels((previousLevels) => appendLevel(previousLevels, level)),
      })
      .then((finalText) => {
        throwIfCancelled(signal);
        if (finalText === '') setFailure({});
        else handleRequest(finalText);
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setFailure({ error });
      });
    return () => controller.abort();
  }, [speech, locale, finishController]);

  return { text, levels, failure, finishListening: () => finishController.abort() };
}
