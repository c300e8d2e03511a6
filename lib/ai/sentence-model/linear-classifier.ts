/** A softmax classifier over hashed features, with one quantised weight a character. */
export interface LinearClassifier<Label extends string> {
  labels: readonly Label[];
  /** The weight of one quantisation step. */
  scale: number;
  /** For each hash bucket, the weight of each label. The string is read in place, so loading decodes nothing. */
  weights: string;
}

export interface Prediction<Label> {
  label: Label;
  probability: number;
}

/** The character code of a zero weight. With MAX_WEIGHT_STEPS, every code is printable ASCII. */
export const ZERO_WEIGHT_CODE = 80;
export const MAX_WEIGHT_STEPS = 45;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the bucket of `feature` by its FNV-1a hash. */
export function getBucket(feature: string, bucketCount: number): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < feature.length; index += 1) hash = Math.imul(hash ^ feature.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0) % bucketCount;
}

/** The input value of each feature, which gives every input the length 1. */
export function getFeatureValue(featureCount: number): number {
  return 1 / Math.sqrt(featureCount);
}

export function applySoftmax(scores: number[]): number[] {
  const maxScore = Math.max(...scores);
  const exponentials = scores.map((score) => Math.exp(score - maxScore));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

export function predictLabel<Label extends string>(
  { labels, scale, weights }: LinearClassifier<Label>,
  features: string[],
): Prediction<Label> {
  const stepSums = labels.map(() => 0);
  for (const feature of features) {
    const offset = getBucket(feature, weights.length / labels.length) * labels.length;
    for (let index = 0; index < labels.length; index += 1) {
      stepSums[index] += weights.charCodeAt(offset + index) - ZERO_WEIGHT_CODE;
    }
  }
  const probabilities = applySoftmax(stepSums.map((sum) => sum * scale * getFeatureValue(features.length)));
  const probability = Math.max(...probabilities);
  return { label: labels[probabilities.indexOf(probability)], probability };
}
