import type { Catalog } from './catalog';

export const ANSWERS_MESSAGES = {} as const satisfies Catalog;
