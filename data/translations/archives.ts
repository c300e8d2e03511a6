import type { Catalog } from './catalog';

export const ARCHIVES_MESSAGES = {} as const satisfies Catalog;
