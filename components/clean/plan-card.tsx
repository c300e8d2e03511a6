import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { FullBleed } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MIB } from '@/constants/limits';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { FreeSpacePlan, PlanStep } from '@/lib/cleaner/free-space-plan';
import type { Volume } from '@/lib/volumes/volume';

import { SUGGESTION_TILES } from './suggestion-card';
import { TrashButton } from './trash-button';

const STEP_TILE_SIZE = 36;
/** Free space varies by less than this without any cleaning. */
const MIN_SHOWN_BYTES = MIB;

/** Returns the function that opens the screen on which a step is reviewed. */
export function useOpenStep(volumeId: string): (kind: PlanStep['kind']) => void {
  const navigation = useStackNavigation();
  const openers = {
    trash: () => navigation.navigate('Trash'),
    duplicates: () => navigation.navigate('Duplicates', { volumeId }),
    packages: () => navigation.navigate('SuggestedFiles', { volumeId, kind: 'installedPackages' }),
    unusedApps: () => navigation.navigate('UnusedApps'),
  };
  return (kind) => openers[kind]();
}

interface PlanCardProps {
  volume: Volume;
  plan: FreeSpacePlan;
  targetBytes: number | null;
  /** What has become free since the request. */
  freedBytes: number;
}

export function PlanCard({ volume, plan, targetBytes, freedBytes }: PlanCardProps): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const openStep = useOpenStep(volume.id);
  const { steps, removals, safeBytes, shortfallBytes } = plan;
  return (
    <Card variant="primary">
      <Column gap="xs">
        <Text role="heading" variant="title">
          {safeBytes > 0 ? t('freeUp', { size: formatBytes(safeBytes) }) : t('nothingSafeTitle')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {`${t('freeSpaceNow', { size: formatBytes(volume.freeBytes) })} ${t(safeBytes > 0 ? 'planMessage' : 'nothingSafeMessage')}`}
        </Text>
      </Column>
      {freedBytes >= MIN_SHOWN_BYTES && (
        <Notice icon="check" accent="green" text={t('freedSoFar', { size: formatBytes(freedBytes) })} />
      )}
      {steps.length > 0 && (
        <FullBleed>
          {steps.map(({ kind, itemCount, sizeBytes }, index) => (
            <ListRow
              key={kind}
              title={t(`step_${kind}`, { count: itemCount })}
              subtitle={formatBytes(sizeBytes)}
              lineCount={2}
              leading={<IconTile {...SUGGESTION_TILES[kind]} size={STEP_TILE_SIZE} />}
              trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
              hasDivider={index < steps.length - 1}
              onPress={() => openStep(kind)}
            />
          ))}
        </FullBleed>
      )}
      {targetBytes !== null && shortfallBytes > 0 && (
        <Notice
          icon="info-outline"
          accent="yellow"
          text={t('shortfall', { size: formatBytes(shortfallBytes), target: formatBytes(targetBytes) })}
        />
      )}
      {removals.length > 0 && <TrashButton removals={removals} />}
    </Card>
  );
}
