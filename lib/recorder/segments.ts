import type { FileInfo } from '@/lib/files/file-info';
import { readFileRange } from '@/lib/files/read-file-range';
import type { FileSystem } from '@/lib/services/core/file-system';

import { BYTES_PER_SAMPLE, BYTES_PER_SECOND, WAV_HEADER_BYTES } from './wav-format';

// The recogniser reports no position, and a long silence ends its session. Segments give progress and contain that.
const MAX_SEGMENT_BYTES = 30 * BYTES_PER_SECOND;
const SEARCH_WINDOW_BYTES = 4 * BYTES_PER_SECOND;
const FRAME_BYTES = BYTES_PER_SECOND / 5;

/** Returns the offset of the middle of the quietest frame. */
function findQuietestOffset(bytes: Uint8Array): number {
  const samples = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let quietest = { frameOffset: 0, amplitudeSum: Infinity };
  for (let frameOffset = 0; frameOffset + FRAME_BYTES <= bytes.length; frameOffset += FRAME_BYTES) {
    let amplitudeSum = 0;
    for (let offset = frameOffset; offset < frameOffset + FRAME_BYTES; offset += BYTES_PER_SAMPLE) {
      amplitudeSum += Math.abs(samples.getInt16(offset, true));
    }
    if (amplitudeSum <= quietest.amplitudeSum) quietest = { frameOffset, amplitudeSum };
  }
  return quietest.frameOffset + FRAME_BYTES / 2;
}

/** Returns the end of the segment that starts at `startOffset` of the PCM data. It lies in a pause, between words. */
export async function findSegmentEnd(fileSystem: FileSystem, file: FileInfo, startOffset: number): Promise<number> {
  const dataBytes = file.sizeBytes - WAV_HEADER_BYTES;
  if (dataBytes - startOffset <= MAX_SEGMENT_BYTES) return dataBytes;
  const windowOffset = startOffset + MAX_SEGMENT_BYTES - SEARCH_WINDOW_BYTES;
  const windowBytes = await readFileRange(fileSystem, file.path, WAV_HEADER_BYTES + windowOffset, SEARCH_WINDOW_BYTES);
  return windowOffset + findQuietestOffset(windowBytes);
}
