import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { applySourcePatches } from './patch-source';
import { SPEECH_LOG_PATCH } from './with-silent-speech-log';

test('leaves the speech service no log call that could hold recognised text', () => {
  const modulesDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-speech-'));
  const sourcePath = nodePath.join(modulesDirectory, SPEECH_LOG_PATCH.sourcePath);
  fs.cpSync(nodePath.join(__dirname, '../node_modules', SPEECH_LOG_PATCH.sourcePath), sourcePath);

  applySourcePatches(modulesDirectory, [SPEECH_LOG_PATCH]);
  const logCalls = fs.readFileSync(sourcePath, 'utf8').match(/\bLog\.\w\(.*/g);
  fs.rmSync(modulesDirectory, { recursive: true });

  expect(logCalls).toEqual([expect.stringContaining('Found service for package')]);
});
