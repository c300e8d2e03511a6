import type { ReactElement } from 'react';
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

import { FileThumbnail } from './file-thumbnail';
import { FileTouchable, type FileItemProps } from './file-touchable';
import { HighlightedText } from './highlighted-text';
import { useFileDescription } from './use-file-description';

export interface FileRowProps extends FileItemProps {
  /** Starts the second line with the name of the parent directory. True by default. */
  showsDirectory?: boolean;
  /** Replaces the second line. */
  subtitle?: string;
  /** Its words are highlighted in the name and the snippet. */
  searchText?: string;
}

export function FileRow({ showsDirectory = true, subtitle, searchText, ...itemProps }: FileRowProps): ReactElement {
  const { file, isSelected, onShowMenu } = itemProps;
  const { t } = useTranslation();
  const styles = useStyles();
  // The second line has no room for a directory, a date and a badge.
  const showsDate = !(showsDirectory && file.docKind);
  const defaultDescription = useFileDescription(file, showsDirectory, showsDate);
  const description = subtitle ?? defaultDescription;
  const kindLabel = file.docKind && t(`docKind_${file.docKind}`);
  const hasMenuButton = onShowMenu !== undefined && isSelected === undefined;
  return (
    <View style={isSelected && styles.selected}>
      <Row>
        <FileTouchable
          {...itemProps}
          description={[kindLabel, description, file.snippet].filter(Boolean).join(', ')}
          containerStyle={styles.touchable}
          style={[styles.content, hasMenuButton && styles.beforeMenuButton]}
        >
          <FileThumbnail file={file} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
              <HighlightedText searchText={searchText}>{file.name}</HighlightedText>
            </Text>
            <Row gap="sm">
              <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.description}>
                {description}
              </Text>
              {kindLabel && <Badge label={kindLabel} />}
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
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { backgroundColor: colors.primaryContainer },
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
  description: { flex: 1 },
  divider: { marginTop: -BORDER_WIDTH.divider },
}));
