import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { InstalledChatApp } from '@/lib/assistant/chat-apps';
import { selectChannel, type MessageChannel, type Recipient } from '@/lib/assistant/contacts';
import type { Intent } from '@/lib/intent/intent';

import { ConversationCard, getChannelIcon, useFormatChannel } from './conversation-card';
import { RecipientRows } from './recipient-rows';
import type { HandOffTrigger } from './use-hand-off';

interface ConversationProps {
  trigger: HandOffTrigger;
  intent: Intent;
  recipients: Recipient[];
  isCertain: boolean;
  chatApps: InstalledChatApp[];
}

/** Opens the conversation with the only certain recipient, or with the one that the user picks. */
export function Conversation({ trigger, intent, recipients, isCertain, chatApps }: ConversationProps): ReactElement {
  const { t } = useTranslation('assistant');
  const formatChannel = useFormatChannel();
  const [chosenRecipient, setChosenRecipient] = useState<Recipient>();
  const [chosenChannel, setChosenChannel] = useState<MessageChannel>();
  const recipient = chosenRecipient ?? (isCertain && recipients.length === 1 ? recipients[0] : undefined);
  const channel = chosenChannel ?? selectChannel(intent, chatApps);

  if (!recipient) {
    const isOnePerson = recipients.every(({ displayName }) => displayName === recipients[0].displayName);
    const choiceTitle = t(isOnePerson ? 'whichNumber' : 'whichContact');
    return (
      <>
        <Text role="heading" variant="title">
          {isCertain ? choiceTitle : t('didYouMean')}
        </Text>
        <RecipientRows recipients={recipients} onSelect={setChosenRecipient} />
      </>
    );
  }

  const channels: MessageChannel[] = ['call', 'sms', ...chatApps.map(({ chatApp }) => chatApp)];
  const otherRecipients = recipients.filter(({ number }) => number !== recipient.number);
  return (
    <>
      <ConversationCard
        key={`${channel} ${recipient.number}`}
        trigger={chosenRecipient || chosenChannel ? 'immediate' : trigger}
        recipient={recipient}
        channel={channel}
        messageBody={intent.messageBody ?? ''}
      />
      <SectionHeader title={t('otherChannels')} />
      <Row gap="ms" wraps>
        {channels
          .filter((other) => other !== channel)
          .map((other) => (
            <Chip
              key={other}
              icon={getChannelIcon(other)}
              label={formatChannel(other)}
              onPress={() => setChosenChannel(other)}
            />
          ))}
      </Row>
      {otherRecipients.length > 0 && (
        <>
          <SectionHeader title={t('otherMatches')} />
          <RecipientRows recipients={otherRecipients} onSelect={setChosenRecipient} />
        </>
      )}
    </>
  );
}
