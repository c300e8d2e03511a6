import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useOfferPreview } from '@/hooks/use-nearby';
import type { SendSources } from '@/lib/nearby/send-files';
import type { Peer } from '@/lib/services/nearby/wifi-direct';

import { Beacon } from './beacon';
import { FilesSummary } from './files-summary';

export function PeerList({ sources, peers }: { sources: SendSources; peers: Peer[] }): ReactElement {
  const { t } = useTranslation('nearby');
  const { nearbyShare } = useRuntime();
  const preview = useOfferPreview(sources);
  const sending = useMutation({ mutationFn: (peer: Peer) => nearbyShare.sendToPeer(peer, sources) });

  if (preview.error) return <ErrorState error={preview.error} onRetry={() => void preview.refetch()} />;
  if (sending.error) return <ErrorState error={sending.error} onRetry={sending.reset} />;
  if (!preview.data || sending.isPending) return <SkeletonRows rowCount={3} />;
  return (
    <ScrollContent contentContainerStyle={{ flexGrow: 1 }}>
      <FilesSummary nodes={preview.data} />
      {peers.length === 0 ? (
        <Beacon icon="wifi-tethering" accent="cyan" title={t('searchingTitle')} message={t('searchingMessage')} />
      ) : (
        <>
          <SectionHeader title={t('peers')} control={<Spinner />} />
          {peers.map((peer, peerIndex) => (
            <Card
              key={peer.address}
              variant={peerIndex === 0 ? 'primary' : 'flat'}
              label={peer.name}
              onPress={() => sending.mutate(peer)}
            >
              <Row gap="ms">
                <IconTile icon="smartphone" accent="cyan" size={56} />
                <Column isFlexible>
                  <Text variant="leadStrong" numberOfLines={2}>
                    {peer.name}
                  </Text>
                  <Text variant="caption" color="onSurfaceVariant">
                    {t('tapToSend')}
                  </Text>
                </Column>
                <Icon name="send" color="primary" />
              </Row>
            </Card>
          ))}
          <Text variant="caption" color="onSurfaceVariant" isCentered>
            {t('searchingMessage')}
          </Text>
        </>
      )}
    </ScrollContent>
  );
}
