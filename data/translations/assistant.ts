import type { Catalog } from './catalog';

export const ASSISTANT_MESSAGES = {} as const satisfies Catalog;
