import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/lib/services/core/clipboard';

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
