import type { StoreApi } from 'zustand/vanilla';

import { isTierReady } from '@/lib/ai/models/ai-model';
import type { ModelManager } from '@/lib/ai/models/model-manager';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { FileInfo } from '@/lib/files/file-info';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { ContentReader } from './content-reader';
import { JobQueue } from './job-queue';
import { QueueRunner, type RecognitionState } from './queue-runner';
import type { DocumentText, ReadOptions } from './read-text';

/** Reads the text and the labels of indexed files in the background, once Basic is ready. */
export interface Recognition {
  store: StoreApi<RecognitionState>;
  /** The choice persists. Resuming also clears an error. */
  setPaused(isPaused: boolean): Promise<void>;
  /** Reads one file now, without storing its text. */
  readText(file: FileInfo, options: ReadOptions): Promise<DocumentText>;
  /** Erases all recognised text and labels. While Basic is ready, the files are then read again. */
  eraseContent(): Promise<void>;
}

export function createRecognition(
  dependencies: CoreRuntime & { fileIndex: FileIndex; modelManager: ModelManager },
): Recognition {
  const { services, database, lifecycle, fileIndex, modelManager } = dependencies;
  const jobQueue = new JobQueue(database);
  const contentReader = new ContentReader(services, modelManager);
  const runner = new QueueRunner({ ...dependencies, jobQueue, contentReader });

  lifecycle.addStartupTask(async () => {
    // The engines would take the processor and the database from the first screen and the scan.
    await fileIndex.waitForScan();
    fileIndex.store.subscribe((state, previousState) => {
      const hasChanged = state.revision !== previousState.revision || previousState.isScanning;
      if (hasChanged && !state.isScanning) runner.requestRun();
    });
    modelManager.store.subscribe(({ models }, previousState) => {
      if (isTierReady(models, 'basic') && !isTierReady(previousState.models, 'basic')) runner.requestRun();
    });
    runner.requestRun();
  });

  return {
    store: runner.store,
    setPaused: (isPaused) => runner.setPaused(isPaused),
    readText: (file, options) => contentReader.readText(file, options).finally(() => contentReader.releaseEngines()),
    async eraseContent() {
      await runner.interruptRun();
      await jobQueue.clearJobs();
      await fileIndex.clearRecognizedContent();
    },
  };
}
