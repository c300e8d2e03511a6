import type { Catalog } from './catalog';

export const BROWSE_MESSAGES = {} as const satisfies Catalog;
