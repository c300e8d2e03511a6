import type { Catalog } from './catalog';

export const SETTINGS_MESSAGES = {} as const satisfies Catalog;
