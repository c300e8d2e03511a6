import type { ReactElement } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, getHardShadow, RADIUS, SHADOW_OFFSET, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { usePlayHaptic } from '@/hooks/use-haptics';

import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const CONTENT_COLORS = { primary: 'onPrimary', danger: 'onPrimary', outlined: 'onSurface', text: 'primary' } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const playHaptic = usePlayHaptic();
  const contentColor = CONTENT_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'danger';
  const pressedStyle = isFilled ? styles.pressedOntoShadow : styles.pressedFlat;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? SPACING.xs : undefined}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        styles[variant],
        isFilled && !isDisabled && !pressed && styles.shadow,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={contentColor} />}
      <Text variant="button" color={contentColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
  },
  small: { minHeight: 40 },
  medium: { minHeight: TOUCH_TARGET_SIZE },
  large: { minHeight: 56 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  outlined: { backgroundColor: colors.surface },
  text: { borderColor: 'transparent' },
  shadow: { boxShadow: getHardShadow(colors.onSurface) },
  pressedOntoShadow: { transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
  pressedFlat: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
