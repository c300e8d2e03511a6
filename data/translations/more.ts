import type { Catalog } from './catalog';

export const MORE_MESSAGES = {} as const satisfies Catalog;
