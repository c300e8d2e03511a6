import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { usePickDirectory } from '@/components/files/directory-picker';
import { TreeNodeRow } from '@/components/files/tree-node-row';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LongList } from '@/components/ui/long-list';
import { Padded, Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';

import { useFormatTotals } from './files-summary';

/** Opens when another app shares files with Almari. */
export function SharedFilesScreen({ route, navigation }: StackScreenProps<'SharedFiles'>): ReactElement {
  const { t } = useTranslation(['nearby', 'archives', 'common']);
  const { documents } = route.params;
  const pickDirectory = usePickDirectory();
  const runOperation = useRunOperation();
  const runAction = useRunAction();
  const formatTotals = useFormatTotals();
  const nodes = documents.map((document) => ({ ...document, fileCount: 1 }));

  async function saveDocuments(): Promise<void> {
    const directoryPath = await pickDirectory({ title: t('archives:saveTo'), confirmLabel: t('archives:saveHere') });
    if (!directoryPath) return;
    await runOperation(
      { kind: 'import', documents, destinationDirectory: directoryPath },
      {
        onStart: () => navigation.popTo('Tabs', { screen: 'Browse', params: { directoryPath } }),
      },
    );
  }

  return (
    <Screen header={<Header title={t('sharedTitle')} />}>
      {documents.length === 0 ? (
        <EmptyState
          icon="share"
          accent="cyan"
          title={t('noSharedFilesTitle')}
          message={t('noSharedFilesMessage')}
          action={{ label: t('common:close'), onPress: navigation.goBack }}
        />
      ) : (
        <AccessGate>
          <LongList
            items={nodes}
            getKey={(node) => node.path}
            ListHeaderComponent={<SectionHeader isInList title={formatTotals(nodes)} />}
            renderItem={(item) => <TreeNodeRow node={item} />}
          />
          <Padded>
            <Button
              label={t('sendNearby')}
              icon="wifi-tethering"
              size="large"
              onPress={() => navigation.navigate('NearbyShare', { documents })}
            />
            <Button
              label={t('saveToDirectory')}
              icon="folder"
              variant="outlined"
              size="large"
              onPress={() => runAction(saveDocuments)}
            />
          </Padded>
        </AccessGate>
      )}
    </Screen>
  );
}
