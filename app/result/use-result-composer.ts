import { useComposer, type ComposerController } from '@/components/ask/use-composer';
import { useConfirmedScreenRemoval } from '@/components/files/use-confirmed-dismiss';
import type { ShownResult } from '@/hooks/use-submit-request';
import type { Query } from '@/lib/history/query';

/** The composer below the result of `query`. Leaving the screen asks first when it holds text that the user typed. */
export function useResultComposer(query: Query, shownResult?: ShownResult): ComposerController {
  const composer = useComposer(shownResult);
  const text = composer.composerProps.text.trim();
  useConfirmedScreenRemoval(text !== '' && text !== query.text);
  return composer;
}
