import type { AssistantServices } from '@/lib/services/assistant';

export function createAssistantAdapters(): AssistantServices {
  return {};
}
