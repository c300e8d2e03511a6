import { useEffect, useEffectEvent, useRef, useState } from 'react';

export interface GenerationCallbacks {
  signal: AbortSignal;
  onText(text: string): void;
  onPart(partNumber: number, partCount: number): void;
}

interface GenerationState<Result> {
  status: 'running' | 'done' | 'stopped' | 'failed';
  /** The text streamed so far. */
  partialText: string;
  part?: { partNumber: number; partCount: number };
  result?: Result;
  error?: unknown;
}

export interface GeneratedReply<Result> extends GenerationState<Result> {
  stopGeneration(): void;
  restartGeneration(): void;
}

const INITIAL_STATE = { status: 'running', partialText: '' } as const;

/** Runs `generateReply` on mount and stops it on unmount. Give the component a `key` for each request. */
export function useGeneratedReply<Result>(
  generateReply: (callbacks: GenerationCallbacks) => Promise<Result>,
): GeneratedReply<Result> {
  const [state, setState] = useState<GenerationState<Result>>(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const startGeneration = useEffectEvent(generateReply);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    function updateState(changes: Partial<GenerationState<Result>>): void {
      if (!controller.signal.aborted) setState((previousState) => ({ ...previousState, ...changes }));
    }
    startGeneration({
      signal: controller.signal,
      onText: (partialText) => updateState({ partialText }),
      onPart: (partNumber, partCount) => updateState({ part: { partNumber, partCount } }),
    }).then(
      (result) => updateState({ status: 'done', result }),
      (error: unknown) => updateState({ status: 'failed', error, partialText: '' }),
    );
    return () => controller.abort();
  }, [attemptIndex]);

  return {
    ...state,
    stopGeneration() {
      controllerRef.current?.abort();
      setState({ ...state, status: 'stopped' });
    },
    restartGeneration() {
      setState(INITIAL_STATE);
      setAttemptIndex(attemptIndex + 1);
    },
  };
}
