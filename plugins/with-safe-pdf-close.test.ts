import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { applySourcePatches } from './patch-source';
import { PDF_CLOSE_PATCH } from './with-safe-pdf-close';

test('the PDF view overrides recycle once, however often prebuild runs', () => {
  const modulesDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-pdf-'));
  const sourcePath = nodePath.join(modulesDirectory, PDF_CLOSE_PATCH.sourcePath);
  fs.cpSync(nodePath.join(__dirname, '../node_modules', PDF_CLOSE_PATCH.sourcePath), sourcePath);

  applySourcePatches(modulesDirectory, [PDF_CLOSE_PATCH, PDF_CLOSE_PATCH]);
  const overrides = fs.readFileSync(sourcePath, 'utf8').match(/void recycle\(/g);
  fs.rmSync(modulesDirectory, { recursive: true });

  expect(overrides).toHaveLength(1);
});
