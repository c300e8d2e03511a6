import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { BORDER_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { LEVEL_HISTORY_LENGTH } from '@/lib/speech/level-history';

const METER_HEIGHT = 72;
const MIN_BAR_HEIGHT = 6;

/** Draws the latest sound levels, from 0 to 1, as bars that move to the left. */
export function LevelMeter({ levels, isActive }: { levels: readonly number[]; isActive: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.meter}>
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, barIndex) => {
        const level = levels[levels.length - LEVEL_HISTORY_LENGTH + barIndex] ?? 0;
        const height = MIN_BAR_HEIGHT + level * (METER_HEIGHT - MIN_BAR_HEIGHT);
        return <View key={barIndex} style={[styles.bar, isActive && level > 0 && styles.activeBar, { height }]} />;
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { height: METER_HEIGHT },
  bar: { flex: 1, borderRadius: 2, backgroundColor: colors.outlineVariant },
  activeBar: { borderWidth: BORDER_WIDTH.control, borderColor: colors.onSurface, backgroundColor: colors.outline },
}));
