import type { Catalog } from './catalog';

export const RESULT_MESSAGES = {} as const satisfies Catalog;
