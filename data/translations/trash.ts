import type { Catalog } from './catalog';

export const TRASH_MESSAGES = {} as const satisfies Catalog;
