// The input and output layouts of the two TFLite models, shared by the Android adapter and the Node stand-in.
import { AppError } from '@/lib/errors';
import type { ImageClassifier } from '@/lib/services/models/image-classifier';

const CLASSIFIER_SIDE_PIXELS = 224;
const SEGMENTER_SIDE_PIXELS = 257;
const SEGMENTER_CLASS_COUNT = 21;
const PERSON_CLASS_INDEX = 15;
// Hermes has no JIT, and every seventh pixel estimates a share well enough.
const SAMPLED_PIXEL_STEP = 7;

export type InputTensor = Uint8Array<ArrayBuffer> | Float32Array<ArrayBuffer>;

export interface TfliteModel {
  /** `input` has the shape [1, sidePixels, sidePixels, 3]. Returns the bytes of the first output. */
  runModel(input: InputTensor, sidePixels: number): Promise<ArrayBufferLike>;
  disposeModel(): void;
}

export interface TfliteRuntime {
  loadModel(modelPath: string): Promise<TfliteModel>;
  /** Returns the image stretched to `sidePixels` × `sidePixels` pixels, as interleaved RGB. */
  decodeRgb(path: string, sidePixels: number): Promise<Uint8Array>;
}

/** Maps RGB bytes to DeepLab's input range of -1 to 1. */
function createSegmenterInput(rgbBytes: Uint8Array): InputTensor {
  const input = new Float32Array(rgbBytes.length);
  for (let index = 0; index < input.length; index += 1) input[index] = rgbBytes[index] / 127.5 - 1;
  return input;
}

function isPersonPixel(classScores: Float32Array, offset: number): boolean {
  const personScore = classScores[offset + PERSON_CLASS_INDEX];
  for (let classIndex = 0; classIndex < SEGMENTER_CLASS_COUNT; classIndex += 1) {
    if (classScores[offset + classIndex] > personScore) return false;
  }
  return true;
}

function computePersonCoverage(classScores: Float32Array): number {
  const step = SAMPLED_PIXEL_STEP * SEGMENTER_CLASS_COUNT;
  let personPixelCount = 0;
  for (let offset = 0; offset < classScores.length; offset += step) {
    if (isPersonPixel(classScores, offset)) personPixelCount += 1;
  }
  return personPixelCount / Math.ceil(classScores.length / step);
}

export function createTfliteClassifier({ loadModel, decodeRgb }: TfliteRuntime): ImageClassifier {
  const modelsByPath = new Map<string, TfliteModel>();

  async function runModel(modelPath: string, input: InputTensor, sidePixels: number): Promise<ArrayBufferLike> {
    const model =
      modelsByPath.get(modelPath) ??
      (await loadModel(modelPath).catch((cause: unknown) => {
        throw new AppError('model_unloadable', { path: modelPath }, { cause });
      }));
    modelsByPath.set(modelPath, model);
    return model.runModel(input, sidePixels);
  }

  return {
    async classifyImage(path, modelPath) {
      const input = new Uint8Array(await decodeRgb(path, CLASSIFIER_SIDE_PIXELS));
      // The runtime reuses its output buffer.
      return new Uint8Array(await runModel(modelPath, input, CLASSIFIER_SIDE_PIXELS)).slice();
    },
    async measurePersonCoverage(path, modelPath) {
      const input = createSegmenterInput(await decodeRgb(path, SEGMENTER_SIDE_PIXELS));
      return computePersonCoverage(new Float32Array(await runModel(modelPath, input, SEGMENTER_SIDE_PIXELS)));
    },
    async releaseModels() {
      modelsByPath.forEach((model) => model.disposeModel());
      modelsByPath.clear();
    },
  };
}
