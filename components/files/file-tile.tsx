import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { CheckMark } from '@/components/ui/check-mark';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { FileThumbnail } from './file-thumbnail';
import { areItemPropsEqual, FileTouchable, type FileItemProps } from './file-touchable';
import { useSizeLabel } from './use-file-description';

/** The space around a tile's thumbnail. */
export const TILE_PADDING = SPACING.xs;

/** A grid cell as wide as its parent. */
export const FileTile = memo(function FileTile(itemProps: FileItemProps): ReactElement {
  const { file, badgeLabel, isSelected, isHighlighted = isSelected } = itemProps;
  const styles = useStyles();
  const sizeLabel = useSizeLabel(file);
  return (
    <FileTouchable
      {...itemProps}
      description={badgeLabel ?? sizeLabel}
      style={[styles.tile, isHighlighted && styles.highlighted]}
    >
      <View style={isHighlighted && styles.insetThumbnail}>
        <FileThumbnail file={file} size="fill" />
      </View>
      <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
        {file.name}
      </Text>
      {badgeLabel ? (
        <Badge label={badgeLabel} />
      ) : (
        <Text variant="tiny" color="onSurfaceVariant" numberOfLines={1}>
          {sizeLabel}
        </Text>
      )}
      {isSelected !== undefined && (
        <View style={styles.checkMark}>
          <CheckMark isChecked={isSelected} />
        </View>
      )}
    </FileTouchable>
  );
}, areItemPropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { padding: TILE_PADDING, paddingBottom: SPACING.sm, borderRadius: RADIUS.card },
  highlighted: {
    backgroundColor: colors.primaryContainer,
    boxShadow: `inset 0 0 0 ${BORDER_WIDTH.control}px ${colors.outline}`,
  },
  insetThumbnail: { transform: [{ scale: 0.9 }] },
  name: { marginTop: SPACING.xs },
  checkMark: {
    position: 'absolute',
    top: SPACING.ms,
    right: SPACING.ms,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
