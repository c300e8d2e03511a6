import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { SelectionHeader } from '@/components/files/selection-header';
import { SelectionToolbar } from '@/components/files/selection-toolbar';
import { useFileSelection, type FileSelection } from '@/components/files/use-file-selection';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LongList } from '@/components/ui/long-list';
import { Padded, Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useRuntime } from '@/contexts/runtime';
import { useIsRecording, useRecordings } from '@/hooks/use-recorder';
import type { Recording } from '@/lib/recorder/recordings';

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

function RecordingList({ recordings, selection }: { recordings: Recording[]; selection: FileSelection }): ReactElement {
  const { t } = useTranslation('recorder');
  const { capture, transcriber } = useRuntime().recorder;
  const [expandedId, setExpandedId] = useState(() => transcriber.store.getState().progress?.recordingId ?? null);

  useEffect(
    () =>
      capture.store.subscribe(({ savedRecordingId }, previous) => {
        if (savedRecordingId !== previous.savedRecordingId) setExpandedId(savedRecordingId);
      }),
    [capture],
  );

  return (
    <LongList
      items={recordings}
      getKey={({ id }) => String(id)}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={(item) => (
        <RecordingRow
          recording={item}
          selection={selection}
          isExpanded={item.id === expandedId}
          onToggleExpansion={() => setExpandedId(item.id === expandedId ? null : item.id)}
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
  const { data: recordings = [] } = useRecordings();
  const selection = useFileSelection(recordings.map(({ file }) => file));
  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} /> : <Header title={t('title')} />}
      footer={selection.isActive && <SelectionToolbar selection={selection} />}
    >
      <AccessGate>
        <RecordingList recordings={recordings} selection={selection} />
      </AccessGate>
    </Screen>
  );
}
