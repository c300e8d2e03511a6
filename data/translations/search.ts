import type { Catalog } from './catalog';

export const SEARCH_MESSAGES = {} as const satisfies Catalog;
