import type { PreviewServices } from '@/lib/services/preview';

export function createPreviewAdapters(): PreviewServices {
  return {};
}
