import { requireNativeModule, type NativeModule } from 'expo';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createTfliteClassifier } from '@/lib/ai/recognition/tflite-classifier';
import { convertPathToUri } from '@/lib/files/paths';
import type { DocumentReader, PdfText } from '@/lib/services/models/document-reader';
import type { ImageClassifier } from '@/lib/services/models/image-classifier';
import type { TextRecognizer } from '@/lib/services/models/text-recognizer';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class RecognitionModule extends NativeModule {
  measureTextCoverage(path: string): NativeResult<number>;
  recognizeText(path: string, pageIndex: number | null, languageDataPaths: string[]): NativeResult<string>;
  releaseEngine(): NativeResult<void>;
  decodeRgb(path: string, sidePixels: number): NativeResult<Uint8Array>;
  readPdfText(path: string, maxPageCount: number): NativeResult<PdfText>;
  readZipEntryText(path: string, entryName: string, maxBytes: number): NativeResult<string>;
}

const recognitionModule = requireNativeModule<RecognitionModule>('AlmariRecognition');

export const textRecognizer: TextRecognizer = {
  measureTextCoverage: (path) => unwrapNativeResult(recognitionModule.measureTextCoverage(path)),
  recognizeText: ({ path, pageIndex }, languageDataPaths) =>
    unwrapNativeResult(recognitionModule.recognizeText(path, pageIndex, languageDataPaths)),
  releaseEngine: () => unwrapNativeResult(recognitionModule.releaseEngine()),
};

export const documentReader: DocumentReader = {
  readPdfText: (path, maxPageCount) => unwrapNativeResult(recognitionModule.readPdfText(path, maxPageCount)),
  readZipEntryText: (path, entryName, maxBytes) =>
    unwrapNativeResult(recognitionModule.readZipEntryText(path, entryName, maxBytes)),
};

export const imageClassifier: ImageClassifier = createTfliteClassifier({
  decodeRgb: (path, sidePixels) => unwrapNativeResult(recognitionModule.decodeRgb(path, sidePixels)),
  async loadModel(modelPath) {
    const model = await loadTensorflowModel({ url: convertPathToUri(modelPath) }, []);
    return { runModel: async (input) => (await model.run([input.buffer]))[0], disposeModel: () => model.dispose() };
  },
});
