import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TreeNodeRow } from '@/components/files/tree-node-row';
import { Badge } from '@/components/ui/badge';
import { LongList } from '@/components/ui/long-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { Session } from '@/lib/nearby/session';
import { getRowDoneBytes, type TransferRow } from '@/lib/nearby/transfer-plan';

function RowState({ row, session }: { row: TransferRow; session: Session }): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  if (session.savedCount >= row.endFileCount) return <Badge label={t('common:done')} accent="green" />;
  if (session.phase === 'failed') return <Badge label={t('rowUnfinished')} accent="red" />;
  const doneBytes = getRowDoneBytes(row, session.doneBytes);
  if (doneBytes === 0) return <Badge label={t('rowWaiting')} accent="grey" />;
  return (
    <View style={styles.progress}>
      <ProgressBar ratio={doneBytes / row.node.sizeBytes} label={row.node.name} height={14} />
    </View>
  );
}

/** The state of each top-level file and directory, below `header`. */
export function TransferRows({ session, header }: { session: Session; header: ReactElement }): ReactElement {
  return (
    <LongList
      items={session.rows}
      getKey={(row) => row.node.path}
      ListHeaderComponent={header}
      renderItem={(row) => <TreeNodeRow node={row.node} trailing={<RowState row={row} session={session} />} />}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: 80 } });
