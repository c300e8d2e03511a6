import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, throwIfCancelled } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { FileInfo } from '@/lib/files/file-info';
import { getParentPath, joinPath } from '@/lib/files/paths';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { joinSegments, recognizeText } from '@/lib/speech/recognize-text';
import type { Speech } from '@/lib/speech/speech';

import { listRecordings, type Recording, type TranscriptLanguage } from './recordings';
import { findSegmentEnd } from './segments';
import { WAV_HEADER_BYTES } from './wav-format';

const SEGMENT_FILE_NAME = 'transcription-segment.wav';

export interface TranscriptionProgress {
  recordingId: number;
  /** From 0 to 1. */
  ratio: number;
  /** The text of the current segment. */
  latestText: string;
}

export interface Transcriber {
  store: StoreApi<{ progress: TranscriptionProgress | null }>;
  /** Saves the text beside the audio, under a free name, and resolves to that path. Rejects with `no_speech`. */
  transcribeRecording(recording: Recording, language: TranscriptLanguage, locale: string): Promise<string>;
  cancelTranscription(): void;
  /** Makes the transcripts searchable again after all recognised content was erased from the index. */
  restoreIndexedTranscripts(): Promise<void>;
}

export type TranscriberDependencies = CoreRuntime & {
  fileIndex: FileIndex;
  operationEngine: OperationEngine;
  speech: Speech;
};

export function createTranscriber(dependencies: TranscriberDependencies): Transcriber {
  const { services, database, lifecycle, localization, fileIndex, operationEngine, speech } = dependencies;
  const { fileSystem, fileWriter, audioRecorder, speechRecognizer } = services;
  const store = createStore<{ progress: TranscriptionProgress | null }>(() => ({ progress: null }));
  let controller = new AbortController();
  const cancelTranscription = (): void => controller.abort();

  /** The user can rename or move the file while it is transcribed. */
  async function getCurrentFile({ id, file }: Recording): Promise<FileInfo> {
    const recording = (await listRecordings(database)).find((other) => other.id === id);
    if (!recording) throw new AppError('not_found', { path: file.path });
    return recording.file;
  }

  async function recognizeRecording(recording: Recording, locale: string, wavPath: string): Promise<string> {
    const { signal } = controller;
    const dataBytes = recording.file.sizeBytes - WAV_HEADER_BYTES;
    let text = '';
    for (let startOffset = 0; startOffset < dataBytes;) {
      throwIfCancelled(signal);
      const file = await getCurrentFile(recording);
      const endOffset = await findSegmentEnd(fileSystem, { ...file, sizeBytes: recording.file.sizeBytes }, startOffset);
      await audioRecorder.copyWavSegment(file.path, startOffset, endOffset - startOffset, wavPath);
      // The recogniser reports no position within a segment, so its first result counts as the middle.
      const ratio = (startOffset + endOffset) / 2 / dataBytes;
      const onText = (latestText: string): void =>
        store.setState({ progress: { recordingId: recording.id, ratio, latestText } });
      text = joinSegments(text, await recognizeText(speechRecognizer, { locale, source: { wavPath }, signal, onText }));
      store.setState(({ progress }) => ({ progress: progress && { ...progress, ratio: endOffset / dataBytes } }));
      startOffset = endOffset;
    }
    return text;
  }

  async function indexTranscript(path: string, text: string): Promise<void> {
    await fileIndex.setRecognizedContent(path, { text, labels: [], docKind: null });
  }

  async function restoreIndexedTranscripts(): Promise<void> {
    const rows = await database.queryRows<{ path: string; transcript: string }>(
      `SELECT path, transcript FROM recordings CROSS JOIN file_entries ON id = file_id
       WHERE transcript IS NOT NULL AND id NOT IN (SELECT file_id FROM file_contents)`,
    );
    for (const { path, transcript } of rows) await indexTranscript(path, transcript);
  }

  /** The row is written first, so the text is kept even when its file cannot be. */
  async function saveTranscript(recording: Recording, language: TranscriptLanguage, text: string): Promise<string> {
    const { path, name } = await getCurrentFile(recording);
    await database.executeStatement('UPDATE recordings SET language = ?, transcript = ? WHERE file_id = ?', [
      language,
      text,
      recording.id,
    ]);
    await indexTranscript(path, text);
    const textName = `${name.replace(/\.wav$/i, '')}.txt`;
    const textPath = await operationEngine.createTextFile(getParentPath(path), textName, `${text}\n`);
    await indexTranscript(textPath, text);
    return textPath;
  }

  async function runTranscription(recording: Recording, language: TranscriptLanguage, locale: string): Promise<string> {
    const wavPath = joinPath((await fileSystem.getAppDirectories()).cachePath, SEGMENT_FILE_NAME);
    try {
      await speech.backgroundAccess.holdService('transcription', {
        title: localization.i18n.t('recorder:transcribing'),
        body: recording.file.name,
        onStop: cancelTranscription,
      });
      const text = await recognizeRecording(recording, locale, wavPath);
      if (text === '') throw new AppError('no_speech', { path: recording.file.path });
      return await saveTranscript(recording, language, text);
    } finally {
      await fileWriter.deletePaths([wavPath]);
      await speech.backgroundAccess.releaseService('transcription');
    }
  }

  lifecycle.stopSignal.addEventListener('abort', cancelTranscription);
  return {
    store,
    cancelTranscription,
    restoreIndexedTranscripts,
    async transcribeRecording(recording, language, locale) {
      if (store.getState().progress) throw new AppError('microphone_busy', { owner: 'transcription' });
      controller = new AbortController();
      store.setState({ progress: { recordingId: recording.id, ratio: 0, latestText: '' } });
      try {
        return await speech.arbiter.runAsOwner('transcription', () => runTranscription(recording, language, locale));
      } finally {
        store.setState({ progress: null });
      }
    },
  };
}
