import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import type { DirectoryListing } from '@/hooks/use-directory';
import { useUpdateSettings } from '@/hooks/use-settings';
import { hasErrorCode } from '@/lib/errors';

interface DirectoryPlaceholderProps {
  listing: DirectoryListing;
  /** `undefined` at the root of a volume. */
  onGoUp: (() => void) | undefined;
  /** `undefined` on a read-only volume. */
  onCreateDirectory: (() => void) | undefined;
}

/** Says why a directory shows no rows. */
export function DirectoryPlaceholder({ listing, onGoUp, onCreateDirectory }: DirectoryPlaceholderProps): ReactElement {
  const { t } = useTranslation(['browse', 'fileActions']);
  const updateSettings = useUpdateSettings();
  const { allEntries, error, refreshListing } = listing;
  const goUp: ButtonProps | undefined = onGoUp && { label: t('goUp'), onPress: onGoUp };

  if (hasErrorCode(error, 'permission_denied', 'not_found')) {
    const cause = error.code === 'not_found' ? 'missing' : 'unreadable';
    return (
      <EmptyState
        icon="folder"
        accent="grey"
        cornerIcon={cause === 'missing' ? 'question-mark' : 'lock'}
        cornerAccent="orange"
        title={t(`${cause}Title`)}
        message={t(`${cause}Message`)}
        action={goUp}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={() => void refreshListing()} />;
  if (!allEntries) return <SkeletonRows />;

  const hiddenCount = allEntries.filter(({ name }) => name !== TRASH_DIRECTORY_NAME).length;

  function describeEmptiness(): { message: string; action: ButtonProps | undefined } {
    if (hiddenCount > 0) {
      const action = { label: t('showHidden'), onPress: () => updateSettings({ showHidden: true }) };
      return { message: t('onlyHidden', { count: hiddenCount }), action };
    }
    if (!onCreateDirectory) return { message: t('emptyReadOnlyMessage'), action: goUp };
    return { message: t('emptyMessage'), action: { label: t('fileActions:newDirectory'), onPress: onCreateDirectory } };
  }

  return <EmptyState icon="folder-open" accent="yellow" title={t('emptyTitle')} {...describeEmptiness()} />;
}
