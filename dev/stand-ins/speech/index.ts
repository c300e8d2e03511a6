import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { SpeechServices } from '@/lib/services/speech';

export type SpeechStandIns = SpeechServices;

export function createSpeechStandIns(_context: StandInContext): SpeechStandIns {
  return {};
}
