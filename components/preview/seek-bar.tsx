import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ProgressBar } from '@/components/ui/progress-bar';
import { ACCENT_COLORS, BORDER_WIDTH, RADIUS, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { formatClock } from '@/lib/preview/format-clock';

export const SKIP_SECONDS = 10;
const THUMB_WIDTH = 14;

interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  /** Called with the position under the finger, and with `undefined` when the drag ends. */
  onDrag(positionSeconds: number | undefined): void;
  onSeek(positionSeconds: number): void;
}

export function SeekBar({ positionSeconds, durationSeconds, onDrag, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const ratio = durationSeconds > 0 ? Math.min(positionSeconds / durationSeconds, 1) : 0;
  const getSecondsAt = (x: number): number => Math.min(Math.max(x / width, 0), 1) * durationSeconds;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(getSecondsAt(x)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-THUMB_WIDTH / 2, THUMB_WIDTH / 2])
    .onUpdate(({ x }) => onDrag(getSecondsAt(x)))
    .onEnd(({ x }) => onSeek(getSecondsAt(x)))
    .onFinalize(() => onDrag(undefined));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('playbackPosition')}
        aria-valuetext={formatClock(positionSeconds)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSeconds + (nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        <View aria-hidden>
          <ProgressBar ratio={ratio} label={t('playbackPosition')} height={12} />
        </View>
        <View style={[styles.thumb, { left: ratio * (width - THUMB_WIDTH) }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 26,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENT_COLORS.yellow,
  },
}));
