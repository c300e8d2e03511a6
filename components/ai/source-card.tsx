import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { HighlightedText } from '@/components/files/highlighted-text';
import { useFileActions } from '@/components/files/use-file-actions';
import { useFileDescription, useFormatParentName } from '@/components/files/use-file-description';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import type { FileInfo } from '@/lib/files/file-info';

interface SourceCardProps {
  file: FileInfo;
  pageNumber?: number | null;
  excerpt?: string;
  /** Words to mark in `excerpt`. */
  highlightedText?: string;
  /** Replaces the default, which opens the file. */
  onPress?(): void;
}

export function SourceCard({ file, pageNumber, excerpt, highlightedText, onPress }: SourceCardProps): ReactElement {
  const { t } = useTranslation('answers');
  const styles = useStyles();
  const { openFile } = useFileActions();
  const formatParentName = useFormatParentName();
  const description = useFileDescription(file, true);
  return (
    <Card label={file.name} onPress={onPress ?? (() => openFile(file))}>
      <Row gap="ms">
        <FileThumbnail file={file} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {pageNumber ? `${formatParentName(file.path)} · ${t('page', { pageNumber })}` : description}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Row>
      {excerpt !== undefined && (
        <Text variant="caption" style={styles.excerpt}>
          <HighlightedText searchText={highlightedText}>{excerpt}</HighlightedText>
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: { padding: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
}));
