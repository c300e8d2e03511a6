import type { Catalog } from './catalog';

export const VOICE_MESSAGES = {} as const satisfies Catalog;
