import type { ReactElement } from 'react';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

/** Leaves room for the gaps, so that exactly this many cells fit in a row. */
const CELL_WIDTHS = { 2: '40%', 3: '28%' } as const;

interface ChoiceGridProps {
  values: number[];
  columnCount: keyof typeof CELL_WIDTHS;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

/** Suggested times or durations, as buttons of equal width. */
export function ChoiceGrid({ values, columnCount, formatValue, onSelect }: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" align="stretch" wraps>
      {values.map((value) => (
        <Touchable
          key={value}
          aria-label={formatValue(value)}
          onPress={() => onSelect(value)}
          style={[styles.cell, { flexBasis: CELL_WIDTHS[columnCount] }]}
        >
          <Text variant="label" isCentered>
            {formatValue(value)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
  },
}));
