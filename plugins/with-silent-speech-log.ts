import type { ConfigPlugin } from 'expo/config-plugins';

import { withSourcePatches, type SourcePatch } from './patch-source';

/** The body of the `log` helper through which expo-speech-recognition writes every result to logcat. */
export const SPEECH_LOG_PATCH: SourcePatch = {
  sourcePath: 'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  original: 'Log.d("ExpoSpeechService", message)',
  replacement: '// Almari: recognised text is not logged.',
};

const withSilentSpeechLog: ConfigPlugin = (config) => withSourcePatches(config, [SPEECH_LOG_PATCH]);

export default withSilentSpeechLog;
