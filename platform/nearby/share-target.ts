import { requireNativeModule, type NativeModule } from 'expo';

import type { FileInfo } from '@/lib/files/file-info';
import type { ShareTarget } from '@/lib/services/nearby/share-target';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class ShareTargetModule extends NativeModule<{ onShare(): void }> {
  takeSharedDocuments(): NativeResult<FileInfo[] | null>;
}

const shareTargetModule = requireNativeModule<ShareTargetModule>('AlmariShareTarget');

export const shareTarget: ShareTarget = {
  takeSharedDocuments: () => unwrapNativeResult(shareTargetModule.takeSharedDocuments()),
  subscribeToShares(listener) {
    const subscription = shareTargetModule.addListener('onShare', listener);
    return () => subscription.remove();
  },
};
