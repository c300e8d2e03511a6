import type { InstanceState } from '@/lib/services/system-entry/instance-state';

export interface InstanceStateStandIn extends InstanceState {
  /** Makes the next start a recreation of the activity, as after process death. Any other start is a fresh launch. */
  saveInstanceState(): void;
}

export function createInstanceState(): InstanceStateStandIn {
  let currentState: string | null = null;
  let savedState: string | null = null;
  return {
    saveInstanceState() {
      savedState = currentState;
    },
    async readState() {
      currentState = savedState;
      savedState = null;
      return currentState;
    },
    async writeState(state) {
      currentState = state;
    },
  };
}
