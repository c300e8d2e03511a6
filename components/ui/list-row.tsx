import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { Column } from './stack';
import { Text, type ContentColor } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ContentColor;
  /** The line limit of the title and of the subtitle. */
  lineCount?: number;
  leading?: ReactNode;
  /** Passive content at the end of the pressable area: a badge, a value, a check mark. */
  trailing?: ReactNode;
  /** A separate control, such as an IconButton, outside the pressable area. */
  control?: ReactNode;
  isHighlighted?: boolean;
  hasDivider?: boolean;
}

/** A full-width row with its own side padding. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  lineCount = 1,
  leading,
  trailing,
  control,
  isHighlighted,
  hasDivider = true,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const contentStyle = [styles.content, Boolean(subtitle) && styles.twoLines, Boolean(control) && styles.beforeControl];
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Text variant="label" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted, touchableProps.disabled && styles.disabled]}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control}
      {hasDivider && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.45 },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  twoLines: { minHeight: ROW_HEIGHT },
  beforeControl: { paddingRight: 0 },
  divider: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    height: BORDER_WIDTH.divider,
    backgroundColor: colors.outlineVariant,
  },
}));
