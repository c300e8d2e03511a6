import type { Catalog } from '@/data/translations/catalog';

export const ARCHIVES_ERRORS = {} as const satisfies Catalog;
