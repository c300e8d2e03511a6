import { MODEL_TIERS, type ModelCatalog } from '@/data/model-catalog';

/** Returns `catalog` with the URL of each file replaced by `baseUrl/name`. */
export function rebaseCatalog(catalog: ModelCatalog, baseUrl: string): ModelCatalog {
  const rebasedCatalog = { ...catalog };
  for (const tier of MODEL_TIERS) {
    const files = catalog[tier].files.map((file) => ({ ...file, url: `${baseUrl.replace(/\/$/, '')}/${file.name}` }));
    rebasedCatalog[tier] = { ...catalog[tier], files };
  }
  return rebasedCatalog;
}
