const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F3F4',
  onSurface: '#000000',
  onSurfaceVariant: '#5C6370',
  outline: '#007AFF',
  outlineVariant: '#E5E5EA',
  primary: '#0056CC',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E5F1FF',
  secondary: '#5856D6',
  error: '#D92D20',
  /** Action text on an `onSurface` ground. */
  inversePrimary: '#00C7FF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: '#0B0F17',
  surface: '#161C28',
  surfaceVariant: '#1E2635',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#A3ACBA',
  outline: '#4DA3FF',
  outlineVariant: '#2A3345',
  primary: '#4DA3FF',
  onPrimary: '#0B0F17',
  primaryContainer: '#12294A',
  secondary: '#A5A3FF',
  error: '#FF6B61',
  inversePrimary: '#0056CC',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** Fills for tiles, badges and notices. They are the same in both themes and carry ON_ACCENT_COLOR. */
export const ACCENT_COLORS = {
  cyan: '#00C7FF',
  violet: '#A5A3FF',
  pink: '#FF9FCB',
  red: '#FF8A80',
  green: '#7DE39B',
  orange: '#FFB84D',
  lime: '#D4F25A',
  yellow: '#FFE066',
  grey: '#D5D9E0',
};
export type AccentName = keyof typeof ACCENT_COLORS;
export const ON_ACCENT_COLOR = '#000000';

export const SPACING = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const BORDER_WIDTH = { divider: 1, control: 2, card: 3, rule: 4 } as const;
export const RADIUS = { control: 4, card: 8, sheet: 16 } as const;
export const DURATION_MS = { fast: 150, normal: 250 } as const;
export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET_SIZE = 48;
export const ROW_HEIGHT = 64;
export const HEADER_HEIGHT = 60;

/** Returns a `boxShadow` value. `shadowOffset` draws nothing on Android. */
export function getHardShadow(color: string, offset: number = SHADOW_OFFSET): string {
  return `${offset}px ${offset}px 0px ${color}`;
}
