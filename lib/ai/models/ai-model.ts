import { MODEL_TIERS, type ModelTier, type TierSpecification } from '@/data/model-catalog';
import { sumBy } from '@/lib/collections';
import type { ErrorDetails } from '@/lib/errors';

// Android and the other apps need the rest of the memory.
const MAX_MEMORY_SHARE = 0.5;
const RECOMMENDED_MEMORY_SHARE = 0.3;

export type AiModelState = 'absent' | 'downloading' | 'paused' | 'verifying' | 'ready' | 'failed';
export type Incompatibility = 'memory' | 'processor';

export interface AiModel extends TierSpecification {
  tier: ModelTier;
  sizeBytes: number;
  state: AiModelState;
  /** The bytes on the phone, a sibling app's copies included. */
  downloadedBytes: number;
  error: ErrorDetails | null;
  /** Why the tier cannot run on this phone. */
  incompatibility: Incompatibility | null;
  /** The other apps that use its files. */
  siblingAppNames: string[];
}

export interface PhoneCapabilities {
  totalMemoryBytes: number;
  supportsLanguageModels: boolean;
}

function findIncompatibility(ramBytes: number, phone: PhoneCapabilities): Incompatibility | null {
  if (!phone.supportsLanguageModels) return 'processor';
  return ramBytes > MAX_MEMORY_SHARE * phone.totalMemoryBytes ? 'memory' : null;
}

export function createAbsentModel(
  tier: ModelTier,
  specification: TierSpecification,
  phone: PhoneCapabilities,
): AiModel {
  return {
    ...specification,
    tier,
    sizeBytes: sumBy(specification.files, (file) => file.sizeBytes),
    state: 'absent',
    downloadedBytes: 0,
    error: null,
    incompatibility: tier === 'basic' ? null : findIncompatibility(specification.ramBytes, phone),
    siblingAppNames: [],
  };
}

/** Returns the highest tier that needs at most RECOMMENDED_MEMORY_SHARE of the memory and fits in `freeBytes`. */
export function recommendTier(models: AiModel[], totalMemoryBytes: number, freeBytes: number): ModelTier {
  const suitableModels = models.filter(
    (model) =>
      !model.incompatibility &&
      model.ramBytes <= RECOMMENDED_MEMORY_SHARE * totalMemoryBytes &&
      model.sizeBytes - model.downloadedBytes <= freeBytes,
  );
  return suitableModels.at(-1)?.tier ?? 'basic';
}

export function isInProgress({ state }: AiModel): boolean {
  return state === 'downloading' || state === 'verifying';
}

export function isTierReady(models: AiModel[], tier: ModelTier): boolean {
  return models.some((model) => model.tier === tier && model.state === 'ready');
}

export function findHighestReadyTier(models: AiModel[]): ModelTier | null {
  return MODEL_TIERS.filter((tier) => isTierReady(models, tier)).at(-1) ?? null;
}

/** Returns the highest ready tier that has a language model. */
export function findLanguageTier(models: AiModel[]): ModelTier | null {
  const tier = findHighestReadyTier(models);
  return tier === 'basic' ? null : tier;
}

/** Returns the tier to get before summaries, answers and plans work: they need a language model and Basic. */
export function findMissingModel(models: AiModel[]): AiModel | undefined {
  if (findLanguageTier(models)) return models.find((model) => model.tier === 'basic' && model.state !== 'ready');
  const languageModels = models.filter((model) => model.tier !== 'basic');
  return languageModels.find(isInProgress) ?? languageModels.at(0);
}
