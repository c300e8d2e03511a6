import fs from 'node:fs';

import { setOnboarded, type Scenario } from '@/dev/scenarios/scenario';
import { INTERNAL_ROOT, SD_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

function createLanguageScenario(languageTag: string): Scenario {
  return ({ services }) => {
    services.appEnvironment.languageTags = [languageTag];
  };
}

export const SCENARIOS: Record<string, Scenario> = {
  default: () => undefined,
  'first-run': (phone) => setOnboarded(phone, false),
  'access-denied': ({ services }) => services.storageAccess.setAllFilesAccess(false),
  'no-sd-card': ({ storage }) => storage.updateVolume(SD_ROOT, { mounted: false }),
  'storage-full': ({ storage }) => storage.updateVolume(INTERNAL_ROOT, { freeBytes: 0 }),
  'empty-phone': ({ storage }) => {
    for (const { hostDirectory } of storage.volumes) {
      fs.rmSync(hostDirectory, { recursive: true });
      fs.mkdirSync(hostDirectory);
    }
  },
  hi: createLanguageScenario('hi-IN'),
  de: createLanguageScenario('de-DE'),
  fr: createLanguageScenario('fr-FR'),
};
