// The Node counterpart of the Kotlin core's image loops. tests/contracts/gray-image/ holds both to the same cases.

export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const WHITE = 255;
const BOX_RADIUS = 20;
const MAX_SKEW_HALF_DEGREES = 30;
const MAX_SKEW_SAMPLE_COUNT = 100_000;
const TILE_SIDE_PIXELS = 16;
const STROKE_CONTRAST = 24;

/** True for a dark-mode screenshot: its median is below 64 and one level covers over 30% of it. */
function hasDarkBackground({ pixels }: GrayImage): boolean {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index += 1) histogram[pixels[index]] += 1;
  const darkPixelCount = histogram.subarray(0, 64).reduce((sum, pixelCount) => sum + pixelCount);
  return darkPixelCount > pixels.length / 2 && Math.max(...histogram) > 0.3 * pixels.length;
}

function computeIntegralImage({ width, height, pixels }: GrayImage): Uint32Array {
  const stride = width + 1;
  const sums = new Uint32Array(stride * (height + 1));
  for (let y = 0; y < height; y += 1) {
    let rowSum = 0;
    for (let x = 0; x < width; x += 1) {
      rowSum += pixels[y * width + x];
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + rowSum;
    }
  }
  return sums;
}

/** Removes shadows: divides each pixel by its 41×41 box mean and maps the ratios 0.4–0.9 to 0–255. */
function flattenBackground(image: GrayImage): GrayImage {
  const { width, height, pixels } = image;
  const { min, max, floor } = Math;
  const sums = computeIntegralImage(image);
  const stride = width + 1;
  const output = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y += 1) {
    const top = max(y - BOX_RADIUS, 0);
    const bottom = min(y + BOX_RADIUS + 1, height);
    for (let x = 0; x < width; x += 1) {
      const left = max(x - BOX_RADIUS, 0);
      const right = min(x + BOX_RADIUS + 1, width);
      const sum =
        sums[bottom * stride + right] -
        sums[top * stride + right] -
        sums[bottom * stride + left] +
        sums[top * stride + left];
      const ratio = ((pixels[y * width + x] + 1) * (bottom - top) * (right - left)) / (sum + 1);
      output[y * width + x] = min(max(floor((ratio - 0.4) * 2 * WHITE), 0), WHITE);
    }
  }
  return { width, height, pixels: output };
}

function sampleDarkPixels({ pixels }: GrayImage): number[] {
  const darkIndexes: number[] = [];
  for (let index = 0; index < pixels.length; index += 1) if (pixels[index] < 128) darkIndexes.push(index);
  const step = 1 + Math.floor(darkIndexes.length / MAX_SKEW_SAMPLE_COUNT);
  return darkIndexes.filter((_pixelIndex, sampleIndex) => sampleIndex % step === 0);
}

/** Sums the squared differences between adjacent rows of dark pixels, with the rows sheared by `degrees`. */
function scoreSkew({ width, height }: GrayImage, darkIndexes: number[], degrees: number): number {
  const { floor } = Math;
  const slope = Math.tan((degrees * Math.PI) / 180);
  const rowSums = new Int32Array(height + 2 * width);
  for (const index of darkIndexes) rowSums[floor(floor(index / width) - (index % width) * slope + width)] += 1;
  let score = 0;
  for (let row = 1; row < rowSums.length; row += 1) score += (rowSums[row] - rowSums[row - 1]) ** 2;
  return score;
}

/** Returns the clockwise angle of the text lines, within ±15° in steps of 0.5°. */
export function estimateSkewDegrees(image: GrayImage): number {
  const darkIndexes = sampleDarkPixels(image);
  let best = { degrees: 0, score: scoreSkew(image, darkIndexes, 0) };
  for (let halfDegrees = -MAX_SKEW_HALF_DEGREES; halfDegrees <= MAX_SKEW_HALF_DEGREES; halfDegrees += 1) {
    const score = scoreSkew(image, darkIndexes, halfDegrees / 2);
    if (score > best.score) best = { degrees: halfDegrees / 2, score };
  }
  return best.degrees;
}

/** Rotates counter-clockwise with bilinear sampling, onto a white canvas that holds the whole image. */
function rotateImage({ width, height, pixels }: GrayImage, degrees: number): GrayImage {
  const { abs, ceil, floor } = Math;
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const outputWidth = ceil(width * cos + height * abs(sin));
  const outputHeight = ceil(height * cos + width * abs(sin));
  const output = new Uint8Array(outputWidth * outputHeight).fill(WHITE);
  for (let y = 0; y < outputHeight; y += 1) {
    for (let x = 0; x < outputWidth; x += 1) {
      const sourceX = (x - outputWidth / 2) * cos - (y - outputHeight / 2) * sin + width / 2;
      const sourceY = (x - outputWidth / 2) * sin + (y - outputHeight / 2) * cos + height / 2;
      if (sourceX < 0 || sourceY < 0 || sourceX >= width - 1 || sourceY >= height - 1) continue;
      const index = floor(sourceY) * width + floor(sourceX);
      const weightX = sourceX - floor(sourceX);
      const upper = pixels[index] + (pixels[index + 1] - pixels[index]) * weightX;
      const lower = pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * weightX;
      output[y * outputWidth + x] = upper + (lower - upper) * (sourceY - floor(sourceY)) + 0.5;
    }
  }
  return { width: outputWidth, height: outputHeight, pixels: output };
}

/** Returns level, dark text on a white background. */
export function prepareForOcr(image: GrayImage): GrayImage {
  const pixels = hasDarkBackground(image) ? image.pixels.map((level) => WHITE - level) : image.pixels;
  const flatImage = flattenBackground({ ...image, pixels });
  const skewDegrees = estimateSkewDegrees(flatImage);
  return skewDegrees === 0 ? flatImage : rotateImage(flatImage, skewDegrees);
}

/** Text has many sharp edges beside a flat background; foliage has no flat area and an outline has few edges. */
function isTextTile({ width, pixels }: GrayImage, left: number, top: number): boolean {
  let edgeCount = 0;
  let flatCount = 0;
  for (let y = top; y < top + TILE_SIDE_PIXELS; y += 1) {
    for (let x = left; x < left + TILE_SIDE_PIXELS; x += 1) {
      const difference = Math.abs(pixels[y * width + x + 1] - pixels[y * width + x]);
      if (difference >= STROKE_CONTRAST) edgeCount += 1;
      if (difference <= 2) flatCount += 1;
    }
  }
  return edgeCount >= 36 && flatCount >= 88;
}

/** Returns the share of 16×16 tiles that have the texture of text. */
export function measureTextCoverage(image: GrayImage): number {
  let tileCount = 0;
  let textTileCount = 0;
  for (let top = 0; top + TILE_SIDE_PIXELS <= image.height; top += TILE_SIDE_PIXELS) {
    for (let left = 0; left + TILE_SIDE_PIXELS < image.width; left += TILE_SIDE_PIXELS) {
      tileCount += 1;
      if (isTextTile(image, left, top)) textTileCount += 1;
    }
  }
  return textTileCount / Math.max(tileCount, 1);
}
