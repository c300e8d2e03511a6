import type { Catalog } from './catalog';

export const FILE_ACTIONS_MESSAGES = {} as const satisfies Catalog;
