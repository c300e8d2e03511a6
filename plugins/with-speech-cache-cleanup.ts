import type { ConfigPlugin } from 'expo/config-plugins';

import { withSourcePatches, type SourcePatch } from './patch-source';

/** expo-speech-recognition leaves an empty cache file after each continuous session, and the wake phrase runs many. */
export const SPEECH_CACHE_PATCH: SourcePatch = {
  sourcePath: 'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoAudioRecorder.kt',
  original: 'tempFileOutputStream.close()',
  replacement: 'tempFileOutputStream.close()\n        if (outputFilePath == null) tempPcmFile.delete()',
};

const withSpeechCacheCleanup: ConfigPlugin = (config) => withSourcePatches(config, [SPEECH_CACHE_PATCH]);

export default withSpeechCacheCleanup;
