import type { Catalog } from './catalog';

export const PHONE_STATUS_MESSAGES = {} as const satisfies Catalog;
