import { getDocumentAsync } from 'expo-document-picker';

import type { ArchivePicker } from '@/lib/services/archives/archive-picker';

export const archivePicker: ArchivePicker = {
  async pickArchive() {
    // Providers disagree about the MIME types of archives. The library's own copy would run on the main thread.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets && { uri: assets[0].uri, name: assets[0].name };
  },
};
