import type { Catalog } from '@/data/translations/catalog';

export const MODELS_ERRORS = {} as const satisfies Catalog;
