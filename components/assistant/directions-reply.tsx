import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { useRuntime } from '@/contexts/runtime';
import type { Query } from '@/lib/history/query';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { ReplyCard } from './reply-card';
import { TextPrompt } from './text-prompt';
import { useHandOff, type HandOffTrigger } from './use-hand-off';
import { useOpenButton } from './use-open-button';

const APPEARANCE = { icon: 'directions', accent: 'green' } as const;

function DirectionsCard({ trigger, address }: { trigger: HandOffTrigger; address: string }): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const handOff = useHandOff(trigger, () => phoneTasks.showDirections(address));
  const openButton = useOpenButton(handOff, 'map');
  const { hasSucceeded, error } = handOff;
  return (
    <HandOffCard
      doneLabel={hasSucceeded && t('opened')}
      leading={<IconTile {...APPEARANCE} size={HAND_OFF_TILE_SIZE} />}
      title={address}
      subtitle={t('inMapsApp')}
      error={error}
      missingAppText={t('mapsAppMissing')}
      buttons={[openButton]}
    />
  );
}

export function DirectionsReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const [typedAddress, setTypedAddress] = useState<string>();
  const address = typedAddress ?? query.intent.address;
  if (address) return <DirectionsCard trigger={typedAddress ? 'immediate' : query} address={address} />;
  return (
    <ReplyCard {...APPEARANCE} title={t('whereTo')}>
      <TextPrompt label={t('address')} onSubmit={setTypedAddress} />
    </ReplyCard>
  );
}
