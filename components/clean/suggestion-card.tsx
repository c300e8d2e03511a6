import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { CARD_THUMBNAIL_COUNT } from '@/lib/cleaner/cleaner';
import type { FileInfo } from '@/lib/files/file-info';

export const SUGGESTION_TILES = {
  trash: { icon: 'delete', accent: 'orange' },
  duplicates: { icon: 'content-copy', accent: 'cyan' },
  packages: { icon: 'inventory-2', accent: 'lime' },
  unusedApps: { icon: 'android', accent: 'lime' },
  largeFiles: { icon: 'movie', accent: 'violet' },
  chatMedia: { icon: 'chat', accent: 'green' },
  sdCard: { icon: 'sd-card', accent: 'pink' },
  exclusions: { icon: 'folder-off', accent: 'yellow' },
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
          <Text variant="subheading">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        <Row style={styles.trailing}>
          {size && <Badge label={size} accent={isSafe ? 'green' : 'grey'} />}
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Row>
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

const styles = StyleSheet.create({ cell: { flex: 1 }, trailing: { marginRight: -6, gap: 2 } });
