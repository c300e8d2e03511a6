import { getDocumentAsync } from 'expo-document-picker';

import { truncateToSeconds } from '@/lib/files/file-info';
import type { DocumentPicker } from '@/lib/services/browse/document-picker';

export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    // The library's own copy runs on the main thread, without progress or cancellation.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, size, lastModified }) => ({
      path: uri,
      name,
      isDirectory: false,
      sizeBytes: size ?? 0,
      modifiedAt: truncateToSeconds(lastModified),
    }));
  },
};
