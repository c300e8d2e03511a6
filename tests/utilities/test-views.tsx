import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { NativeViews, PlaybackStatus, PlayerProps } from '@/contexts/native-views';
import { PdfPages } from '@/dev/browser/views/pdf-pages';

const DURATION_SECONDS = 90;

/** Plays a silent 90 s clip whose position moves only on a seek. `fireEvent(player, 'error')` fails it. */
function TestPlayer({ ref, startsPlaying, onStatusChange }: PlayerProps) {
  const [isPlaying, setIsPlaying] = useState(startsPlaying);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const reportStatus = useEffectEvent((status: PlaybackStatus) => onStatusChange(status));
  useEffect(
    () => reportStatus({ isPlaying, positionSeconds, durationSeconds: DURATION_SECONDS }),
    [isPlaying, positionSeconds],
  );
  useImperativeHandle(ref, () => ({
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seekTo: setPositionSeconds,
  }));
  return <View testID="player" />;
}

export const testViews: NativeViews = { VideoSurface: TestPlayer, AudioOutput: TestPlayer, PdfPages };
