import fs from 'node:fs';
import nodePath from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Volume } from '@/lib/volumes/volume';

import { createStandIns, type StandIns } from './create-stand-ins';
import type { StandInContext } from './stand-in-context';
import { SimulatedStorage } from './storage/simulated-storage';
import { SystemUi } from './system-ui';

export interface SimulatedPhoneOptions {
  stateDirectory: string;
  internalDirectory: string;
  internalCapacity?: Pick<Volume, 'totalBytes' | 'freeBytes'>;
  sdDirectory?: string;
  getHostFileUrl?: (hostPath: string) => string;
}

export interface SimulatedPhone extends StandInContext {
  services: StandIns;
  disposePhone(): Promise<void>;
}

export function createSimulatedPhone(options: SimulatedPhoneOptions): SimulatedPhone {
  const { stateDirectory, internalDirectory, internalCapacity, sdDirectory } = options;
  fs.mkdirSync(stateDirectory, { recursive: true });
  const storage = new SimulatedStorage(nodePath.join(stateDirectory, 'app'));
  storage.addVolume('internal', internalDirectory, internalCapacity);
  if (sdDirectory) storage.addVolume('sd', sdDirectory);

  const disposers: Parameters<StandInContext['addDisposer']>[0][] = [];
  const context: StandInContext = {
    storage,
    stateDirectory,
    systemUi: new SystemUi(),
    getHostFileUrl: options.getHostFileUrl ?? ((hostPath) => pathToFileURL(hostPath).href),
    addDisposer: (dispose) => void disposers.unshift(dispose),
  };
  return {
    ...context,
    services: createStandIns(context),
    async disposePhone() {
      for (const dispose of disposers.splice(0)) await dispose();
    },
  };
}
