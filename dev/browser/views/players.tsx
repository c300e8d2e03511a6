import { useImperativeHandle, useRef, type CSSProperties, type ReactElement, type SyntheticEvent } from 'react';

import type { PlayerProps } from '@/contexts/native-views';

function MediaElement(props: PlayerProps & { style: CSSProperties }): ReactElement {
  const { ref, uri, startsPlaying, onStatusChange, onError, style } = props;
  const elementRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    // play rejects when a pause interrupts it. A decoding failure arrives as an error event.
    play: () => void elementRef.current?.play().catch(() => undefined),
    pause: () => elementRef.current?.pause(),
    seekTo(positionSeconds) {
      if (elementRef.current) elementRef.current.currentTime = positionSeconds;
    },
  }));

  function reportStatus({ currentTarget: { paused, currentTime, duration } }: SyntheticEvent<HTMLVideoElement>): void {
    const durationSeconds = Number.isFinite(duration) ? duration : 0;
    onStatusChange({ isPlaying: !paused, positionSeconds: currentTime, durationSeconds });
  }

  return (
    <video
      ref={elementRef}
      src={uri}
      autoPlay={startsPlaying}
      onDurationChange={reportStatus}
      onTimeUpdate={reportStatus}
      onPlay={reportStatus}
      onPause={reportStatus}
      onError={onError}
      style={style}
    />
  );
}

export function VideoSurface(props: PlayerProps): ReactElement {
  return <MediaElement {...props} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}

export function AudioOutput(props: PlayerProps): ReactElement {
  return <MediaElement {...props} style={{ display: 'none' }} />;
}
