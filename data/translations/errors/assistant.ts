import type { Catalog } from '@/data/translations/catalog';

export const ASSISTANT_ERRORS = {} as const satisfies Catalog;
