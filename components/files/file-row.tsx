import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Badge } from '@/components/ui/badge';
import { CheckMark } from '@/components/ui/check-mark';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, ROW_HEIGHT, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';

import { FileFacts } from './file-facts';
import { FileThumbnail } from './file-thumbnail';
import { areItemPropsEqual, FileTouchable, type FileItemProps } from './file-touchable';
import { HighlightedText } from './highlighted-text';
import { useFormatParentName, useSizeLabel } from './use-file-description';

export interface FileRowProps extends FileItemProps {
  /** Starts the second line with the name of the parent directory. True by default. */
  showsDirectory?: boolean;
  /** Replaces the second line. */
  subtitle?: string;
  /** Its words are highlighted in the name and the snippet. */
  searchText?: string;
}

export const FileRow = memo(function FileRow({
  showsDirectory = true,
  subtitle,
  searchText,
  ...itemProps
}: FileRowProps): ReactElement {
  const { file, isSelected, isHighlighted = isSelected, onShowMenu } = itemProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRecentDate } = useFormatters();
  const formatParentName = useFormatParentName();
  const sizeLabel = useSizeLabel(file);
  const badgeLabel = itemProps.badgeLabel ?? (file.docKind && t(`docKind_${file.docKind}`));
  const directoryName = showsDirectory && subtitle === undefined ? formatParentName(file.path) : undefined;
  // Beside a directory name there is room for two short facts. The date tells two bills apart, the count two directories.
  const showsSize = !(directoryName && file.docKind && !itemProps.badgeLabel);
  const showsDate = !(directoryName && file.isDirectory);
  const facts =
    subtitle ?? [showsSize && sizeLabel, showsDate && formatRecentDate(file.modifiedAt)].filter(Boolean).join(' · ');
  const hasMenuButton = onShowMenu !== undefined && isSelected === undefined;
  return (
    <View style={isHighlighted && styles.highlighted}>
      <Row>
        <FileTouchable
          {...itemProps}
          description={[badgeLabel, directoryName, facts, file.snippet].filter(Boolean).join(', ')}
          containerStyle={styles.touchable}
          style={[styles.content, hasMenuButton && styles.beforeMenuButton]}
        >
          <FileThumbnail file={file} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              <HighlightedText searchText={searchText}>{file.name}</HighlightedText>
            </Text>
            <Row wraps justify="space-between" style={styles.details}>
              <FileFacts directoryName={directoryName} facts={facts} />
              {badgeLabel && <Badge label={badgeLabel} />}
            </Row>
            {file.snippet ? (
              <Text variant="caption" numberOfLines={2}>
                <HighlightedText searchText={searchText}>{file.snippet}</HighlightedText>
              </Text>
            ) : null}
          </Column>
          {isSelected !== undefined && <CheckMark isChecked={isSelected} />}
        </FileTouchable>
        {hasMenuButton && (
          <IconButton
            icon="more-vert"
            color="onSurfaceVariant"
            label={t('moreActionsFor', { name: file.name })}
            onPress={() => onShowMenu(file)}
          />
        )}
      </Row>
      <Divider bold horizontalInset style={styles.divider} />
    </View>
  );
}, areItemPropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.primaryContainer },
  touchable: { flex: 1, minWidth: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  beforeMenuButton: { paddingRight: 0 },
  details: { columnGap: SPACING.sm },
  divider: { marginTop: -BORDER_WIDTH.divider },
}));
