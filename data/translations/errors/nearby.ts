import type { Catalog } from '@/data/translations/catalog';

export const NEARBY_ERRORS = {} as const satisfies Catalog;
