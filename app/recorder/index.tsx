import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Padded, Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useRuntime } from '@/contexts/runtime';
import { useIsRecording, useRecordings } from '@/hooks/use-recorder';

import { CaptureCard } from './capture-card';
import { RecordingRow } from './recording-row';

function EmptyList(): ReactElement | null {
  const { t } = useTranslation('recorder');
  const { isPending, error, refetch } = useRecordings();
  if (useIsRecording()) return null;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (isPending) return <SkeletonRows rowCount={3} />;
  return (
    <EmptyState
      icon="graphic-eq"
      accent="pink"
      cornerIcon="subtitles"
      cornerAccent="green"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  );
}

function RecordingList(): ReactElement {
  const { t } = useTranslation('recorder');
  const { capture, transcriber } = useRuntime().recorder;
  const { data: recordings = [] } = useRecordings();
  const [expandedId, setExpandedId] = useState(() => transcriber.store.getState().progress?.recordingId ?? null);

  useEffect(
    () =>
      capture.store.subscribe(({ savedRecordingId }, previous) => {
        if (savedRecordingId !== previous.savedRecordingId) setExpandedId(savedRecordingId);
      }),
    [capture],
  );

  return (
    <FlashList
      data={recordings}
      extraData={expandedId}
      keyExtractor={({ id }) => String(id)}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <RecordingRow
          recording={item}
          isExpanded={item.id === expandedId}
          onToggle={() => setExpandedId(item.id === expandedId ? null : item.id)}
        />
      )}
      ListHeaderComponent={
        <>
          <Padded>
            <CaptureCard />
          </Padded>
          {recordings.length > 0 && <SectionHeader title={t('recordings')} isInList />}
        </>
      }
      ListEmptyComponent={EmptyList}
    />
  );
}

export function RecorderScreen(): ReactElement {
  const { t } = useTranslation('recorder');
  return (
    <Screen header={<Header title={t('title')} />}>
      <AccessGate>
        <RecordingList />
      </AccessGate>
    </Screen>
  );
}
