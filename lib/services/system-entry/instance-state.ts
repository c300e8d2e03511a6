/** A string that Android keeps, in memory, for an activity that it destroys while the user has not closed it. */
export interface InstanceState {
  /** Returns `null` after a fresh launch, and for a state that another release wrote. */
  readState(): Promise<string | null>;
  writeState(state: string): Promise<void>;
}
