import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, getHardShadow, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { formatClock } from '@/lib/preview/format-clock';

import { SeekBar, SKIP_SECONDS } from './seek-bar';
import type { Playback } from './use-playback';

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { t } = useTranslation(['preview', 'common']);
  const styles = useStyles();
  const { isPlaying, positionSeconds, durationSeconds, togglePlayback, seekTo } = playback;
  const [draggedSeconds, setDraggedSeconds] = useState<number>();
  const shownSeconds = draggedSeconds ?? positionSeconds;

  return (
    <Column>
      <SeekBar
        positionSeconds={shownSeconds}
        durationSeconds={durationSeconds}
        onDrag={setDraggedSeconds}
        onSeek={seekTo}
      />
      <Row gap="sm">
        <Text variant="captionStrong" style={styles.time}>
          {formatClock(shownSeconds)}
        </Text>
        <IconButton icon="replay-10" label={t('skipBack')} onPress={() => seekTo(positionSeconds - SKIP_SECONDS)} />
        <Touchable
          aria-label={isPlaying ? t('common:pause') : t('play')}
          onPress={togglePlayback}
          style={styles.playButton}
        >
          <Icon name={isPlaying ? 'pause' : 'play-arrow'} size={32} color="onPrimary" />
        </Touchable>
        <IconButton icon="forward-10" label={t('skipForward')} onPress={() => seekTo(positionSeconds + SKIP_SECONDS)} />
        <Text variant="captionStrong" color="onSurfaceVariant" style={[styles.time, styles.duration]}>
          {formatClock(durationSeconds)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: { flex: 1, fontVariant: ['tabular-nums'] },
  duration: { textAlign: 'right' },
  playButton: {
    width: 56,
    height: 56,
    marginBottom: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
    boxShadow: getHardShadow(colors.onSurface),
  },
}));
