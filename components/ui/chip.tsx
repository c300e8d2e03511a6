import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  /** Without it the chip only displays `label`. */
  onPress?(): void;
  icon?: IconName;
  /** When defined, the chip is a toggle. */
  isSelected?: boolean;
  /** Shows a cross; pressing the chip removes it. */
  isRemovable?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isRemovable }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isHighlighted = isSelected || isRemovable || !onPress;
  const color = isHighlighted ? 'primary' : 'onSurface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? t('removeItem', { label }) : label}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      onPress={onPress}
      style={[styles.chip, isHighlighted && styles.highlighted]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {isRemovable && <Icon name="close" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.ms - BORDER_WIDTH.control,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.outline, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
