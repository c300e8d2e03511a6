import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { listRecordings, type Recording } from '@/lib/recorder/recordings';

import { useIndexQuery } from './use-file-index';

export function useRecordings(): UseQueryResult<Recording[]> {
  const { database, recorder } = useRuntime();
  const savedRecordingId = useStore(recorder.capture.store, (state) => state.savedRecordingId);
  const isTranscribing = useStore(recorder.transcriber.store, (state) => state.progress !== null);
  return useIndexQuery(['recordings', savedRecordingId, isTranscribing], () => listRecordings(database));
}

/** Returns `undefined` while it loads. */
export function useRecordingCount(): number | undefined {
  return useRecordings().data?.length;
}

/** True from Record until the recording is saved. */
export function useIsRecording(): boolean {
  return useStore(useRuntime().recorder.capture.store, (state) => state.phase !== 'idle');
}
