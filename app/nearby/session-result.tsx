import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Illustration } from '@/components/ui/empty-state';
import { Padded, ScrollContent } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import type { ErrorCode } from '@/lib/errors';
import { getReceivingDirectory } from '@/lib/nearby/inbox';
import type { Session } from '@/lib/nearby/session';

import { useFormatTotals } from './files-summary';
import { Headline } from './headline';
import { TransferRows } from './transfer-rows';

const OUTCOME_ICONS = {
  send: 'check',
  receive: 'check',
  declined: 'block',
  cancelled: 'close',
  linkLost: 'link-off',
  noSpace: 'sd-card-alert',
  failed: 'priority-high',
} as const;

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof typeof OUTCOME_ICONS>> = {
  nearby_declined: 'declined',
  nearby_declined_here: 'declined',
  cancelled: 'cancelled',
  nearby_peer_cancelled: 'cancelled',
  nearby_link_lost: 'linkLost',
  nearby_peer_silent: 'linkLost',
  nearby_no_space: 'noSpace',
  nearby_peer_full: 'noSpace',
  storage_full: 'noSpace',
};

function ResultSummary({ session: { direction, peerName, rows, error } }: { session: Session }): ReactElement {
  const { t } = useTranslation('nearby');
  const { formatErrorDetails } = useFormatters();
  const formatTotals = useFormatTotals();
  const outcome = error ? (OUTCOMES_BY_ERROR_CODE[error.code] ?? 'failed') : direction;
  const totals = formatTotals(rows.map((row) => row.node));
  const sentences = error
    ? [
        error.code !== 'cancelled' && formatErrorDetails(error),
        t(rows.length === 0 ? 'nothingTransferred' : 'finishedFilesKept'),
        rows.length > 0 && outcome !== 'cancelled' && t(`retryHint_${direction}`),
      ]
    : [t(`doneMessage_${direction}`, { name: peerName, totals })];
  return (
    <Column gap="ms" style={{ paddingTop: SPACING.md }}>
      <Illustration
        icon="wifi-tethering"
        accent="cyan"
        cornerIcon={OUTCOME_ICONS[outcome]}
        cornerAccent={error ? 'red' : 'green'}
      />
      <Headline title={t(`outcome_${outcome}`)} message={sentences.filter(Boolean).join(' ')} />
    </Column>
  );
}

function useResultButtons({ direction, error, operationId, savedCount }: Session): ButtonProps[] {
  const { t } = useTranslation(['nearby', 'common', 'models']);
  const { nearbyShare, operationEngine } = useRuntime();
  const navigation = useStackNavigation();
  const directoryPath = getReceivingDirectory(useVolumes()[0].rootPath);
  const closeButton = { label: t('common:close'), onPress: nearbyShare.dismissSession };
  const doneButton = { label: t('common:done'), onPress: navigation.goBack };
  if (direction === 'receive') {
    if (error && OUTCOMES_BY_ERROR_CODE[error.code] === 'noSpace' && savedCount === 0) {
      const openClean = (): void => navigation.popTo('Tabs', { screen: 'Clean' });
      return [closeButton, { label: t('models:freeUpSpace'), onPress: openClean }];
    }
    const showFiles = (): void => navigation.popTo('Tabs', { screen: 'Browse', params: { directoryPath } });
    return error && savedCount === 0 ? [closeButton] : [closeButton, { label: t('showFiles'), onPress: showFiles }];
  }
  if (!error) return [{ label: t('sendToAnother'), onPress: nearbyShare.dismissSession }, doneButton];
  if (error.code === 'cancelled' || !operationId) return [closeButton];
  return [closeButton, { label: t('common:retry'), onPress: () => operationEngine.retryOperation(operationId) }];
}

export function SessionResult({ session }: { session: Session }): ReactElement {
  const buttons = useResultButtons(session);
  const summary = <ResultSummary session={session} />;
  return (
    <>
      {session.rows.length > 0 ? (
        <TransferRows session={session} header={<Padded>{summary}</Padded>} />
      ) : (
        <ScrollContent contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>{summary}</ScrollContent>
      )}
      <Padded>
        <ButtonRow
          buttons={buttons.map((button) => ({
            ...button,
            size: 'large',
            variant: button === buttons.at(-1) ? 'primary' : 'outlined',
          }))}
        />
      </Padded>
    </>
  );
}
