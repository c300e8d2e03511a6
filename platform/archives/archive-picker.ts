import { CachesDirectoryPath, exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';

import { convertUriToPath, joinPath } from '@/lib/files/paths';
import { makeNameValid } from '@/lib/operations/names';
import type { ArchivePicker } from '@/lib/services/archives/archive-picker';

/** Holds the latest copy only. */
const COPY_DIRECTORY = joinPath(CachesDirectoryPath, 'picked-archive');

export const archivePicker: ArchivePicker = {
  async pickArchive() {
    // Providers disagree about the MIME types of archives, and the format is recognised by content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name }] = assets;
    if (await exists(COPY_DIRECTORY)) await unlink(COPY_DIRECTORY);
    await mkdir(COPY_DIRECTORY);
    // The picker's copy has a random name, and the extracted directory is named after the archive.
    const path = joinPath(COPY_DIRECTORY, makeNameValid(name));
    await moveFile(convertUriToPath(uri), path);
    return path;
  },
};
