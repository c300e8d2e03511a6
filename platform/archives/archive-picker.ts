import { moveFile } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';

import { convertUriToPath, getParentPath, joinPath } from '@/lib/files/paths';
import type { ArchivePicker } from '@/lib/services/archives/archive-picker';

export const archivePicker: ArchivePicker = {
  async pickArchive() {
    // Providers disagree about the MIME types of archives, and the format is recognised by content.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name }] = assets;
    // The copy has a random name, and the extracted directory is named after the archive.
    const copyPath = convertUriToPath(uri);
    const path = joinPath(getParentPath(copyPath), name.replaceAll('/', '_'));
    await moveFile(copyPath, path);
    return path;
  },
};
