import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrashRemovals } from '@/components/clean/use-trash-removals';
import { FileList } from '@/components/files/file-list';
import { SelectionHeader } from '@/components/files/selection-header';
import { SelectionToolbar } from '@/components/files/selection-toolbar';
import { useFileSelection } from '@/components/files/use-file-selection';
import { ListFooter } from '@/components/list-footer';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Padded, Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useProtectionFinder } from '@/hooks/use-cleaner';
import type { FileSearchResult } from '@/hooks/use-file-search';
import { useFormatters } from '@/hooks/use-locale';
import { isWithheld } from '@/lib/cleaner/protection';
import type { ListedFile } from '@/lib/files/file-info';
import type { Settings } from '@/lib/settings/settings';

import { ListHeading } from './list-heading';

interface FileReviewScreenProps {
  title: string;
  /** One sentence on what the files are. */
  message: string;
  source: Pick<FileSearchResult, 'files' | 'totals' | 'isLoading' | 'error' | 'retry'> & Partial<FileSearchResult>;
  /** Identifies what the list shows. A change clears the selection. */
  listKey?: string;
  viewMode?: Settings['viewMode'];
  /** Shown above the count. */
  controls?: ReactNode;
}

/** A list in which nothing is preselected: the user opens files, selects some and moves them to the trash. */
export function FileReviewScreen({
  title,
  message,
  source,
  listKey,
  viewMode,
  controls,
}: FileReviewScreenProps): ReactElement {
  const { t } = useTranslation(['clean', 'common', 'fileActions']);
  const { formatBytes } = useFormatters();
  const trashRemovals = useTrashRemovals();
  const findProtection = useProtectionFinder();
  const { files, totals, isLoading, error } = source;
  const fileSelection = useFileSelection(files, { loadAllFiles: source.listAllFiles, listKey });
  const [isSelecting, setIsSelecting] = useState(false);
  const selection = {
    ...fileSelection,
    isActive: isSelecting || fileSelection.isActive,
    clearSelection() {
      setIsSelecting(false);
      fileSelection.clearSelection();
    },
  };

  useBackHandler(isSelecting, selection.clearSelection);

  function getProtectionLabel(file: ListedFile): string | undefined {
    const protection = findProtection?.({ file }) ?? null;
    return isWithheld(protection) ? t(`protection_${protection}`) : undefined;
  }

  function renderFooter(): ReactElement | null {
    if (selection.isActive) {
      const trashSelection = (): void =>
        trashRemovals(
          selection.selectedFiles.map((file) => ({ file })),
          selection.clearSelection,
        );
      return <SelectionToolbar selection={selection} onTrash={trashSelection} />;
    }
    if (files.length === 0) return null;
    return (
      <ListFooter>
        <ButtonRow
          buttons={[
            {
              label: t('fileActions:selectAll'),
              variant: 'outlined',
              isLoading: selection.isSelectingAll,
              onPress: selection.selectAll,
            },
            { label: t('common:select'), onPress: () => setIsSelecting(true) },
          ]}
        />
      </ListFooter>
    );
  }

  function renderEmpty(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={source.retry} />;
    if (isLoading) return <SkeletonRows />;
    return (
      <EmptyState icon="cleaning-services" accent="green" title={t('noFilesTitle')} message={t('noFilesMessage')} />
    );
  }

  const header = (
    <Padded>
      {controls}
      {totals !== null && files.length > 0 && (
        <ListHeading
          countLabel={t('common:fileCount', { count: totals.fileCount })}
          sizeLabel={formatBytes(totals.totalBytes)}
          message={message}
        />
      )}
    </Padded>
  );
  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} /> : <Header title={title} />}
      footer={renderFooter()}
    >
      <FileList
        files={files}
        selection={selection}
        listKey={listKey}
        viewMode={viewMode}
        header={header}
        empty={renderEmpty()}
        getBadgeLabel={getProtectionLabel}
        onTrashFile={(file) => trashRemovals([{ file }])}
        onEndReached={source.loadNextPage}
      />
    </Screen>
  );
}
