import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileAppearance } from '@/components/files/file-appearance';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { sumBy } from '@/lib/collections';
import type { TreeNode } from '@/lib/files/untrusted-tree';

const MAX_NAMED_NODE_COUNT = 8;

/** Returns a function that gives "3 files · 21 MB". */
export function useFormatTotals(): (nodes: readonly Pick<TreeNode, 'fileCount' | 'sizeBytes'>[]) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (nodes) =>
    `${t('fileCount', { count: sumBy(nodes, (node) => node.fileCount) })} · ${formatBytes(sumBy(nodes, (node) => node.sizeBytes))}`;
}

export function FilesSummary({ nodes }: { nodes: readonly TreeNode[] }): ReactElement {
  const formatTotals = useFormatTotals();
  return (
    <Card>
      <Row gap="ms">
        <IconTile {...getFileAppearance(nodes[0])} />
        <Column isFlexible>
          <Text variant="labelStrong">{formatTotals(nodes)}</Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {nodes
              .slice(0, MAX_NAMED_NODE_COUNT)
              .map((node) => node.name)
              .join(', ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
