export type ModelsServices = object;
