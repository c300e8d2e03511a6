import type { Unsubscribe } from '@/lib/emitter';

export interface LinkSource {
  /** Returns, once, the URL that arrived before the app could handle it. */
  takeLaunchLink(): Promise<string | null>;
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}
