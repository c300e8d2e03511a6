import type { ModelsServices } from '@/lib/services/models';

export function createModelsAdapters(): ModelsServices {
  return {};
}
