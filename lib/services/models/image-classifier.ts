/** Runs the TFLite models on an image file. A file that cannot be decoded rejects with `content_unreadable`. */
export interface ImageClassifier {
  /** Returns MobileNet's 1,001 scores, each in units of 1/256. */
  classifyImage(path: string, modelPath: string): Promise<Uint8Array>;
  /** Returns the share of pixels that DeepLab assigns to a person, from 0 to 1. */
  measurePersonCoverage(path: string, modelPath: string): Promise<number>;
  /** Frees the models' memory. The next call loads them again. */
  releaseModels(): Promise<void>;
}
