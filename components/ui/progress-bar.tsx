import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ACCENT_COLORS, BORDER_WIDTH, RADIUS, type AccentName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { Transition } from './motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  height?: number;
  accent?: AccentName;
}

export function ProgressBar({ ratio, label, height = 16, accent }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(ratio || 0, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Transition
        property="width"
        style={[
          styles.fill,
          { width: `${percent}%` },
          percent > 0 && percent < 100 && styles.fillEdge,
          accent && { backgroundColor: ACCENT_COLORS[accent] },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: '100%', backgroundColor: colors.outline },
  fillEdge: { borderRightWidth: BORDER_WIDTH.control, borderColor: colors.onSurface },
}));
