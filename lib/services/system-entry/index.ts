export type SystemEntryServices = object;
