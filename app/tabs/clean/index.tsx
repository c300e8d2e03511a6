import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { AccessGate } from '@/components/access-gate';
import { ReadOnlyNotice } from '@/components/files/read-only-notice';
import { TabBar } from '@/components/tab-bar';
import { Chip } from '@/components/ui/chip';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { usePullToRescan } from '@/hooks/use-file-index';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { isVolumeReadable } from '@/lib/volumes/volume';

import { StorageCard } from './storage-card';
import { SuggestionList } from './suggestion-list';

function CleanOverview(): ReactElement {
  const { formatVolumeName } = useFormatters();
  const refreshProps = usePullToRescan();
  const volumes = useVolumes().filter(isVolumeReadable);
  const [selectedId, setSelectedId] = useState<string>();
  const volume = volumes.find(({ id }) => id === selectedId) ?? volumes[0];
  return (
    <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
      {volumes.length > 1 && (
        <Row gap="sm" wraps>
          {volumes.map((each) => (
            <Chip
              key={each.id}
              label={formatVolumeName(each)}
              isSelected={each === volume}
              onPress={() => setSelectedId(each.id)}
            />
          ))}
        </Row>
      )}
      <StorageCard key={`storage-${volume.id}`} volume={volume} />
      {volume.readOnly && <ReadOnlyNotice volume={volume} />}
      <SuggestionList key={`suggestions-${volume.id}`} volume={volume} />
    </ScrollContent>
  );
}

export function CleanScreen(): ReactElement {
  return (
    <Screen header={<TabBar />}>
      <AccessGate>
        <CleanOverview />
      </AccessGate>
    </Screen>
  );
}
