import type { Catalog } from './catalog';

export const WIDGETS_MESSAGES = {} as const satisfies Catalog;
