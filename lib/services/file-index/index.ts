export type FileIndexServices = object;
