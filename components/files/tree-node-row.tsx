import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/use-locale';
import type { TreeNode } from '@/lib/files/untrusted-tree';

import { getFileAppearance } from './file-appearance';

interface TreeNodeRowProps extends Omit<ListRowProps, 'title'> {
  node: Omit<TreeNode, 'itemIndex' | 'children'>;
}

/** A file or directory that is not on this phone's storage: an entry of an archive or of a nearby offer. */
export function TreeNodeRow({ node, ...rowProps }: TreeNodeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();
  const details = node.isDirectory
    ? [t('fileCount', { count: node.fileCount }), formatBytes(node.sizeBytes)]
    : [formatBytes(node.sizeBytes), formatDate(node.modifiedAt)];
  return (
    <ListRow
      aria-label={node.name}
      accessibilityHint={details.join(', ')}
      title={node.name}
      subtitle={details.join(' · ')}
      leading={<IconTile {...getFileAppearance(node)} />}
      {...rowProps}
    />
  );
}
