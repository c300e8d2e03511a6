import type { Catalog } from './catalog';

export const RECORDER_MESSAGES = {} as const satisfies Catalog;
