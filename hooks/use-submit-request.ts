import { useMutation } from '@tanstack/react-query';

import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import type { SortOrder } from '@/lib/browse/sort-files';
import { createId } from '@/lib/create-id';
import { AppError } from '@/lib/errors';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Query } from '@/lib/history/query';
import { parseFollowUp } from '@/lib/intent/parse-follow-up';
import { findShownRows, requiresShownResult } from '@/lib/requests/shown-rows';
import { resolveSourceDirectory } from '@/lib/requests/source-directories';

import { useSaveQuery } from './use-history';
import { useFormatters, useRequestLanguage } from './use-locale';
import { useStackNavigation } from './use-navigation';
import { useOpenFile } from './use-open-file';
import { useRunAction } from './use-run-action';

export interface ShownResult {
  filters: FileFilters;
  sortOrder: SortOrder | null;
}

export interface RequestInput {
  text: string;
  viaVoice?: boolean;
  /** The result on screen, which `text` may refine or act on. */
  shownResult?: ShownResult;
  /** Set for a rerun from the history. A reply does not open another app twice for one id. */
  id?: Query['id'];
  createdAt?: Query['createdAt'];
}

interface RequestSubmitter {
  isSubmitting: boolean;
  /** Parses the request, opens its result and adds it to the history. `onSuccess` is not called for a refusal. */
  submitRequest(input: RequestInput, options?: { onSuccess(): void }): void;
}

export function useSubmitRequest(): RequestSubmitter {
  const { fileIndex, languageAssistant } = useRuntime();
  const navigation = useStackNavigation();
  const openFile = useOpenFile();
  const language = useRequestLanguage();
  const saveQuery = useSaveQuery();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const { formatError } = useFormatters();

  async function openResult(input: RequestInput): Promise<void> {
    const { text, viaVoice = false, shownResult, id = createId(), createdAt = Date.now() } = input;
    if (text.length > MAX_REQUEST_LENGTH) throw new AppError('request_too_long', { maxLength: MAX_REQUEST_LENGTH });
    const options = { now: new Date(), language };
    if (!shownResult && requiresShownResult(text, options)) throw new AppError('no_shown_result');
    const followUp = shownResult && parseFollowUp(text, shownResult.filters, options);
    const intent =
      followUp ?? (await resolveSourceDirectory(fileIndex, await languageAssistant.parseRequest(text, options)));
    const namedRows = shownResult && (await findShownRows(fileIndex, intent, shownResult.sortOrder));
    if (namedRows && intent.kind === 'search') return openFile(namedRows[0]);
    const query: Query = { id, text, language: intent.language, viaVoice, intent, namedRows, createdAt };
    if (followUp?.kind === 'file_action' && followUp.order === null) query.sortOrder = shownResult?.sortOrder;
    if (intent.action === 'duplicates') navigation.push('Duplicates', { filters: intent.filters });
    else if (intent.referral === 'trash') navigation.push('Trash');
    else navigation.push('Result', { query });
    // A follow-up means nothing without the result that it followed.
    if (!followUp) runAction(() => saveQuery(query));
  }

  const { isPending, mutate } = useMutation({
    mutationFn: openResult,
    onError: (error) => showSnackbar({ text: formatError(error) }),
  });
  return { isSubmitting: isPending, submitRequest: mutate };
}
