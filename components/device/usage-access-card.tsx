import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useSystemScreens } from '@/hooks/use-phone-status';
import type { DeviceTopic } from '@/lib/intent/intent';

/** The topics that need Android's usage access. */
export type UsageTopic = Exclude<DeviceTopic, 'battery' | 'memory' | 'storage'>;

export const USAGE_TOPIC_TILES: Record<UsageTopic, IconTileProps> = {
  screen_time: { icon: 'hourglass-bottom', accent: 'violet' },
  data_usage: { icon: 'signal-cellular-alt', accent: 'cyan' },
  app_sizes: { icon: 'apps', accent: 'lime' },
  unused_apps: { icon: 'auto-delete', accent: 'orange' },
};

export function UsageAccessCard({ topic }: { topic: UsageTopic }): ReactElement {
  const { t } = useTranslation(['phoneStatus', 'common']);
  const { openSetting } = useSystemScreens();
  return (
    <Card variant="dashed">
      <Row gap="ms" align="flex-start">
        <IconTile {...USAGE_TOPIC_TILES[topic]} />
        <Column isFlexible>
          <Text role="heading" variant="subheading">
            {t(`topic_${topic}`)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {`${t(`access_${topic}`)} ${t('staysOnPhone')}`}
          </Text>
        </Column>
      </Row>
      <Button label={t('common:openSettings')} variant="outlined" onPress={() => openSetting('usageAccess')} />
    </Card>
  );
}
