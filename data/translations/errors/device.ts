import type { Catalog } from '@/data/translations/catalog';

export const DEVICE_ERRORS = {} as const satisfies Catalog;
