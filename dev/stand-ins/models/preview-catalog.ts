import fs from 'node:fs';
import nodePath from 'node:path';

import { MODEL_CATALOG, MODEL_TIERS, type ModelCatalog, type ModelFile } from '@/data/model-catalog';
import { computeSha256 } from '@/dev/stand-ins/sha256';

/** The SHA-256 of as many zero bytes as each language model has. */
const PLACEHOLDER_DIGESTS: Record<string, string> = {
  'Qwen3-0.6B-Q8_0.gguf': 'e8f7b33278af77da09b48849e37da309c1f9e51eeae18242149d50960a7ad284',
  'Qwen3-1.7B-Q8_0.gguf': '33ca24df20ad69a5ee92cfe8fcbc7bd6fe051353e6b4fed4a46df9eadc33a7d9',
  'Qwen3-4B-Q4_K_M.gguf': 'b781528aec5416114e5415cb856f1b86787515001953f2324b517b98483dc89a',
};

export interface PreviewCatalog {
  catalog: ModelCatalog;
  /** By file name. A file of the catalog that is absent here is a placeholder: a sparse file of zeros. */
  hostPathsByName: Map<string, string>;
}

function describePackagedOcrData(file: ModelFile): { file: ModelFile; hostPath: string } {
  const language = nodePath.basename(file.name, '.traineddata');
  const hostPath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${file.name}.gz`);
  const bytes = fs.readFileSync(hostPath);
  return {
    hostPath,
    file: { ...file, sizeBytes: bytes.length, sha256: computeSha256(bytes) },
  };
}

/**
 * Uses the catalog's own files where `modelDirectory` has them. Otherwise OCR data comes from npm, the label models
 * are left out, and each language model is a placeholder.
 */
export function createPreviewCatalog(modelDirectory: string | undefined): PreviewCatalog {
  const hostPathsByName = new Map<string, string>();

  function resolveFile(file: ModelFile): ModelFile[] {
    const ownPath = modelDirectory && nodePath.resolve(modelDirectory, file.name);
    if (ownPath && fs.existsSync(ownPath)) {
      hostPathsByName.set(file.name, ownPath);
      return [file];
    }
    if (file.role === 'language-model') return [{ ...file, sha256: PLACEHOLDER_DIGESTS[file.name] }];
    if (file.role !== 'ocr') return [];
    const packagedData = describePackagedOcrData(file);
    hostPathsByName.set(file.name, packagedData.hostPath);
    return [packagedData.file];
  }

  const catalog = { ...MODEL_CATALOG };
  for (const tier of MODEL_TIERS) catalog[tier] = { ...catalog[tier], files: catalog[tier].files.flatMap(resolveFile) };
  return { catalog, hostPathsByName };
}
