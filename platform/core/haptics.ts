import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/lib/services/core/haptics';

// These constants follow the system's touch feedback setting and need no VIBRATE permission.
const ANDROID_HAPTICS: Record<HapticEffect, AndroidHaptics> = {
  tap: AndroidHaptics.Virtual_Key,
  longPress: AndroidHaptics.Long_Press,
  confirm: AndroidHaptics.Confirm,
};

export const haptics: Haptics = {
  playEffect: (effect) => performAndroidHapticsAsync(ANDROID_HAPTICS[effect]),
};
