import { copyLibrarySources } from '@/tests/plugins/copy-library-sources';

import { applySourcePatches } from './patch-source';
import { SPEECH_LOG_PATCH } from './with-silent-speech-log';

test('leaves the speech service no log call that could hold recognised text', () => {
  const { modulesDirectory, readSources } = copyLibrarySources([SPEECH_LOG_PATCH]);

  applySourcePatches(modulesDirectory, [SPEECH_LOG_PATCH]);

  expect(readSources().match(/\bLog\.\w\(.*/g)).toEqual([expect.stringContaining('Found service for package')]);
});
