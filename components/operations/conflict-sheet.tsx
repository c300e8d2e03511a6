import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { FadeIn } from '@/components/ui/motion';
import { FullBleed } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';
import { getParentPath } from '@/lib/files/paths';
import { getNumberedName } from '@/lib/operations/names';
import type { ConflictResolution } from '@/lib/operations/operation';
import type { Conflict } from '@/lib/operations/operation-plan';

function ComparedFile({ label, file, other }: { label: string; file: FileInfo; other: FileInfo }): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatBytes, formatDateTime } = useFormatters();
  const sizeText = file.isDirectory ? t('common:directory') : formatBytes(file.sizeBytes);
  const isNewer = !file.isDirectory && other.modifiedAt > 0 && file.modifiedAt > other.modifiedAt;
  return (
    <Row gap="ms" accessible>
      <FileThumbnail file={file} />
      <Column isFlexible>
        <Row gap="sm" wraps>
          <Text variant="label">{label}</Text>
          {isNewer && <Badge label={t('newer')} accent="green" />}
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {file.modifiedAt > 0 ? `${sizeText} · ${formatDateTime(file.modifiedAt)}` : sizeText}
        </Text>
      </Column>
    </Row>
  );
}

interface ConflictSheetProps {
  conflicts: readonly Conflict[];
  /** Receives one resolution for each conflict. */
  onClose: CloseSheet<ConflictResolution[]>;
}

export function ConflictSheet({ conflicts, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const { formatDirectory } = useFormatters();
  const volumes = useVolumes();
  const [resolutions, setResolutions] = useState<ConflictResolution[]>([]);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { source, existing, canReplace } = conflicts[resolutions.length];
  const remainingCount = conflicts.length - resolutions.length;

  function chooseResolution(resolution: ConflictResolution): void {
    const allResolutions = resolutions.concat(Array(appliesToAll ? remainingCount : 1).fill(resolution));
    if (allResolutions.length === conflicts.length) onClose(allResolutions);
    else setResolutions(allResolutions);
  }

  function renderChoice(resolution: ConflictResolution, icon: IconName, title: string, hint: string): ReactElement {
    return (
      <ListRow
        aria-label={title}
        accessibilityHint={hint}
        title={title}
        subtitle={hint}
        lineCount={2}
        leading={<Icon name={icon} color="primary" />}
        onPress={() => chooseResolution(resolution)}
      />
    );
  }

  const numberedName = getNumberedName(existing.name, 1, source.isDirectory);
  const directory = formatDirectory(getParentPath(existing.path), volumes);
  return (
    <Sheet
      title={t('conflictTitle')}
      subtitle={t('conflictSubtitle', { name: existing.name, directory })}
      onDismiss={onClose}
      footer={<Button label={t('common:cancel')} variant="outlined" onPress={() => onClose()} />}
    >
      <FadeIn key={existing.path}>
        <Card variant="primary">
          <ComparedFile label={t('conflictExisting')} file={existing} other={source} />
          <ComparedFile label={t('conflictIncoming')} file={source} other={existing} />
        </Card>
      </FadeIn>
      <FullBleed>
        {remainingCount > 1 && (
          <ListRow
            role="checkbox"
            aria-checked={appliesToAll}
            title={t('applyToAll', { total: remainingCount })}
            leading={<CheckMark isChecked={appliesToAll} />}
            isHighlighted={appliesToAll}
            onPress={() => setAppliesToAll(!appliesToAll)}
          />
        )}
        {renderChoice('keep_both', 'file-copy', t('keepBoth'), t('keepBothHint', { name: numberedName }))}
        {canReplace &&
          renderChoice(
            'replace',
            'swap-horiz',
            t('replace'),
            t(source.isDirectory ? 'replaceDirectoryHint' : 'replaceFileHint'),
          )}
        {renderChoice('skip', 'redo', t('skip'), t('skipHint'))}
      </FullBleed>
    </Sheet>
  );
}
