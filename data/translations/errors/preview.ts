import type { Catalog } from '@/data/translations/catalog';

export const PREVIEW_ERRORS = {} as const satisfies Catalog;
