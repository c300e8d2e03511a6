import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PlayerProps } from '@/contexts/native-views';

const STATUS_INTERVAL_MS = 250;

export function VideoSurface({ ref, uri, startsPlaying, onStatusChange, onError }: PlayerProps): ReactElement {
  const player = useVideoPlayer({ uri }, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = STATUS_INTERVAL_MS / 1000;
    if (startsPlaying) newPlayer.play();
  });

  function reportStatus(): void {
    onStatusChange({
      isPlaying: player.playing,
      positionSeconds: player.currentTime,
      durationSeconds: player.duration,
    });
  }

  useEventListener(player, 'timeUpdate', reportStatus);
  useEventListener(player, 'playingChange', reportStatus);
  useEventListener(player, 'statusChange', ({ status }) => (status === 'error' ? onError() : reportStatus()));
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSeconds) => player.seekBy(positionSeconds - player.currentTime),
  }));

  // A SurfaceView, the default, ignores the transforms of the zoom and swipe gestures.
  return <VideoView player={player} nativeControls={false} surfaceType="textureView" style={StyleSheet.absoluteFill} />;
}

export function AudioOutput({ ref, uri, startsPlaying, onStatusChange, onError }: PlayerProps): null {
  const player = useAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });

  useEffect(() => {
    if (startsPlaying) player.play();
  }, [player, startsPlaying]);
  useEventListener(player, 'playbackStatusUpdate', ({ error, playing, currentTime, duration }) => {
    if (error) onError();
    else onStatusChange({ isPlaying: playing, positionSeconds: currentTime, durationSeconds: duration });
  });
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSeconds) => void player.seekTo(positionSeconds),
  }));

  return null;
}
