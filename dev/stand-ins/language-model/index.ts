import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { LanguageModelServices } from '@/lib/services/language-model';

export type LanguageModelStandIns = LanguageModelServices;

export function createLanguageModelStandIns(_context: StandInContext): LanguageModelStandIns {
  return {};
}
