import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Badge } from '@/components/ui/badge';
import { CheckMark } from '@/components/ui/check-mark';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useOpenFile } from '@/hooks/use-open-file';
import { useVolumes } from '@/hooks/use-storage';
import type { ReviewedCopy, ReviewedGroup } from '@/lib/cleaner/duplicate-review';
import type { ListedFile } from '@/lib/files/file-info';
import { getParentPath } from '@/lib/files/paths';

const THUMBNAIL_SIZE = 56;

/** Returns "4 Jan · Phone › … › Camera": the volume and the nearest directories are what tell copies apart. */
export function useDescribeCopy(): (file: ListedFile) => string {
  const { formatDirectory, formatDate } = useFormatters();
  const volumes = useVolumes();
  return (file) => {
    const names = formatDirectory(getParentPath(file.path), volumes).split(' › ');
    const shownNames = names.length > 3 ? [names[0], '…', ...names.slice(-2)] : names;
    return `${formatDate(file.modifiedAt)} · ${shownNames.join(' › ')}`;
  };
}

function CopyRowFrame({
  file,
  isSelected,
  children,
}: {
  file: ListedFile;
  isSelected?: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('clean');
  const styles = useStyles();
  const openFile = useOpenFile();
  return (
    <Row style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable aria-label={t('previewFile', { name: file.name })} onPress={() => openFile(file)}>
        <FileThumbnail file={file} size={THUMBNAIL_SIZE} />
      </Touchable>
      {children}
    </Row>
  );
}

function CopyText({ file, children }: { file: ListedFile; children?: ReactNode }): ReactElement {
  const describeCopy = useDescribeCopy();
  return (
    <Column isFlexible>
      <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
        {file.name}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {describeCopy(file)}
      </Text>
      {children}
    </Column>
  );
}

/** The heading of a group and the file that stays, which has no checkbox. */
export function KeptFileRow({
  group,
  onChangeKeptFile,
}: {
  group: ReviewedGroup;
  onChangeKeptFile(group: ReviewedGroup): void;
}): ReactElement {
  const { t } = useTranslation('clean');
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const describeCopy = useDescribeCopy();
  const { keptFile, copies } = group;
  return (
    <View>
      <View style={styles.divider} />
      <SectionHeader
        isInList
        title={t('groupTitle', { count: copies.length + 1, size: formatBytes(keptFile.sizeBytes) })}
      />
      <CopyRowFrame file={keptFile}>
        <Touchable
          aria-label={t('keptFile', { name: keptFile.name })}
          accessibilityHint={describeCopy(keptFile)}
          onPress={() => onChangeKeptFile(group)}
          style={styles.content}
        >
          <CopyText file={keptFile} />
          <Column align="flex-end" gap="xs">
            <Badge label={t('kept')} accent="green" />
            <Text variant="overline" color="primary">
              {t('change')}
            </Text>
          </Column>
        </Touchable>
      </CopyRowFrame>
    </View>
  );
}

interface CopyRowProps {
  copy: ReviewedCopy;
  onToggle(copy: ReviewedCopy): void;
  onShowMenu(file: ListedFile): void;
}

export function CopyRow({ copy, onToggle, onShowMenu }: CopyRowProps): ReactElement {
  const { file, protection, isSelected } = copy;
  const { t } = useTranslation('clean');
  const styles = useStyles();
  const describeCopy = useDescribeCopy();
  const protectionLabel = protection && t(`protection_${protection}`);
  return (
    <CopyRowFrame file={file} isSelected={isSelected}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={file.name}
        accessibilityHint={[describeCopy(file), protectionLabel].filter(Boolean).join(', ')}
        onPress={() => onToggle(copy)}
        onLongPress={() => onShowMenu(file)}
        style={styles.content}
      >
        <CopyText file={file}>
          {protectionLabel && (
            <Row gap="xs">
              <Icon name="shield" size={14} color="primary" />
              <Text variant="captionStrong" color="primary" style={styles.protection}>
                {protectionLabel}
              </Text>
            </Row>
          )}
        </CopyText>
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </CopyRowFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: ROW_HEIGHT, paddingLeft: SPACING.md },
  selectedRow: { backgroundColor: colors.primaryContainer },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE + SPACING.lg,
    paddingLeft: SPACING.ms,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  protection: { flexShrink: 1 },
  divider: { height: BORDER_WIDTH.control, backgroundColor: colors.outlineVariant },
}));
