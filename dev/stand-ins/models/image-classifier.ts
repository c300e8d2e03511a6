import fs from 'node:fs';

import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { createTfliteClassifier, type TfliteModel } from '@/lib/ai/recognition/tflite-classifier';
import type { ImageClassifier } from '@/lib/services/models/image-classifier';

import { mapDecodeErrors, openImage } from './decode-pixels';
import { loadLiteRt } from './load-lite-rt';

async function loadModel(hostPath: string): Promise<TfliteModel> {
  const { loadAndCompile, Tensor } = await loadLiteRt();
  const model = await loadAndCompile(new Uint8Array(fs.readFileSync(hostPath)), { accelerator: 'wasm' });
  return {
    async runModel(input, sidePixels) {
      const inputTensor = new Tensor(input, [1, sidePixels, sidePixels, 3]);
      const outputTensors = await model.run(inputTensor);
      const { buffer } = (await outputTensors[0].data()).slice();
      for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
      return buffer;
    },
    disposeModel: () => model.delete(),
  };
}

export function createImageClassifier(storage: SimulatedStorage): ImageClassifier {
  return createTfliteClassifier({
    loadModel: (modelPath) => loadModel(storage.resolveHostPath(modelPath)),
    decodeRgb: (path, sidePixels) =>
      mapDecodeErrors(path, async () => {
        const image = openImage(storage.resolveHostPath(path));
        return image.resize(sidePixels, sidePixels, { fit: 'fill' }).toColourspace('srgb').raw().toBuffer();
      }),
  });
}
