import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { FileInfo } from '@/lib/files/file-info';
import { getFileCategory } from '@/lib/files/file-types';

export const THUMBNAIL_COLUMN_COUNT = 4;

interface ThumbnailGridProps {
  files: FileInfo[];
  onOpen(file: FileInfo): void;
  onShowMenu?(file: FileInfo): void;
}

/** A photo or a video is told by its thumbnail, so only the other files are captioned. */
export function ThumbnailGrid({ files, onOpen, onShowMenu }: ThumbnailGridProps): ReactElement {
  return (
    <Row wraps align="flex-start" style={styles.grid}>
      {files.map((file) => (
        <Touchable
          key={file.path}
          aria-label={file.name}
          onPress={() => onOpen(file)}
          onLongPress={onShowMenu && (() => onShowMenu(file))}
          style={styles.cell}
        >
          <FileThumbnail file={file} size="fill" />
          {!['image', 'video'].includes(getFileCategory(file.name)) && (
            <Text variant="tiny" color="onSurfaceVariant" numberOfLines={1}>
              {file.name}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: `${100 / THUMBNAIL_COLUMN_COUNT}%`, gap: 2, padding: SPACING.xs },
});
