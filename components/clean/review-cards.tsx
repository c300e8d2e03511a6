import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { hasOnlyProtectedCopies, type Suggestions } from '@/lib/cleaner/suggestions';
import { sumBy } from '@/lib/collections';

import { SuggestionCard } from './suggestion-card';

interface CardProps {
  volumeId: string;
  suggestions: Suggestions;
}

/** Its badge is the part that is safe to free, or the size of all copies when none of them is. */
export function DuplicatesCard({ volumeId, suggestions }: CardProps): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const navigation = useStackNavigation();
  const { duplicateGroups, safeRemovals } = suggestions;
  const copies = duplicateGroups.flatMap((group) => group.copies);
  const [allBytes, safeBytes] = [copies, safeRemovals.duplicates].map((removals) =>
    sumBy(removals, ({ file }) => file.sizeBytes),
  );
  const reviewBytes = allBytes - safeBytes;
  const safeDetail = reviewBytes > 0 ? t('moreToReview', { size: formatBytes(reviewBytes) }) : t('newestIsKept');
  const detail = safeBytes > 0 ? safeDetail : t('youChoose');
  return (
    <SuggestionCard
      kind="duplicates"
      title={t('duplicates')}
      subtitle={`${t('exactCopyCount', { count: copies.length })} · ${detail}`}
      sizeBytes={safeBytes || allBytes}
      isSafe={safeBytes > 0}
      files={duplicateGroups.map((group) => group.keptFile)}
      onPress={() => navigation.navigate('Duplicates', { volumeId })}
    />
  );
}

/** The cards whose files only the user can judge. */
export function ReviewCards({ volumeId, suggestions }: CardProps): ReactElement {
  const { t } = useTranslation('clean');
  const navigation = useStackNavigation();
  const { largeFiles, chatMedia } = suggestions;
  return (
    <>
      {hasOnlyProtectedCopies(suggestions) && <DuplicatesCard volumeId={volumeId} suggestions={suggestions} />}
      {largeFiles.length > 0 && (
        <SuggestionCard
          kind="largeFiles"
          title={t('largeFiles')}
          subtitle={t('largeFileCount', { count: largeFiles.length })}
          sizeBytes={sumBy(largeFiles, (file) => file.sizeBytes)}
          files={largeFiles}
          onPress={() => navigation.navigate('SuggestedFiles', { volumeId, kind: 'largeFiles' })}
        />
      )}
      {chatMedia.fileCount > 0 && (
        <SuggestionCard
          kind="chatMedia"
          title={t('chatMedia')}
          subtitle={t('chatFileCount', { count: chatMedia.fileCount })}
          sizeBytes={chatMedia.totalBytes}
          files={chatMedia.largestFiles}
          onPress={() => navigation.navigate('ChatMedia', { volumeId })}
        />
      )}
    </>
  );
}
