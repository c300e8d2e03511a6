import { copyLibrarySources } from '@/tests/plugins/copy-library-sources';

import { applySourcePatches } from './patch-source';
import { SPEECH_CACHE_PATCH } from './with-speech-cache-cleanup';

test('the patch fits the installed version of expo-speech-recognition', () => {
  const { modulesDirectory, readSources } = copyLibrarySources([SPEECH_CACHE_PATCH]);

  applySourcePatches(modulesDirectory, [SPEECH_CACHE_PATCH]);

  expect(readSources()).toContain(SPEECH_CACHE_PATCH.replacement);
});
