export type HapticEffect = 'tap' | 'longPress' | 'confirm';

export interface Haptics {
  playEffect(effect: HapticEffect): Promise<void>;
}
