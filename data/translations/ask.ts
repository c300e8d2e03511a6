import type { Catalog } from './catalog';

export const ASK_MESSAGES = {} as const satisfies Catalog;
