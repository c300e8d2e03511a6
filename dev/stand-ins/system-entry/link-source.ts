import type { LinkSource } from '@/lib/services/system-entry/link-source';

export interface LinkSourceStandIn extends LinkSource {
  /** Delivers `url` to the running app, or keeps it for the next start. */
  openLink(url: string): void;
}

export function createLinkSource(): LinkSourceStandIn {
  const listeners = new Set<(url: string) => void>();
  let launchLink: string | null = null;
  return {
    openLink(url) {
      if (listeners.size === 0) launchLink = url;
      listeners.forEach((listener) => listener(url));
    },
    async takeLaunchLink() {
      const url = launchLink;
      launchLink = null;
      return url;
    },
    subscribeToLinks(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
