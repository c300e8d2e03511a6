import {
  applySoftmax,
  getBucket,
  getFeatureValue,
  MAX_WEIGHT_STEPS,
  ZERO_WEIGHT_CODE,
  type LinearClassifier,
} from '@/lib/ai/sentence-model/linear-classifier';

export interface Example<Label> {
  features: string[];
  label: Label;
}

interface HashedExample {
  offsets: number[];
  labelIndex: number;
}

const EPOCH_COUNT = 15;
const INITIAL_LEARNING_RATE = 3;
/** Weights are clipped here, which keeps the quantisation steps small. */
const MAX_WEIGHT = 12;

/** Returns the examples in an order that depends on `epoch` only, so that training is reproducible. */
function shuffleExamples(examples: HashedExample[], epoch: number): HashedExample[] {
  const keyedExamples = examples.map((example, index) => ({
    example,
    key: getBucket(`${index} ${epoch} order`, 65_521),
  }));
  return keyedExamples.sort((left, right) => left.key - right.key).map(({ example }) => example);
}

/** One step of stochastic gradient descent on the cross-entropy. */
function updateWeights(
  weights: Float64Array,
  labelCount: number,
  { offsets, labelIndex }: HashedExample,
  learningRate: number,
): void {
  const featureValue = getFeatureValue(offsets.length);
  const scores = Array.from({ length: labelCount }, (_, index) =>
    offsets.reduce((sum, offset) => sum + weights[offset + index] * featureValue, 0),
  );
  applySoftmax(scores).forEach((probability, index) => {
    const step = learningRate * featureValue * (Number(index === labelIndex) - probability);
    for (const offset of offsets) {
      weights[offset + index] = Math.max(-MAX_WEIGHT, Math.min(MAX_WEIGHT, weights[offset + index] + step));
    }
  });
}

export function trainClassifier<Label extends string>(
  labels: readonly Label[],
  examples: Example<Label>[],
  bucketCount: number,
): LinearClassifier<Label> {
  const hashedExamples = examples.map(({ features, label }) => ({
    offsets: features.map((feature) => getBucket(feature, bucketCount) * labels.length),
    labelIndex: labels.indexOf(label),
  }));
  const weights = new Float64Array(bucketCount * labels.length);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT);
    for (const example of shuffleExamples(hashedExamples, epoch))
      updateWeights(weights, labels.length, example, learningRate);
  }
  const scale = MAX_WEIGHT / MAX_WEIGHT_STEPS;
  const codes = Uint8Array.from(weights, (weight) => ZERO_WEIGHT_CODE + Math.round(weight / scale));
  return { labels, scale, weights: Buffer.from(codes).toString('ascii') };
}
