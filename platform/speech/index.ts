import type { SpeechServices } from '@/lib/services/speech';

export function createSpeechAdapters(): SpeechServices {
  return {};
}
