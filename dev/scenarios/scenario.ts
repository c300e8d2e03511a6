import fs from 'node:fs';
import nodePath from 'node:path';

import type { SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { loadSettings } from '@/lib/settings/settings';

/** Puts a phone into a state before the app starts. */
export type Scenario = (phone: SimulatedPhone) => Promise<unknown> | void;

const DEFINITIONS_DIRECTORY = nodePath.join(__dirname, 'definitions');

/** Each file in `definitions/` exports SCENARIOS, a record of Scenario by name. */
async function loadScenarios(): Promise<Record<string, Scenario>> {
  const modules: { SCENARIOS: Record<string, Scenario> }[] = await Promise.all(
    fs.readdirSync(DEFINITIONS_DIRECTORY).map((fileName) => import(nodePath.join(DEFINITIONS_DIRECTORY, fileName))),
  );
  return Object.assign({}, ...modules.map((module) => module.SCENARIOS));
}

export async function setOnboarded({ services }: SimulatedPhone, isOnboarded: boolean): Promise<void> {
  services.storageAccess.setAllFilesAccess(isOnboarded);
  await (await loadSettings(services.keyValueStore)).updateSettings({ isOnboarded });
}

/** Applies the named scenarios, in order, to a phone that has passed onboarding. */
export async function applyScenarios(phone: SimulatedPhone, scenarioNames: string[]): Promise<void> {
  const scenarios = await loadScenarios();
  await setOnboarded(phone, true);
  for (const name of scenarioNames) {
    if (!(name in scenarios)) throw new Error(`Unknown scenario "${name}"; expected one of ${Object.keys(scenarios)}`);
    await scenarios[name](phone);
  }
}
