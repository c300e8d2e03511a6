export type PreviewServices = object;
