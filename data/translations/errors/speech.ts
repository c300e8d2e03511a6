import type { Catalog } from '@/data/translations/catalog';

export const SPEECH_ERRORS = {} as const satisfies Catalog;
