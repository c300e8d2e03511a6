import { GIB } from '@/constants/limits';

/** The used 40 GiB are about 13 of sample files, 16 of sample apps and 11 for Android. */
export const SAMPLE_CAPACITY = { totalBytes: 64 * GIB, freeBytes: 24 * GIB };
