import type { Catalog } from './catalog';

export const TRANSFERS_MESSAGES = {} as const satisfies Catalog;
