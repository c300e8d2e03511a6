import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveOperationCard } from '@/components/operations/active-operation-card';
import { Button } from '@/components/ui/button';
import { Padded, ScrollContent } from '@/components/ui/screen';
import { useRuntime } from '@/contexts/runtime';
import { useOperation } from '@/hooks/use-operations';
import { isSessionActive, type Session } from '@/lib/nearby/session';

import { Beacon } from './beacon';
import { FilesSummary } from './files-summary';
import { IncomingOffer } from './incoming-offer';
import { PairingCode } from './pairing-code';
import { SessionResult } from './session-result';
import { TransferRows } from './transfer-rows';

function SessionWaiting({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const { operationEngine } = useRuntime();
  const { direction, phase, peerName, code, operationId, offeredNodes } = session;
  const sendMessageKey = phase === 'answering' ? 'waitingMessage' : 'invitingMessage';
  return (
    <>
      <ScrollContent contentContainerStyle={{ flexGrow: 1 }}>
        {offeredNodes.length > 0 && <FilesSummary nodes={offeredNodes} />}
        <Beacon
          icon="smartphone"
          accent="cyan"
          title={t(phase === 'answering' ? 'waitingTitle' : 'connectingTitle')}
          message={t(direction === 'send' ? sendMessageKey : 'incomingMessage', { name: peerName })}
        >
          {phase === 'answering' && code && <PairingCode code={code} />}
        </Beacon>
      </ScrollContent>
      {operationId && (
        <Padded>
          <Button
            label={t('common:cancel')}
            variant="outlined"
            size="large"
            onPress={() => operationEngine.cancelOperation(operationId)}
          />
        </Padded>
      )}
    </>
  );
}

function SessionProgress({ session }: { session: Session }): ReactElement {
  const operation = useOperation(session.operationId);
  return (
    <TransferRows
      session={session}
      header={<Padded>{operation && <ActiveOperationCard operation={operation} />}</Padded>}
    />
  );
}

export function SessionView({ session }: { session: Session }): ReactElement {
  if (!isSessionActive(session)) return <SessionResult session={session} />;
  if (session.phase === 'transferring') return <SessionProgress session={session} />;
  if (session.phase === 'answering' && session.direction === 'receive') return <IncomingOffer session={session} />;
  return <SessionWaiting session={session} />;
}
