import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { PreviewServices } from '@/lib/services/preview';

export type PreviewStandIns = PreviewServices;

export function createPreviewStandIns(_context: StandInContext): PreviewStandIns {
  return {};
}
