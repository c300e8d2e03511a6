import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useSystemScreens } from '@/hooks/use-phone-status';
import type { DeviceTopic } from '@/lib/intent/intent';

/** The topics that need Android's usage access. */
export type UsageTopic = Exclude<DeviceTopic, 'battery' | 'memory' | 'storage'>;

export function UsageAccessCard({ topic }: { topic: UsageTopic }): ReactElement {
  const { t } = useTranslation(['phoneStatus', 'common']);
  const { openSetting } = useSystemScreens();
  return (
    <Card variant="dashed">
      <Row gap="ms">
        <IconTile icon="lock" accent="yellow" />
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
