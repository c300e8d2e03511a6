import { copyLibrarySources } from '@/tests/plugins/copy-library-sources';

import { applySourcePatches } from './patch-source';
import { PDF_CLOSE_PATCH } from './with-safe-pdf-close';

test('the PDF view overrides recycle once, however often prebuild runs', () => {
  const { modulesDirectory, readSources } = copyLibrarySources([PDF_CLOSE_PATCH]);

  applySourcePatches(modulesDirectory, [PDF_CLOSE_PATCH, PDF_CLOSE_PATCH]);

  expect(readSources().match(/void recycle\(/g)).toHaveLength(1);
});
