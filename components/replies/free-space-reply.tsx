import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { PendingSuggestions } from '@/components/clean/pending-suggestions';
import { PlanCard } from '@/components/clean/plan-card';
import { ReviewCards } from '@/components/clean/review-cards';
import { ScanProgress } from '@/components/clean/scan-progress';
import { CLEAN_ILLUSTRATION, SuggestionCard } from '@/components/clean/suggestion-card';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useFreeSpacePlan } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { chooseFilesToMove } from '@/lib/cleaner/free-space-plan';
import { hasFilesToReview } from '@/lib/cleaner/suggestions';
import { sumBy } from '@/lib/collections';
import type { ListedFile } from '@/lib/files/file-info';
import type { Query } from '@/lib/history/query';
import type { Volume } from '@/lib/volumes/volume';

/** Renders nothing without a writable SD card or a file that fits on it. */
function SdCardOffer({
  largeFiles,
  targetBytes,
}: {
  largeFiles: ListedFile[];
  targetBytes: number | null;
}): ReactElement | null {
  const { t } = useTranslation('clean');
  const runOperation = useRunOperation();
  const sdCard = useVolumes().find((volume) => volume.kind === 'sd' && volume.isPathAccessible && !volume.readOnly);
  const files = sdCard ? chooseFilesToMove(largeFiles, sdCard, targetBytes) : [];
  if (!sdCard || files.length === 0) return null;
  const sourcePaths = files.map((file) => file.path);
  return (
    <SuggestionCard
      kind="sdCard"
      title={t('moveToSdCard')}
      subtitle={t('movableFileCount', { count: files.length })}
      sizeBytes={sumBy(files, (file) => file.sizeBytes)}
      onPress={() =>
        void runOperation({
          kind: 'move',
          sourcePaths,
          destinationDirectory: sdCard.rootPath,
          keepsRelativePaths: true,
        })
      }
    />
  );
}

function TargetReached({ volume, freedBytes }: { volume: Volume; freedBytes: number }): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  return (
    <EmptyState
      {...CLEAN_ILLUSTRATION}
      title={t('freedSize', { size: formatBytes(freedBytes) })}
      message={t('freeSpaceNow', { size: formatBytes(volume.freeBytes) })}
    />
  );
}

function FreeSpacePlan({ targetBytes }: { targetBytes: number | null }): ReactElement {
  const { t } = useTranslation('clean');
  const [volume] = useVolumes();
  // Each step that the user takes counts towards the target, or the plan would ask for all of it again.
  const [initialFreeBytes] = useState(volume.freeBytes);
  const freedBytes = Math.max(volume.freeBytes - initialFreeBytes, 0);
  const { suggestionsQuery, plan, isSettled } = useFreeSpacePlan(volume, targetBytes && targetBytes - freedBytes);
  const suggestions = suggestionsQuery.data;
  if (targetBytes && freedBytes >= targetBytes) return <TargetReached volume={volume} freedBytes={freedBytes} />;
  if (suggestionsQuery.error) return <ErrorState error={suggestionsQuery.error} onRetry={suggestionsQuery.refetch} />;
  // A plan that is still growing would state a shortfall that may not exist.
  if (!suggestions || !plan || !isSettled) return <PendingSuggestions />;
  return (
    <>
      <ScanProgress />
      <PlanCard volume={volume} plan={plan} targetBytes={targetBytes} freedBytes={freedBytes} />
      {hasFilesToReview(suggestions) && <SectionHeader title={t('toFreeMore')} />}
      <SdCardOffer largeFiles={suggestions.largeFiles} targetBytes={plan.shortfallBytes || null} />
      <ReviewCards volumeId={volume.id} suggestions={suggestions} />
    </>
  );
}

/** The reply to "free up space" and "free 2 GB": a plan for internal storage. */
export function FreeSpaceReply({ query }: { query: Query }): ReactElement {
  return (
    <AccessGate>
      <FreeSpacePlan targetBytes={query.intent.targetBytes} />
    </AccessGate>
  );
}
