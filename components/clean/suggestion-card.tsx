import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { CARD_THUMBNAIL_COUNT } from '@/lib/cleaner/cleaner';
import type { FileInfo } from '@/lib/files/file-info';

export const SUGGESTION_TILES = {
  trash: { icon: 'delete', accent: 'orange' },
  duplicates: { icon: 'content-copy', accent: 'cyan' },
  packages: { icon: 'inventory-2', accent: 'yellow' },
  unusedApps: { icon: 'android', accent: 'lime' },
  largeFiles: { icon: 'movie', accent: 'violet' },
  chatMedia: { icon: 'chat', accent: 'green' },
  sdCard: { icon: 'sd-card', accent: 'pink' },
  exclusions: { icon: 'folder-off', accent: 'grey' },
} as const satisfies Record<string, IconTileProps>;

/** The EmptyState illustration of storage that has been cleaned. */
export const CLEAN_ILLUSTRATION = {
  icon: 'cleaning-services',
  accent: 'green',
  cornerIcon: 'check',
  cornerAccent: 'yellow',
} as const;

interface SuggestionCardProps {
  kind: keyof typeof SUGGESTION_TILES;
  title: string;
  subtitle: string;
  sizeBytes?: number;
  /** The size counts towards the headline figure. */
  isSafe?: boolean;
  /** The first few replace the tile. */
  files?: readonly FileInfo[];
  onPress(): void;
}

export function SuggestionCard({
  kind,
  title,
  subtitle,
  sizeBytes,
  isSafe,
  files = [],
  onPress,
}: SuggestionCardProps): ReactElement {
  const { formatBytes } = useFormatters();
  const size = sizeBytes ? formatBytes(sizeBytes) : null;
  const hasThumbnails = files.length > 1;
  return (
    <Card label={[title, subtitle, size].filter(Boolean).join(', ')} onPress={onPress}>
      <Row gap="ms">
        {!hasThumbnails && <IconTile {...SUGGESTION_TILES[kind]} />}
        <Column isFlexible>
          <Row justify="space-between" wraps style={styles.titleRow}>
            <Text variant="subheading" style={styles.title}>
              {title}
            </Text>
            {size && <Badge label={size} accent={isSafe ? 'green' : 'grey'} />}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </View>
      </Row>
      {hasThumbnails && (
        <Row gap="sm">
          {Array.from({ length: CARD_THUMBNAIL_COUNT }, (_, index) => (
            <View key={index} style={styles.cell}>
              {files[index] && <FileThumbnail file={files[index]} size="fill" />}
            </View>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  titleRow: { columnGap: SPACING.sm },
  title: { flexShrink: 1 },
  chevron: { marginHorizontal: -SPACING.sm },
});
