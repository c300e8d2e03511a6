import type { OperationsServices } from '@/lib/services/operations';

export function createOperationsAdapters(): OperationsServices {
  return {};
}
