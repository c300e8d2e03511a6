// OcrPreprocessingTest.kt runs the same cases. The expected figures pin both implementations to one result.
import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';

import cases from '@/tests/contracts/gray-image/cases.json';

import { estimateSkewDegrees, measureTextCoverage, prepareForOcr } from './gray-image';

describe.each(cases)('$name', ({ name, width, height, ...expected }) => {
  const pixels = new Uint8Array(gunzipSync(fs.readFileSync(`tests/contracts/gray-image/${name}.gray.gz`)));
  const image = { width, height, pixels };

  test('has the expected text coverage', () => {
    expect(measureTextCoverage(image)).toBeCloseTo(expected.textCoverage, 3);
  });

  test('has the expected rotation and ink after preparation', () => {
    const preparedImage = prepareForOcr(image);
    const darkShare = preparedImage.pixels.filter((level) => level < 128).length / preparedImage.pixels.length;

    expect([preparedImage.width, estimateSkewDegrees(preparedImage)]).toEqual([
      expected.preparedWidth,
      expected.preparedSkewDegrees,
    ]);
    expect(darkShare).toBeCloseTo(expected.preparedDarkShare, 3);
  });
});
