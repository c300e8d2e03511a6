import type { Catalog } from './catalog';

export const CLEAN_MESSAGES = {} as const satisfies Catalog;
