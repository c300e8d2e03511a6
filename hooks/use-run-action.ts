import { useShowSnackbar } from '@/contexts/snackbar';
import { hasErrorCode } from '@/lib/errors';

import { useFormatters } from './use-locale';

/** Returns a function that starts an async event handler and shows its failure in the snackbar. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const showSnackbar = useShowSnackbar();
  const { formatError } = useFormatters();
  return (action) => {
    action().catch((error: unknown) => {
      if (!hasErrorCode(error, 'cancelled')) showSnackbar({ text: formatError(error) });
    });
  };
}
