import { use } from 'react';

import { RuntimeContext } from '@/contexts/runtime';
import type { HapticEffect } from '@/lib/services/core/haptics';

/** The effect is skipped on the start-up failure screen, which has no runtime. */
export function usePlayHaptic(): (effect: HapticEffect) => void {
  const runtime = use(RuntimeContext);
  return (effect) => void runtime?.services.haptics.playEffect(effect);
}
