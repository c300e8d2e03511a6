import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { Touchable } from './touchable';

interface CardProps {
  /** `primary` and `ai` have a shadow: use one or two a screen. `dashed` marks something not yet available. */
  variant?: 'primary' | 'flat' | 'ai' | 'error' | 'dashed';
  onPress?(): void;
  /** The screen reader label of a pressable card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'flat', onPress, label, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <Surface mode="flat" elevation={0} style={cardStyle}>
      {children}
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.ms,
    padding: SPACING.md - BORDER_WIDTH.control,
    borderWidth: BORDER_WIDTH.control,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  flat: { borderColor: colors.outlineVariant },
  primary: { borderWidth: BORDER_WIDTH.card, borderColor: colors.outline, boxShadow: getHardShadow(colors.outline) },
  ai: { borderWidth: BORDER_WIDTH.card, borderColor: colors.secondary, boxShadow: getHardShadow(colors.secondary) },
  error: { borderColor: colors.error },
  dashed: { borderColor: colors.onSurfaceVariant, borderStyle: 'dashed' },
}));
