export type OperationsServices = object;
