import type { SimulatedStorage } from './storage/simulated-storage';
import type { SystemUi } from './system-ui';

/** The parts of a simulated phone that its stand-ins share. */
export interface StandInContext {
  storage: SimulatedStorage;
  systemUi: SystemUi;
  /** A host directory for this phone's own state, outside its volumes. */
  stateDirectory: string;
  /** Returns a URL from which the preview can load the file at `hostPath`. */
  getHostFileUrl(hostPath: string): string;
  /** Registers the release of a handle, socket or worker. */
  addDisposer(dispose: () => Promise<unknown> | void): void;
}
