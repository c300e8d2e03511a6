import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MIB } from '@/constants/limits';
import { useFreeSpacePlan, useStorageSegments } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import { getUsedBytes } from '@/lib/cleaner/storage-breakdown';

import { StorageBar } from './storage-bar';

const MIN_ADVERTISED_BYTES = MIB;

/** Internal storage at a glance, with the way to Clean. */
export function StorageSummaryCard(): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const navigation = useStackNavigation();
  const [volume] = useVolumes();
  const segments = useStorageSegments(volume);
  const safeBytes = useFreeSpacePlan(volume).plan?.safeBytes ?? 0;
  return (
    <Card variant="primary">
      <Row gap="ms">
        <Column isFlexible>
          <Text role="heading" variant="subheading">
            {safeBytes >= MIN_ADVERTISED_BYTES
              ? t('freeUp', { size: formatBytes(safeBytes) })
              : t('freeSpace', { size: formatBytes(volume.freeBytes) })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('usedOfTotal', { used: formatBytes(getUsedBytes(volume)), total: formatBytes(volume.totalBytes) })}
          </Text>
        </Column>
        <Button label={t('review')} size="small" onPress={() => navigation.popTo('Tabs', { screen: 'Clean' })} />
      </Row>
      <StorageBar volume={volume} segments={segments} height={18} />
    </Card>
  );
}
