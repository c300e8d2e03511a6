export const LEVEL_HISTORY_LENGTH = 22;

export function appendLevel(levels: readonly number[], level: number): number[] {
  return [...levels.slice(1 - LEVEL_HISTORY_LENGTH), level];
}
