// Recordings are 16 kHz mono 16-bit PCM: the recogniser does not resample. WavFile.kt writes this format.
export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
export const WAV_HEADER_BYTES = 44;
