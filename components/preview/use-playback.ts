import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { PlaybackStatus, PlayerHandle, PlayerProps } from '@/contexts/native-views';
import { useFileUri } from '@/hooks/use-file-previews';

const INITIAL_STATUS: PlaybackStatus = { isPlaying: false, positionSeconds: 0, durationSeconds: 0 };
/** A player can stop this far short of the duration that it reports. */
const END_TOLERANCE_SECONDS = 0.25;

export interface Playback extends PlaybackStatus {
  hasFailed: boolean;
  togglePlayback(): void;
  seekTo(positionSeconds: number): void;
}

interface PlayerConnection {
  playback: Playback;
  /** For a VideoSurface or an AudioOutput. `undefined` until the URI is known. */
  playerProps: PlayerProps | undefined;
}

/** Connects a player view to controls. Playback pauses when another screen covers this one. */
export function usePlayback(path: string, startsPlaying: boolean): PlayerConnection {
  const playerRef = useRef<PlayerHandle>(null);
  const uriQuery = useFileUri(path);
  const [report, setReport] = useState({ path, status: INITIAL_STATUS });
  const [failedPath, setFailedPath] = useState<string>();
  const status = report.path === path ? report.status : INITIAL_STATUS;

  useFocusEffect(useCallback(() => () => playerRef.current?.pause(), []));

  function seekTo(positionSeconds: number): void {
    playerRef.current?.seekTo(Math.min(Math.max(positionSeconds, 0), status.durationSeconds));
  }

  function togglePlayback(): void {
    if (status.isPlaying) return playerRef.current?.pause();
    if (status.positionSeconds >= status.durationSeconds - END_TOLERANCE_SECONDS) seekTo(0);
    playerRef.current?.play();
  }

  return {
    playback: { ...status, hasFailed: failedPath === path || uriQuery.isError, togglePlayback, seekTo },
    playerProps: uriQuery.isSuccess
      ? {
          ref: playerRef,
          uri: uriQuery.data,
          startsPlaying,
          onStatusChange: (newStatus) => setReport({ path, status: newStatus }),
          onError: () => setFailedPath(path),
        }
      : undefined,
  };
}
