import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSuggestions } from '@/components/clean/pending-suggestions';
import { useOpenStep } from '@/components/clean/plan-card';
import { DuplicatesCard, ReviewCards } from '@/components/clean/review-cards';
import { ScanProgress } from '@/components/clean/scan-progress';
import { CLEAN_ILLUSTRATION, SuggestionCard } from '@/components/clean/suggestion-card';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { useDuplicateScanStatus, useExcludedDirectories, useFreeSpacePlan } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { getRemovalBytes } from '@/lib/cleaner/duplicate-review';
import { hasFilesToClean, hasFilesToReview } from '@/lib/cleaner/suggestions';
import { sumBy } from '@/lib/collections';
import { getAppBytes, UNUSED_APP_DAY_COUNT, type InstalledApp } from '@/lib/device/phone-status';
import type { Volume } from '@/lib/volumes/volume';

/** `apps` is `null` without usage access. */
function UnusedAppsCard({ apps, onPress }: { apps: InstalledApp[] | null; onPress(): void }): ReactElement | null {
  const { t } = useTranslation('clean');
  if (apps?.length === 0) return null;
  return (
    <SuggestionCard
      kind="unusedApps"
      title={t('unusedApps')}
      subtitle={
        apps ? t('unusedAppCount', { count: apps.length, dayCount: UNUSED_APP_DAY_COUNT }) : t('needsUsageAccess')
      }
      sizeBytes={getAppBytes(apps ?? [])}
      isSafe
      onPress={onPress}
    />
  );
}

function ExclusionsCard(): ReactElement {
  const { t } = useTranslation('clean');
  const navigation = useStackNavigation();
  const directoryCount = useExcludedDirectories().data?.length ?? 0;
  return (
    <SuggestionCard
      kind="exclusions"
      title={t('exclusions')}
      subtitle={directoryCount > 0 ? t('exclusionCount', { count: directoryCount }) : t('exclusionsHint')}
      onPress={() => navigation.navigate('ExcludedDirectories')}
    />
  );
}

export function SuggestionList({ volume }: { volume: Volume }): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { formatBytes } = useFormatters();
  const openStep = useOpenStep(volume.id);
  const { suggestionsQuery, unusedApps, plan, isSettled } = useFreeSpacePlan(volume);
  const scanStatus = useDuplicateScanStatus();
  const suggestions = suggestionsQuery.data;
  if (suggestionsQuery.error) return <ErrorState error={suggestionsQuery.error} onRetry={suggestionsQuery.refetch} />;
  const isEmpty = !suggestions || (!hasFilesToClean(suggestions) && !unusedApps?.length);
  if (!suggestions || !plan || (isEmpty && !isSettled)) return <PendingSuggestions />;

  const { installedPackages, safeRemovals, trash } = suggestions;
  const safePackageBytes = getRemovalBytes(safeRemovals.packages);
  const appsCard = <UnusedAppsCard apps={unusedApps} onPress={() => openStep('unusedApps')} />;
  return (
    <>
      <ScanProgress />
      {isEmpty && scanStatus === 'done' && (
        <EmptyState {...CLEAN_ILLUSTRATION} title={t('nothingToCleanTitle')} message={t('nothingToCleanMessage')} />
      )}
      {plan.safeBytes > 0 && <SectionHeader title={t('safeToFree', { size: formatBytes(plan.safeBytes) })} />}
      <DuplicatesCard volumeId={volume.id} copies={safeRemovals.duplicates} isSafe />
      {installedPackages.length > 0 && (
        <SuggestionCard
          kind="packages"
          title={t('installedPackages')}
          subtitle={t('installedPackageCount', { count: installedPackages.length })}
          sizeBytes={safePackageBytes || sumBy(installedPackages, (file) => file.sizeBytes)}
          isSafe={safePackageBytes > 0}
          files={installedPackages}
          onPress={() => openStep('packages')}
        />
      )}
      {trash.fileCount > 0 && (
        <SuggestionCard
          kind="trash"
          title={t('trash')}
          subtitle={t('common:itemCount', { count: trash.fileCount })}
          sizeBytes={trash.totalBytes}
          isSafe
          onPress={() => openStep('trash')}
        />
      )}
      {unusedApps !== null && appsCard}
      {hasFilesToReview(suggestions) && <SectionHeader title={t('worthALook')} />}
      <ReviewCards volumeId={volume.id} suggestions={suggestions} />
      {unusedApps === null && appsCard}
      <ExclusionsCard />
    </>
  );
}
