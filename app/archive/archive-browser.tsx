import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionHeader } from '@/components/files/selection-header';
import { TreeNodeRow } from '@/components/files/tree-node-row';
import { useFileSelection, type FileSelection } from '@/components/files/use-file-selection';
import { CheckMark } from '@/components/ui/check-mark';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { Archive } from '@/lib/archives/archive';
import { NAME_ORDER, sortFiles } from '@/lib/browse/sort-files';
import type { ErrorDetails } from '@/lib/errors';
import type { TreeNode } from '@/lib/files/untrusted-tree';

import { ArchiveSummary } from './archive-summary';
import { ExtractionFooter } from './extraction-footer';

interface EntryRowProps {
  node: TreeNode;
  selection: FileSelection;
  onOpenDirectory(node: TreeNode): void;
}

/** A press selects a file and opens a directory. During a selection, or on a long press, it selects either. */
function EntryRow({ node, selection, onOpenDirectory }: EntryRowProps): ReactElement {
  const isSelected = selection.isSelected(node);
  const toggleNode = (): void => selection.toggleFile(node);
  if (node.isDirectory && !selection.isActive) {
    return (
      <TreeNodeRow
        node={node}
        trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
        onPress={() => onOpenDirectory(node)}
        onLongPress={toggleNode}
      />
    );
  }
  return (
    <TreeNodeRow
      node={node}
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={toggleNode}
    />
  );
}

interface ArchiveBrowserProps {
  archive: Archive;
  onArchiveError(error: ErrorDetails): void;
}

export function ArchiveBrowser({ archive, onArchiveError }: ArchiveBrowserProps): ReactElement {
  const { t } = useTranslation('archives');
  const navigation = useStackNavigation();
  const [openDirectories, setOpenDirectories] = useState<TreeNode[]>([]);
  const directory = openDirectories.at(-1) ?? archive.root;
  const isAtRoot = openDirectories.length === 0;
  const closeDirectory = (): void => setOpenDirectories(openDirectories.slice(0, -1));
  useBackHandler(!isAtRoot, closeDirectory);
  const nodes = useMemo(() => sortFiles(directory.children, NAME_ORDER), [directory]);
  const selection = useFileSelection(nodes, { listKey: directory.path });

  const directoryTitle = [archive.file.name, ...openDirectories.map((node) => node.name)].slice(-2).join(' › ');
  const header = isAtRoot ? (
    <Header title={t('title')} />
  ) : (
    <Header title={directoryTitle} isFileName onBack={closeDirectory} />
  );
  const hasEntries = archive.root.children.length > 0;
  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} /> : header}
      footer={
        hasEntries && <ExtractionFooter archive={archive} selection={selection} onArchiveError={onArchiveError} />
      }
    >
      {nodes.length === 0 ? (
        <>
          {isAtRoot && <ArchiveSummary archive={archive} />}
          <EmptyState
            icon="folder-open"
            accent="yellow"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('goBack'), variant: 'outlined', onPress: isAtRoot ? navigation.goBack : closeDirectory }}
          />
        </>
      ) : (
        <LongList
          key={directory.path}
          items={nodes}
          getKey={(node) => node.path}
          ListHeaderComponent={isAtRoot ? <ArchiveSummary archive={archive} /> : null}
          renderItem={(item) => (
            <EntryRow
              node={item}
              selection={selection}
              onOpenDirectory={(node) => setOpenDirectories([...openDirectories, node])}
            />
          )}
        />
      )}
    </Screen>
  );
}
