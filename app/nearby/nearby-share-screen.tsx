import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { Header } from '@/components/ui/header';
import { FadeIn } from '@/components/ui/motion';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { useNearbySession, useOpenSharing } from '@/hooks/use-nearby';
import type { SendSources } from '@/lib/nearby/send-files';

import { AvailabilityGate } from './availability-gate';
import { NearbyHome } from './nearby-home';
import { PeerList } from './peer-list';
import { ReceiveIdle } from './receive-idle';
import { SessionView } from './session-view';

function OpenSharing({ sources }: { sources: SendSources | undefined }): ReactElement {
  const status = useOpenSharing();
  const session = useNearbySession();
  if (session) {
    return (
      <FadeIn key={session.phase} style={{ flex: 1 }}>
        <SessionView session={session} />
      </FadeIn>
    );
  }
  if (!status) return <SkeletonRows rowCount={3} />;
  if (status.availability !== 'ready') return <AvailabilityGate availability={status.availability} />;
  return sources ? <PeerList sources={sources} peers={status.peers} /> : <ReceiveIdle deviceName={status.deviceName} />;
}

export function NearbyShareScreen({ route }: StackScreenProps<'NearbyShare'>): ReactElement {
  const { t } = useTranslation('nearby');
  const { paths, documents } = route.params ?? {};
  const sources = documents ? { documents } : paths && { paths };
  const [isReceiving, setIsReceiving] = useState(false);
  const hasSession = useNearbySession() !== null;
  return (
    <Screen header={<Header title={t('title')} />}>
      <AccessGate>
        {sources || isReceiving || hasSession ? (
          <OpenSharing sources={sources} />
        ) : (
          <NearbyHome onReceive={() => setIsReceiving(true)} />
        )}
      </AccessGate>
    </Screen>
  );
}
