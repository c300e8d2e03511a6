import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { AssistantServices } from '@/lib/services/assistant';

export type AssistantStandIns = AssistantServices;

export function createAssistantStandIns(_context: StandInContext): AssistantStandIns {
  return {};
}
