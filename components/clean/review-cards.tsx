import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '@/hooks/use-navigation';
import { CARD_THUMBNAIL_COUNT } from '@/lib/cleaner/cleaner';
import { getRemovalBytes, type Removal } from '@/lib/cleaner/duplicate-review';
import type { Suggestions } from '@/lib/cleaner/suggestions';
import { sumBy } from '@/lib/collections';

import { SuggestionCard } from './suggestion-card';

interface DuplicatesCardProps {
  volumeId: string;
  copies: Removal[];
  /** False for the copies that have a protection. */
  isSafe: boolean;
}

export function DuplicatesCard({ volumeId, copies, isSafe }: DuplicatesCardProps): ReactElement | null {
  const { t } = useTranslation('clean');
  const navigation = useStackNavigation();
  if (copies.length === 0) return null;
  return (
    <SuggestionCard
      kind="duplicates"
      title={t(isSafe ? 'duplicates' : 'protectedDuplicates')}
      subtitle={`${t('exactCopyCount', { count: copies.length })} · ${t(isSafe ? 'newestIsKept' : 'youChoose')}`}
      sizeBytes={getRemovalBytes(copies)}
      isSafe={isSafe}
      files={copies.slice(0, CARD_THUMBNAIL_COUNT).map(({ file }) => file)}
      onPress={() => navigation.navigate('Duplicates', { volumeId })}
    />
  );
}

/** The cards whose files only the user can judge. */
export function ReviewCards({ volumeId, suggestions }: { volumeId: string; suggestions: Suggestions }): ReactElement {
  const { t } = useTranslation('clean');
  const navigation = useStackNavigation();
  const { protectedCopies, largeFiles, chatMedia } = suggestions;
  return (
    <>
      <DuplicatesCard volumeId={volumeId} copies={protectedCopies} isSafe={false} />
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
