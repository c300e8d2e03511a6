import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';
import { extractWords } from '@/lib/text/phonetic-key';

import { compareNameMatches, createNameMatcher } from './name-matching';

const MAX_APP_COUNT = 8;

/** Returns the apps that match `appQuery` best: one, several when they tie, or none. */
export function findBestApps(apps: readonly LaunchableApp[], appQuery: string): LaunchableApp[] {
  const matchNames = createNameMatcher(extractWords(appQuery));
  // The package name supplies the maker and the English name: "google maps" is Maps, "settings" is Einstellungen.
  const matches = apps
    .flatMap((app) => {
      const match = matchNames([app.label, app.packageName]);
      return match ? { ...match, app } : [];
    })
    .sort(compareNameMatches);
  return matches
    .filter((match) => compareNameMatches(match, matches[0]) === 0)
    .slice(0, MAX_APP_COUNT)
    .map(({ app }) => app);
}
