import { trainClassifier } from '@/training/train-classifier';

import { predictLabel } from './linear-classifier';

describe('trainClassifier', () => {
  const labels = ['colour', 'animal'];
  const examples = [
    { features: ['red', 'the'], label: 'colour' },
    { features: ['dog', 'the'], label: 'animal' },
  ];

  test('learns which feature decides the label', () => {
    expect(predictLabel(trainClassifier(labels, examples, 101), ['dog', 'unseen']).label).toBe('animal');
  });

  test('gives the same weights on every run', () => {
    expect(trainClassifier(labels, examples, 101)).toEqual(trainClassifier(labels, examples, 101));
  });
});
