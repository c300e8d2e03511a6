import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useNativeViews } from '@/contexts/native-views';
import { useFormatters } from '@/hooks/use-locale';

import { PlaybackControls } from './playback-controls';
import { usePlayback } from './use-playback';

/** A seek bar and transport buttons, as wide as their parent. */
export function AudioPlayer({ path, startsPlaying = false }: { path: string; startsPlaying?: boolean }): ReactElement {
  const { AudioOutput } = useNativeViews();
  const { formatErrorDetails } = useFormatters();
  const { playback, playerProps } = usePlayback(path, startsPlaying);
  if (playback.hasFailed) {
    return (
      <Notice icon="error-outline" text={formatErrorDetails({ code: 'file_undecodable', parameters: { path } })} />
    );
  }
  return (
    <>
      {playerProps && <AudioOutput key={path} {...playerProps} />}
      <PlaybackControls playback={playback} />
    </>
  );
}
