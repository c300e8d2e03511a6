import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { ScrollContent } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStackNavigation } from '@/hooks/use-navigation';

import { Headline } from './headline';

interface ModeCardProps extends Pick<IconTileProps, 'icon' | 'accent'> {
  title: string;
  description: string;
  onPress(): void;
}

function ModeCard({ title, description, onPress, ...tile }: ModeCardProps): ReactElement {
  return (
    <Card variant="primary" label={title} onPress={onPress}>
      <Row gap="ms">
        <IconTile {...tile} size={64} />
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}

export function NearbyHome({ onReceive }: { onReceive(): void }): ReactElement {
  const { t } = useTranslation('nearby');
  const navigation = useStackNavigation();
  return (
    <ScrollContent contentContainerStyle={{ flexGrow: 1 }}>
      <Column gap="ms" justify="center" style={{ flexGrow: 1 }}>
        <Illustration icon="wifi-tethering" accent="cyan" cornerIcon="cloud-off" cornerAccent="yellow" />
        <Headline title={t('homeTitle')} message={t('homeMessage')} />
      </Column>
      <ModeCard
        icon="north-east"
        accent="cyan"
        title={t('send')}
        description={t('sendDescription')}
        onPress={() => navigation.navigate('NearbyFilePicker')}
      />
      <ModeCard
        icon="south-west"
        accent="green"
        title={t('receive')}
        description={t('receiveDescription')}
        onPress={onReceive}
      />
    </ScrollContent>
  );
}
