import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ui/button-row';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';

import { collectChosenFiles, type ChosenFiles, type SelectionFacts } from './chosen-files';
import { ConfirmSummary } from './confirm-summary';
import { FileChecklist } from './file-checklist';
import type { GroupAssignment, GroupedFiles } from './file-groups';
import { GroupChips } from './group-chips';
import { SingleFile, ThumbnailStrip } from './thumbnail-strip';

export interface Confirmation {
  files: readonly FileInfo[];
  getTitle(chosen: ChosenFiles): string;
  confirmLabel: string;
  isDestructive?: boolean;
  destinationDirectory?: string | null;
  /** The filters that selected `files`. */
  filterLabels?: string[];
  /** Defaults to the name of each file's directory, selected. */
  getGroup?(file: FileInfo): GroupAssignment;
  note?: string;
  warnings?: string[];
  getFacts?(chosenFiles: FileInfo[]): Promise<SelectionFacts>;
}

interface ConfirmSheetProps extends Confirmation {
  grouping: GroupedFiles;
  initialChoice: ChosenFiles;
  onClose: CloseSheet<FileInfo[]>;
}

/** Shows exactly which files an action will use, and lets the user leave some out. */
export function ConfirmSheet({ grouping, initialChoice, onClose, ...confirmation }: ConfirmSheetProps): ReactElement {
  const { files, confirmLabel, destinationDirectory, filterLabels = [], warnings = [], note } = confirmation;
  const { t } = useTranslation(['transfers', 'common']);
  const { formatErrorDetails } = useFormatters();
  const volumes = useVolumes();
  const [deselectedPaths, setDeselectedPaths] = useState(grouping.deselectedPaths);
  const [isListOpen, setIsListOpen] = useState(false);
  const [summary, setSummary] = useState({ chosen: initialChoice, deselectedPaths });
  const { chosen } = summary;
  const isSummaryStale = summary.deselectedPaths !== deselectedPaths;
  const latestPaths = useRef(deselectedPaths);
  const chosenCount = files.length - deselectedPaths.size;

  function changeSelection(changedFiles: readonly FileInfo[], isSelected: boolean): void {
    const paths = new Set(latestPaths.current);
    for (const { path } of changedFiles) {
      if (isSelected) paths.delete(path);
      else paths.add(path);
    }
    setDeselectedPaths(paths);
    latestPaths.current = paths;
    // With many files the summary follows a moment later, and an earlier one can finish last.
    void collectChosenFiles(files, { ...grouping, deselectedPaths: paths }, confirmation.getFacts).then(
      (nextChoice) => {
        if (latestPaths.current === paths) setSummary({ chosen: nextChoice, deselectedPaths: paths });
      },
    );
  }

  if (isListOpen) {
    const isAllSelected = deselectedPaths.size === 0;
    const toggleAll = (): void => changeSelection(files, !isAllSelected);
    return (
      <Sheet
        key="list"
        isFullHeight
        title={t('selectedCount', { selected: chosenCount, total: files.length })}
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

  const error = chosen.facts?.findError?.(volumes);
  const targetDirectories = destinationDirectory ? [destinationDirectory] : [];
  return (
    <Sheet
      title={confirmation.getTitle(chosen)}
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
                isDisabled: isSummaryStale || chosenCount === 0 || Boolean(error),
                onPress: () => onClose(chosen.files),
              },
            ]}
          />
        </>
      }
    >
      {filterLabels.length > 0 && (
        <Row gap="sm">
          <Icon name="filter-list" color="primary" size={20} />
          <Column isFlexible>
            <Text variant="captionStrong" color="primary">
              {filterLabels.join(' · ')}
            </Text>
          </Column>
        </Row>
      )}
      {(grouping.groups.length > 1 || grouping.deselectedPaths.size > 0) && (
        <GroupChips groups={grouping.groups} selectedCounts={chosen.groupCounts} onChange={changeSelection} />
      )}
      {files.length === 1 ? (
        <SingleFile file={files[0]} />
      ) : (
        <ThumbnailStrip files={chosen.files} onSeeAll={() => setIsListOpen(true)} />
      )}
      {chosen.files.length > 0 && <ConfirmSummary chosen={chosen} facts={{ targetDirectories, ...chosen.facts }} />}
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
