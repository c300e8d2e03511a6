import { useRuntime } from '@/contexts/runtime';
import type { HapticEffect } from '@/lib/services/core/haptics';

export function usePlayHaptic(): (effect: HapticEffect) => void {
  const { services } = useRuntime();
  return (effect) => void services.haptics.playEffect(effect);
}
