import type { Catalog } from '@/data/translations/catalog';

export const LANGUAGE_MODEL_ERRORS = {} as const satisfies Catalog;
