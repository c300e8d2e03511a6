import type { Catalog } from '@/data/translations/catalog';

export const OPERATIONS_ERRORS = {} as const satisfies Catalog;
