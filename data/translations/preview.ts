import type { Catalog } from './catalog';

export const PREVIEW_MESSAGES = {} as const satisfies Catalog;
