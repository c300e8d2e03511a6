export type ArchivesServices = object;
