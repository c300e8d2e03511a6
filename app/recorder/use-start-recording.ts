import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';

interface RecordingStart {
  /** Why the last attempt did not start, until the microphone is granted. */
  refusal: 'denied' | 'blocked' | null;
  startRecording(): void;
}

export function useStartRecording(): RecordingStart {
  const { services, recorder } = useRuntime();
  const runAction = useRunAction();
  const [wasRefused, setWasRefused] = useState(false);
  const { data: status, refetch } = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => services.microphone.getPermissionStatus(),
  });

  async function startRecording(): Promise<void> {
    const isGranted = (await services.microphone.requestPermission()) === 'granted';
    setWasRefused(!isGranted);
    await refetch();
    if (!isGranted) return;
    // Recording works without it, but the notification with Stop would be hidden.
    await services.notifications.requestPermission();
    await recorder.capture.recordAudio();
  }

  return {
    refusal: wasRefused && status && status !== 'granted' ? status : null,
    startRecording: () => runAction(startRecording),
  };
}
