import type { Catalog } from './catalog';

export const NEARBY_MESSAGES = {} as const satisfies Catalog;
