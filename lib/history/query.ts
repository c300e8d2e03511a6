import type { RequestLanguage } from '@/constants/languages';
import type { Intent } from '@/lib/intent/intent';

export interface Query {
  id: string;
  text: string;
  language: RequestLanguage;
  viaVoice: boolean;
  intent: Intent;
  /** Epoch milliseconds. */
  createdAt: number;
}
