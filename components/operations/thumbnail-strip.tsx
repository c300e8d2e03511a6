import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import type { FileInfo } from '@/lib/files/file-info';
import { getEntryCategory } from '@/lib/files/file-types';

const THUMBNAIL_COUNT = 4;
const SINGLE_THUMBNAIL_SIZE = 56;

export function SingleFile({ file }: { file: FileInfo }): ReactElement {
  return (
    <Row gap="ms">
      <FileThumbnail file={file} size={SINGLE_THUMBNAIL_SIZE} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={3}>
          {file.name}
        </Text>
      </Column>
    </Row>
  );
}

/** The first of `files`, and the tile that opens the whole list. */
export function ThumbnailStrip({ files, onSeeAll }: { files: FileInfo[]; onSeeAll(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shownFiles = files.slice(0, THUMBNAIL_COUNT);
  // Tiles of directories and documents look alike, so those are named too.
  const areNamed = shownFiles.some((file) => !['image', 'video'].includes(getEntryCategory(file)));
  const names = shownFiles.map((file) => file.name).concat(files.length > THUMBNAIL_COUNT ? '…' : []);
  return (
    <Column gap="sm">
      <Row gap="sm">
        {shownFiles.map((file) => (
          <View key={file.path} accessible role="img" aria-label={file.name} style={styles.cell}>
            <FileThumbnail file={file} size="fill" />
          </View>
        ))}
        <View style={styles.cell}>
          <Touchable aria-label={t('seeAll')} onPress={onSeeAll} style={styles.seeAll}>
            <Text variant="overline" color="primary" isCentered>
              {t('seeAll')}
            </Text>
          </Touchable>
        </View>
        {Array.from({ length: THUMBNAIL_COUNT - shownFiles.length }, (_, cellIndex) => (
          <View key={cellIndex} style={styles.cell} />
        ))}
      </Row>
      {areNamed && (
        <Text aria-hidden variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {names.join(', ')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, aspectRatio: 1 },
  seeAll: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
}));
