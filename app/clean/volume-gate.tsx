import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import type { Volume } from '@/lib/volumes/volume';

interface VolumeGateProps {
  volumeId: string;
  title: string;
  renderScreen(volume: Volume): ReactElement;
}

/** Renders the screen of a volume while that is mounted, and otherwise says that it is gone. */
export function VolumeGate({ volumeId, title, renderScreen }: VolumeGateProps): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const navigation = useStackNavigation();
  const volume = useVolumes().find(({ id }) => id === volumeId);
  if (volume) return renderScreen(volume);
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon="sd-card"
        accent="orange"
        cornerIcon="eject"
        title={t('volumeRemovedTitle')}
        message={t('volumeRemovedMessage')}
        action={{ label: t('common:back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
