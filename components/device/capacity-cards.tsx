import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { AccentName } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useMemoryInfo } from '@/hooks/use-phone-status';
import { useVolumes } from '@/hooks/use-storage';

import { PendingTopicCard } from './topic-card';

interface CapacityCardProps {
  title: string;
  totalBytes: number;
  freeBytes: number;
  accent: AccentName;
  /** Sets the free amount in large type, in place of the used amount. */
  emphasisesFree?: boolean;
}

function CapacityCard({ title, totalBytes, freeBytes, accent, emphasisesFree }: CapacityCardProps): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const { formatBytes } = useFormatters();
  const usedBytes = totalBytes - freeBytes;
  const total = formatBytes(totalBytes);
  const [used, free] = [formatBytes(usedBytes), formatBytes(freeBytes)];
  return (
    <Card style={styles.card}>
      <Column accessible gap="xs">
        <Text variant="button" color="onSurfaceVariant">
          {title}
        </Text>
        <Text variant="title">{emphasisesFree ? free : used}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t(emphasisesFree ? 'freeOf' : 'usedOf', { total })}
        </Text>
        <ProgressBar ratio={usedBytes / totalBytes} label={title} height={12} accent={accent} />
        <Text variant="captionStrong">
          {emphasisesFree ? t('usedAmount', { size: used }) : t('freeAmount', { size: free })}
        </Text>
      </Column>
    </Card>
  );
}

export function CapacityGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="ms" align="stretch" wraps>
      {children}
    </Row>
  );
}

export function MemoryCard(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const query = useMemoryInfo();
  if (query.isSuccess) {
    const { totalBytes, availableBytes } = query.data;
    return (
      <CapacityCard title={t('topic_memory')} totalBytes={totalBytes} freeBytes={availableBytes} accent="violet" />
    );
  }
  return (
    <Column style={styles.card}>
      <PendingTopicCard topic="memory" query={query} />
    </Column>
  );
}

/** One card for each volume that reports its size. */
export function StorageCards({ emphasisesFree }: Pick<CapacityCardProps, 'emphasisesFree'>): ReactElement[] {
  const { t } = useTranslation('phoneStatus');
  const { formatVolumeName } = useFormatters();
  const { lifecycle, storageMonitor } = useRuntime();
  useEffect(() => lifecycle.runInBackground(storageMonitor.refreshState), [lifecycle, storageMonitor]);
  return useVolumes()
    .filter((volume) => volume.totalBytes > 0)
    .map((volume) => (
      <CapacityCard
        key={volume.id}
        title={volume.kind === 'internal' ? t('topic_storage') : formatVolumeName(volume)}
        totalBytes={volume.totalBytes}
        freeBytes={volume.freeBytes}
        accent={volume.kind === 'internal' ? 'cyan' : 'orange'}
        emphasisesFree={emphasisesFree}
      />
    ));
}

// Two cards share a row, unless their texts need more width.
const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' } });
