import assert from 'node:assert/strict';
import fs from 'node:fs';
import nodePath from 'node:path';

import { createScratchDirectory } from '@/benchmarks/benchmark';
import { TUNING_DOCUMENTS } from '@/benchmarks/recognition/documents';
import { readFiles } from '@/benchmarks/recognition/read-files';
import { getMean, renderFiles, scoreFiles } from '@/benchmarks/recognition/score-documents';
import { MODEL_CATALOG } from '@/data/model-catalog';
import { PHOTO_LABELS } from '@/data/photo-labels';
import { drawPhoto, SCENE_NAMES } from '@/dev/sample-phone/photo-scenes';
import { computeSha256 } from '@/dev/stand-ins/sha256';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';

const MIN_SCORE = 0.95;
/** One ImageNet class name that each of these labels must cover. */
const EXPECTED_CLASS_NAMES = {
  dog: 'Chihuahua',
  cat: 'tabby',
  food: 'burrito',
  beach: 'seashore',
  car: 'minivan',
  wedding: 'groom',
};

function checkDigests(modelDirectory: string): void {
  for (const { name, sizeBytes, sha256 } of MODEL_CATALOG.basic.files) {
    const bytes = fs.readFileSync(nodePath.join(modelDirectory, name));
    assert.deepEqual([bytes.length, computeSha256(bytes)], [sizeBytes, sha256], name);
  }
}

function checkClassIndexes(modelDirectory: string): void {
  // The first line is the background class, which has no ImageNet index.
  const classNames = fs.readFileSync(nodePath.join(modelDirectory, 'imagenet_labels.txt'), 'utf8').split('\n').slice(1);
  for (const [word, className] of Object.entries(EXPECTED_CLASS_NAMES)) {
    const classIndex = classNames.findIndex((names) => names.split(',')[0] === className);
    const ranges = PHOTO_LABELS.find(({ words }) => words.startsWith(`${word} `))!.classRanges.map((range) =>
      [range].flat(),
    );
    assert(
      ranges.some(([first, last = first]) => first <= classIndex && classIndex <= last),
      `${word} lacks ${className}`,
    );
  }
}

async function checkOcr(modelDirectory: string, scratchDirectory: string): Promise<void> {
  const internalDirectory = nodePath.join(scratchDirectory, 'documents');
  const files = await renderFiles(TUNING_DOCUMENTS.slice(0, 6), internalDirectory, 0);
  const scores = await scoreFiles(files, { internalDirectory, modelDirectory, usesPreprocessing: true });
  const metrics = { wordRecall: getMean(scores, 'wordRecall'), docKindAccuracy: getMean(scores, 'hasExpectedDocKind') };
  console.log({ fileCount: files.length, ...metrics });
  assert(
    metrics.wordRecall >= MIN_SCORE && metrics.docKindAccuracy >= MIN_SCORE,
    `Expected both at least ${MIN_SCORE}`,
  );
}

/** Runs both TFLite models on drawn scenes, and on the real photos in `photos/`, which are named `LABEL-*.jpg`. */
async function checkLabels(modelDirectory: string, scratchDirectory: string): Promise<void> {
  const internalDirectory = nodePath.join(scratchDirectory, 'photos');
  const photosDirectory = nodePath.join(modelDirectory, 'photos');
  const photoNames = fs.existsSync(photosDirectory) ? fs.readdirSync(photosDirectory) : [];
  fs.mkdirSync(internalDirectory);
  photoNames.forEach((name, index) =>
    fs.copyFileSync(nodePath.join(photosDirectory, name), `${internalDirectory}/${index}.jpg`),
  );
  fs.writeFileSync(`${internalDirectory}/scene.jpg`, await drawPhoto(SCENE_NAMES[0], 1, 800, 600));

  const options = {
    internalDirectory,
    stateDirectory: `${internalDirectory}-state`,
    modelDirectory,
    usesPreprocessing: true,
  };
  await readFiles(options, async ({ fileIndex, recognition }) => {
    assert.equal(recognition.store.getState().failedCount, 0);
    for (const label of new Set(['dog', ...photoNames.map((name) => name.split('-')[0])])) {
      const files = await fileIndex.listMatches({ filters: { ...EMPTY_FILTERS, text: label } });
      const expectedPaths = photoNames.flatMap((name, index) =>
        name.startsWith(`${label}-`) ? `${INTERNAL_ROOT}/${index}.jpg` : [],
      );
      assert.deepEqual(files.map((file) => file.path).sort(), expectedPaths.sort(), label);
    }
  });
  console.log({ labelledPhotoCount: photoNames.length });
}

export async function checkCorpus(dataDirectory: string): Promise<void> {
  const modelDirectory = nodePath.join(dataDirectory, 'models');
  const scratchDirectory = createScratchDirectory();
  try {
    checkDigests(modelDirectory);
    checkClassIndexes(modelDirectory);
    await checkOcr(modelDirectory, scratchDirectory);
    await checkLabels(modelDirectory, scratchDirectory);
  } finally {
    fs.rmSync(scratchDirectory, { recursive: true });
  }
}
