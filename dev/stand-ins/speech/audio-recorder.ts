import fs from 'node:fs';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import { BYTES_PER_SAMPLE, BYTES_PER_SECOND, SAMPLE_RATE_HZ, WAV_HEADER_BYTES } from '@/lib/recorder/wav-format';
import type { AudioRecorder } from '@/lib/services/speech/audio-recorder';

import { waitForDelay, type MicrophoneStandIn } from './microphone';

const BUFFER_MS = 100;
const BUFFER_BYTES = (BYTES_PER_SECOND * BUFFER_MS) / 1000;
const TONE_HZ = 220;
const TONE_AMPLITUDE = 6000;

/** Records a tone of varying loudness to a real WAV file. */
export interface AudioRecorderStandIn extends AudioRecorder {
  isCallActive: boolean;
}

export function encodeWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF');
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(BYTES_PER_SECOND, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

function createTone(level: number): Int16Array {
  return Int16Array.from(
    { length: BUFFER_BYTES / BYTES_PER_SAMPLE },
    (_, sampleIndex) => level * TONE_AMPLITUDE * Math.sin((2 * Math.PI * TONE_HZ * sampleIndex) / SAMPLE_RATE_HZ),
  );
}

export function createAudioRecorder({ storage }: StandInContext, microphone: MicrophoneStandIn): AudioRecorderStandIn {
  const recorder: AudioRecorderStandIn = {
    isCallActive: false,
    createWav: (path) =>
      mapNodeErrors(path, () => {
        storage.allocateBytes(path, WAV_HEADER_BYTES);
        fs.writeFileSync(storage.resolveWritableHostPath(path), encodeWavHeader(0), { flag: 'wx' });
      }),
    async appendRecording(path, stopSignal, onStatus) {
      const descriptor = await mapNodeErrors(path, () => fs.openSync(storage.resolveWritableHostPath(path), 'r+'));
      let dataBytes = fs.fstatSync(descriptor).size - WAV_HEADER_BYTES;
      try {
        while (!stopSignal.aborted) {
          await microphone.assertCaptureAllowed();
          const seconds = dataBytes / BYTES_PER_SECOND;
          const level = recorder.isCallActive
            ? 0
            : 0.1 + 0.85 * Math.abs(Math.sin(7 * seconds) * Math.cos(2 * seconds));
          if (!recorder.isCallActive) {
            storage.allocateBytes(path, BUFFER_BYTES);
            dataBytes += fs.writeSync(descriptor, createTone(level), 0, BUFFER_BYTES, WAV_HEADER_BYTES + dataBytes);
            fs.writeSync(descriptor, encodeWavHeader(dataBytes), 0, WAV_HEADER_BYTES, 0);
          }
          onStatus({ dataBytes, level, isSilenced: recorder.isCallActive });
          await waitForDelay(BUFFER_MS, stopSignal);
        }
      } finally {
        fs.closeSync(descriptor);
      }
    },
    copyWavSegment: (sourcePath, dataOffset, byteCount, targetPath) =>
      mapNodeErrors(sourcePath, () => {
        const samples = fs.readFileSync(storage.resolveHostPath(sourcePath)).subarray(WAV_HEADER_BYTES + dataOffset);
        const segment = Buffer.concat([encodeWavHeader(byteCount), samples.subarray(0, byteCount)]);
        fs.writeFileSync(storage.resolveWritableHostPath(targetPath), segment);
      }),
  };
  return recorder;
}
