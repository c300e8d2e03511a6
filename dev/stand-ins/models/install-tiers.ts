import fs from 'node:fs';
import nodePath from 'node:path';

import type { ModelTier } from '@/data/model-catalog';
import type { SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { ModelVerifier } from '@/lib/ai/models/model-verifier';
import { SharedModelDirectory } from '@/lib/ai/models/shared-model-directory';

/** Puts the preview catalog's files of `tiers` on the phone, as an earlier download would have left them. */
export async function installTiers({ services, storage }: SimulatedPhone, ...tiers: ModelTier[]): Promise<void> {
  const { catalog, hostPathsByName } = services.modelSource.previewCatalog;
  const directory = new SharedModelDirectory(services, INTERNAL_ROOT);
  const files = tiers.flatMap((tier) => catalog[tier].files);
  for (const file of files) {
    const hostPath = storage.resolveHostPath(directory.getFilePath(file));
    const sourcePath = hostPathsByName.get(file.name);
    fs.mkdirSync(nodePath.dirname(hostPath), { recursive: true });
    if (sourcePath) fs.copyFileSync(sourcePath, hostPath);
    else fs.writeFileSync(hostPath, '');
    fs.truncateSync(hostPath, file.sizeBytes);
    await new ModelVerifier(services, directory).markVerified(file);
  }
  const { ownDigests } = await directory.readMarkers();
  await directory.writeOwnMarker([...ownDigests, ...files.map((file) => file.sha256)]);
}
