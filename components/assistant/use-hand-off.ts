import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '@/contexts/runtime';
import type { Query } from '@/lib/history/query';

/** `immediate` follows the user's own choice. A Query starts the hand-off only the first time that it is answered. */
export type HandOffTrigger = Query | 'immediate';

export interface HandOff {
  hasSucceeded: boolean;
  error: Error | null;
  runHandOff(): void;
}

/** Runs `performHandOff` on mount as `trigger` says, and again on request. */
export function useHandOff(trigger: HandOffTrigger, performHandOff: () => Promise<unknown>): HandOff {
  const { assistant } = useRuntime();
  const { mutate, isSuccess, error } = useMutation({ mutationFn: performHandOff });
  const handleMount = useEffectEvent(() => {
    if (trigger === 'immediate' || assistant.claimQuery(trigger)) mutate();
  });
  useEffect(() => handleMount(), []);
  return { hasSucceeded: isSuccess, error, runHandOff: () => mutate() };
}
