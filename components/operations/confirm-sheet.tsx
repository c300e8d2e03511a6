import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSummary, type SelectionFacts } from './confirm-summary';
import { FileChecklist } from './file-checklist';
import { groupFiles, type FileGroup, type GroupAssignment } from './file-groups';
import { SingleFile, ThumbnailStrip } from './thumbnail-strip';

import { ButtonRow } from '@/components/ui/button-row';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { Volume } from '@/lib/volumes/volume';

export interface Confirmation {
  files: readonly FileInfo[];
  getTitle(chosenFiles: FileInfo[]): string;
  confirmLabel: string;
  isDestructive?: boolean;
  destinationDirectory?: string | null;
  /** The filters that selected `files`. */
  filterLabels?: string[];
  /** Defaults to the name of each file's directory, selected. */
  getGroup?(file: FileInfo): GroupAssignment;
  note?: string;
  warnings?: string[];
  /** An `error` explains why `chosenFiles` cannot be confirmed. */
  getFacts?(chosenFiles: FileInfo[], volumes: readonly Volume[]): SelectionFacts & { error?: ErrorDetails | null };
}

interface GroupChipsProps {
  groups: FileGroup[];
  deselectedPaths: ReadonlySet<string>;
  onChange(files: readonly FileInfo[], isSelected: boolean): void;
}

function GroupChips({ groups, deselectedPaths, onChange }: GroupChipsProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Row gap="sm" wraps>
      {groups.map(({ label, files }) => {
        const selectedCount = files.filter((file) => !deselectedPaths.has(file.path)).length;
        const selectedIcon = selectedCount === files.length ? 'check-box' : 'indeterminate-check-box';
        return (
          <Chip
            key={label}
            label={`${label} · ${formatNumber(selectedCount || files.length)}`}
            icon={selectedCount > 0 ? selectedIcon : 'check-box-outline-blank'}
            isSelected={selectedCount > 0}
            onPress={() => onChange(files, selectedCount === 0)}
          />
        );
      })}
    </Row>
  );
}

function useGetDirectoryGroup(): (file: FileInfo) => GroupAssignment {
  const { formatVolumeName } = useFormatters();
  const volumes = useVolumes();
  return (file) => {
    const directoryPath = getParentPath(file.path);
    const volume = volumes.find(({ rootPath }) => rootPath === directoryPath);
    return { label: volume ? formatVolumeName(volume) : getBaseName(directoryPath) };
  };
}

/** Shows exactly which files an action will use, and lets the user leave some out. */
export function ConfirmSheet({
  onClose,
  ...confirmation
}: Confirmation & { onClose: CloseSheet<FileInfo[]> }): ReactElement {
  const { files, confirmLabel, destinationDirectory, filterLabels = [], warnings = [], note } = confirmation;
  const { t } = useTranslation(['transfers', 'common']);
  const { formatErrorDetails } = useFormatters();
  const volumes = useVolumes();
  const getDirectoryGroup = useGetDirectoryGroup();
  const [grouping] = useState(() =>
    groupFiles(files, confirmation.getGroup ?? getDirectoryGroup, t('otherDirectories')),
  );
  const [deselectedPaths, setDeselectedPaths] = useState(grouping.deselectedPaths);
  const [isListOpen, setIsListOpen] = useState(false);
  const chosenFiles = files.filter((file) => !deselectedPaths.has(file.path));

  function changeSelection(changedFiles: readonly FileInfo[], isSelected: boolean): void {
    const paths = new Set(deselectedPaths);
    for (const { path } of changedFiles) {
      if (isSelected) paths.delete(path);
      else paths.add(path);
    }
    setDeselectedPaths(paths);
  }

  if (isListOpen) {
    const isAllSelected = deselectedPaths.size === 0;
    const toggleAll = (): void => changeSelection(files, !isAllSelected);
    return (
      <Sheet
        key="list"
        isFullHeight
        title={t('selectedCount', { selected: chosenFiles.length, total: files.length })}
        onDismiss={() => setIsListOpen(false)}
        footer={
          <ButtonRow
            buttons={[
              { label: t(isAllSelected ? 'selectNone' : 'selectAll'), variant: 'outlined', onPress: toggleAll },
              { label: t('common:done'), onPress: () => setIsListOpen(false) },
            ]}
          />
        }
      >
        <FileChecklist files={files} deselectedPaths={deselectedPaths} onChange={changeSelection} />
      </Sheet>
    );
  }

  const { error, ...facts } = confirmation.getFacts?.(chosenFiles, volumes) ?? {};
  const targetDirectories = destinationDirectory ? [destinationDirectory] : [];
  return (
    <Sheet
      title={confirmation.getTitle(chosenFiles)}
      subtitle={t('confirmSubtitle', { action: confirmLabel })}
      onDismiss={onClose}
      footer={
        <>
          {error && <Notice icon="error-outline" accent="red" text={formatErrorDetails(error)} />}
          <ButtonRow
            buttons={[
              { label: t('common:cancel'), variant: 'outlined', onPress: () => onClose() },
              {
                label: confirmLabel,
                variant: confirmation.isDestructive ? 'danger' : 'primary',
                isDisabled: chosenFiles.length === 0 || Boolean(error),
                onPress: () => onClose(chosenFiles),
              },
            ]}
          />
        </>
      }
    >
      {filterLabels.length > 0 && (
        <Row gap="sm" wraps>
          {filterLabels.map((label) => (
            <Chip key={label} label={label} icon="filter-list" />
          ))}
        </Row>
      )}
      {(grouping.groups.length > 1 || grouping.deselectedPaths.size > 0) && (
        <GroupChips groups={grouping.groups} deselectedPaths={deselectedPaths} onChange={changeSelection} />
      )}
      {files.length === 1 ? (
        <SingleFile file={files[0]} />
      ) : (
        <ThumbnailStrip files={chosenFiles} onSeeAll={() => setIsListOpen(true)} />
      )}
      {chosenFiles.length > 0 && <ConfirmSummary files={chosenFiles} facts={{ targetDirectories, ...facts }} />}
      {warnings.map((warning) => (
        <Notice key={warning} icon="info-outline" accent="yellow" text={warning} />
      ))}
      {Boolean(note) && (
        <Text variant="caption" color="onSurfaceVariant">
          {note}
        </Text>
      )}
    </Sheet>
  );
}
