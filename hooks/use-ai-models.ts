import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { ModelTier } from '@/data/model-catalog';
import { findDocuments } from '@/lib/ai/language-model/retrieve-passages';
import { findHighestReadyTier, isInProgress } from '@/lib/ai/models/ai-model';
import type { ModelsState } from '@/lib/ai/models/model-inventory';
import type { RecognitionState } from '@/lib/ai/recognition/queue-runner';
import type { FileFilters } from '@/lib/files/file-filters';
import type { ListedFile } from '@/lib/files/file-info';

export interface AiStatus {
  readyTier: ModelTier | null;
  /** The highest tier that is being downloaded. `ratio` is from 0 to 1. */
  download: { tier: ModelTier; ratio: number } | null;
}

export function useAiModels(): ModelsState {
  return useStore(useRuntime().modelManager.store);
}

export function useAiStatus(): AiStatus {
  const { models } = useAiModels();
  const model = models.filter(isInProgress).at(-1);
  return {
    readyTier: findHighestReadyTier(models),
    download: model ? { tier: model.tier, ratio: model.downloadedBytes / model.sizeBytes } : null,
  };
}

export function useRecognitionState(): RecognitionState {
  return useStore(useRuntime().recognition.store);
}

/** The result stays fixed while it is shown, so that a change of the index does not restart a summary. */
export function useDocuments(filters: FileFilters): UseQueryResult<ListedFile[]> {
  const { fileIndex } = useRuntime();
  return useQuery({
    queryKey: ['documents', filters],
    queryFn: () => findDocuments(fileIndex, filters),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns a function that erases what Basic has read. The transcripts of recordings stay searchable. */
export function useEraseRecognizedText(): () => Promise<void> {
  const { recognition, recorder } = useRuntime();
  return async () => {
    await recognition.eraseContent();
    await recorder.transcriber.restoreIndexedTranscripts();
  };
}
