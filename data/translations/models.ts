import type { Catalog } from './catalog';

export const MODELS_MESSAGES = {} as const satisfies Catalog;
