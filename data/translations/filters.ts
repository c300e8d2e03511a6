import type { Catalog } from './catalog';

export const FILTERS_MESSAGES = {} as const satisfies Catalog;
