import fs from 'node:fs';
import nodePath from 'node:path';

import { SAMPLE_CAPACITY } from '@/dev/sample-phone/sample-capacity';
import { applyScenarios } from '@/dev/scenarios/scenario';
import { createSimulatedPhone, type SimulatedPhone, type SimulatedPhoneOptions } from '@/dev/stand-ins/simulated-phone';

/** Recreates a tree with hard links, which keeps mtimes. The app never rewrites a user's file in place. */
function linkTree(sourceDirectory: string, targetDirectory: string): string {
  fs.mkdirSync(targetDirectory, { recursive: true });
  for (const entry of fs.readdirSync(sourceDirectory, { withFileTypes: true })) {
    const [sourcePath, targetPath] = [sourceDirectory, targetDirectory].map((root) => nodePath.join(root, entry.name));
    if (entry.isDirectory()) linkTree(sourcePath, targetPath);
    else fs.linkSync(sourcePath, targetPath);
  }
  const { atime, mtime } = fs.statSync(sourceDirectory);
  fs.utimesSync(targetDirectory, atime, mtime);
  return targetDirectory;
}

/** Returns the options of a phone in `phoneDirectory` that starts with the files of `sampleDirectory`. */
export function cloneSamplePhone(sampleDirectory: string, phoneDirectory: string): SimulatedPhoneOptions {
  const volumesDirectory = nodePath.join(phoneDirectory, 'volumes');
  if (!fs.existsSync(volumesDirectory)) linkTree(sampleDirectory, volumesDirectory);
  return {
    stateDirectory: nodePath.join(phoneDirectory, 'state'),
    internalDirectory: nodePath.join(volumesDirectory, 'internal'),
    internalCapacity: SAMPLE_CAPACITY,
    sdDirectory: nodePath.join(volumesDirectory, 'sd'),
  };
}

/** Opens a temporary copy of the sample phone in the state that `scenarioNames` describe. */
export async function openScenarioPhone(
  sampleDirectory: string,
  scenarioNames: string[],
  getHostFileUrl: (hostPath: string) => string,
): Promise<SimulatedPhone> {
  const phoneDirectory = fs.mkdtempSync(nodePath.join(sampleDirectory, '..', 'scenario-'));
  const phone = createSimulatedPhone({ ...cloneSamplePhone(sampleDirectory, phoneDirectory), getHostFileUrl });
  await applyScenarios(phone, scenarioNames);
  return {
    ...phone,
    async disposePhone() {
      await phone.disposePhone();
      fs.rmSync(phoneDirectory, { recursive: true, force: true });
    },
  };
}
