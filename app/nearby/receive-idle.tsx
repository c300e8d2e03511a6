import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ScrollContent } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { getReceivingDirectory } from '@/lib/nearby/inbox';

import { Beacon } from './beacon';

export function ReceiveIdle({ deviceName }: { deviceName: string }): ReactElement {
  const { t } = useTranslation('nearby');
  const { formatDirectory } = useFormatters();
  const volumes = useVolumes();
  return (
    <ScrollContent contentContainerStyle={{ flexGrow: 1 }}>
      <Beacon icon="south-west" accent="green" title={t('readyTitle')} message={t('readyMessage')} />
      <Card variant="primary">
        <Row gap="ms">
          <IconTile icon="smartphone" accent="cyan" />
          <Column isFlexible>
            <Text variant="overline" color="onSurfaceVariant">
              {t('visibleAs')}
            </Text>
            <Text variant="leadStrong">{deviceName}</Text>
          </Column>
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {t('savedTo', { directory: formatDirectory(getReceivingDirectory(volumes[0].rootPath), volumes) })}
        </Text>
      </Card>
    </ScrollContent>
  );
}
