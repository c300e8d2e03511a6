export type BrowseServices = object;
