import { Mutex } from 'async-mutex';

import type { ModelManager } from '@/lib/ai/models/model-manager';
import { AppError } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import type { Services } from '@/lib/services';
import type { PageSource } from '@/lib/services/models/text-recognizer';

import { getLabelWords } from './photo-labels';
import { readText, type DocumentText, type ReadOptions } from './read-text';

/** Runs the Basic tier's engines for the queue and for summaries, one call at a time. */
export class ContentReader {
  private readonly engineMutex = new Mutex();

  constructor(
    private readonly services: Services,
    private readonly modelManager: ModelManager,
  ) {}

  readText(file: FileInfo, options: ReadOptions): Promise<DocumentText> {
    const { fileSystem, documentReader } = this.services;
    return readText(
      { fileSystem, documentReader, recognizePage: (source) => this.recognizePage(source) },
      file,
      options,
    );
  }

  /** Returns no words when the catalog has no label models. */
  async readLabelWords(path: string): Promise<string[]> {
    const { imageClassifier } = this.services;
    const [classifierPath] = this.modelManager.getFilePaths('basic', 'classifier');
    const [segmenterPath] = this.modelManager.getFilePaths('basic', 'segmenter');
    if (!classifierPath || !segmenterPath) return [];
    return this.engineMutex.runExclusive(async () =>
      getLabelWords(
        await imageClassifier.classifyImage(path, classifierPath),
        await imageClassifier.measurePersonCoverage(path, segmenterPath),
      ),
    );
  }

  releaseEngines(): Promise<void> {
    return this.engineMutex.runExclusive(async () => {
      await this.services.textRecognizer.releaseEngine();
      await this.services.imageClassifier.releaseModels();
    });
  }

  private recognizePage(source: PageSource): Promise<string> {
    return this.engineMutex.runExclusive(() => {
      const languageDataPaths = this.modelManager.getFilePaths('basic', 'ocr');
      if (languageDataPaths.length === 0) throw new AppError('model_unloadable');
      return this.services.textRecognizer.recognizeText(source, languageDataPaths);
    });
  }
}
