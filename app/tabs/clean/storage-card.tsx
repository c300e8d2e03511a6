import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSegmentColor, StorageBar } from '@/components/clean/storage-bar';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useStorageSegments } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { getUsedBytes, type StorageSegment } from '@/lib/cleaner/storage-breakdown';
import type { Volume } from '@/lib/volumes/volume';

const LEGEND_ROW_HEIGHT = 32;
const LEGEND_PADDING = 6;
const VERTICAL_SLOP = (TOUCH_TARGET_SIZE - LEGEND_ROW_HEIGHT) / 2;

function LegendEntry({ volume, segment }: { volume: Volume; segment: StorageSegment }): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const navigation = useStackNavigation();
  const { type, sizeBytes } = segment;
  const label =
    type === 'other' || type === 'app' || type === 'installedApps' ? t(`segment_${type}`) : t(`common:type_${type}`);
  const content = (
    <>
      <View style={[styles.swatch, { backgroundColor: getSegmentColor(segment) }]} />
      <Row isFlexible wraps justify="space-between" style={styles.texts}>
        <Text variant="caption">{label}</Text>
        <Text variant="captionStrong">{formatBytes(sizeBytes)}</Text>
      </Row>
    </>
  );
  if (type === 'other') {
    return (
      <View accessible style={styles.entry}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${formatBytes(sizeBytes)}`}
      hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
      onPress={() =>
        type === 'installedApps'
          ? navigation.navigate('PhoneStatus')
          : navigation.navigate('FilesOfType', { volumeId: volume.id, type })
      }
      style={styles.entry}
    >
      {content}
    </Touchable>
  );
}

function Legend({ volume, segments }: { volume: Volume; segments: StorageSegment[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps style={styles.legend}>
      {segments.map((segment) => (
        <LegendEntry key={segment.type} volume={volume} segment={segment} />
      ))}
    </Row>
  );
}

export function StorageCard({ volume }: { volume: Volume }): ReactElement {
  const { t } = useTranslation('clean');
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const segments = useStorageSegments(volume);
  return (
    <Card variant="primary" style={styles.card}>
      <Row accessible align="baseline" wraps style={styles.figures}>
        <Text variant="display">{formatBytes(getUsedBytes(volume))}</Text>
        <Text color="onSurfaceVariant">{t('ofTotalUsed', { total: formatBytes(volume.totalBytes) })}</Text>
      </Row>
      <StorageBar volume={volume} segments={segments} height={32} />
      {segments && <Legend volume={volume} segments={segments} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  figures: { columnGap: SPACING.sm },
  legend: { marginHorizontal: -LEGEND_PADDING },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: LEGEND_PADDING,
    width: '50%',
    minHeight: LEGEND_ROW_HEIGHT,
    paddingHorizontal: LEGEND_PADDING,
  },
  swatch: { width: 12, height: 12, borderWidth: BORDER_WIDTH.control, borderColor: colors.onSurface, borderRadius: 2 },
  texts: { columnGap: SPACING.xs, paddingVertical: 2 },
}));
