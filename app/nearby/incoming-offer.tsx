import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TreeNodeRow } from '@/components/files/tree-node-row';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { LongList } from '@/components/ui/long-list';
import { Padded } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import type { Session } from '@/lib/nearby/session';

import { useFormatTotals } from './files-summary';
import { PairingCode } from './pairing-code';

export function IncomingOffer({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('nearby');
  const { nearbyShare } = useRuntime();
  const formatTotals = useFormatTotals();
  const { peerName, code, offeredNodes } = session;
  const [excludedPaths, setExcludedPaths] = useState<ReadonlySet<string>>(new Set());
  const acceptedNodes = offeredNodes.filter((node) => !excludedPaths.has(node.path));

  function togglePath(path: string): void {
    setExcludedPaths((paths) => {
      const nextPaths = new Set(paths);
      if (!nextPaths.delete(path)) nextPaths.add(path);
      return nextPaths;
    });
  }

  const listHeader = (
    <>
      <Padded>
        <Card variant="primary">
          <Text role="heading" aria-live="assertive" variant="leadStrong" isCentered>
            {t('offerTitle', { name: peerName })}
          </Text>
          {code && <PairingCode code={code} />}
        </Card>
      </Padded>
      <SectionHeader isInList title={formatTotals(acceptedNodes)} />
    </>
  );
  return (
    <>
      <LongList
        items={offeredNodes}
        getKey={(node) => node.path}
        ListHeaderComponent={listHeader}
        renderItem={(node) => (
          <TreeNodeRow
            node={node}
            role="checkbox"
            aria-checked={!excludedPaths.has(node.path)}
            trailing={<CheckMark isChecked={!excludedPaths.has(node.path)} />}
            onPress={() => togglePath(node.path)}
          />
        )}
      />
      <Padded>
        <ButtonRow
          buttons={[
            { label: t('decline'), variant: 'outlined', size: 'large', onPress: () => nearbyShare.answerOffer([]) },
            {
              label: t('accept'),
              size: 'large',
              isDisabled: acceptedNodes.length === 0,
              onPress: () => nearbyShare.answerOffer(acceptedNodes.map((node) => node.path)),
            },
          ]}
        />
      </Padded>
    </>
  );
}
