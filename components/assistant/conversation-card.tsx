import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { createThemedStyles } from '@/contexts/theme';
import { CHAT_APPS } from '@/lib/assistant/chat-apps';
import type { MessageChannel, Recipient } from '@/lib/assistant/contacts';

import { HAND_OFF_TILE_SIZE, HandOffCard } from './hand-off-card';
import { Avatar, useFormatRecipientNumber } from './recipient-rows';
import { useHandOff, type HandOffTrigger } from './use-hand-off';
import { useOpenButton } from './use-open-button';

export function getChannelIcon(channel: MessageChannel): IconName {
  return channel === 'call' || channel === 'sms' ? channel : 'forum';
}

export function useFormatChannel(): (channel: MessageChannel) => string {
  const { t } = useTranslation('assistant');
  return (channel) => (channel === 'call' || channel === 'sms' ? t(`channel_${channel}`) : CHAT_APPS[channel].name);
}

interface ConversationCardProps {
  trigger: HandOffTrigger;
  recipient: Recipient;
  channel: MessageChannel;
  messageBody: string;
}

export function ConversationCard({ trigger, recipient, channel, messageBody }: ConversationCardProps): ReactElement {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const { contacts } = useRuntime().assistant;
  const formatNumber = useFormatRecipientNumber();
  const channelName = useFormatChannel()(channel);
  const handOff = useHandOff(trigger, () => contacts.openConversation(recipient, channel, messageBody));
  const openButton = useOpenButton(handOff, getChannelIcon(channel));
  const { hasSucceeded, error } = handOff;
  const isChat = channel !== 'call' && channel !== 'sms';
  const hasDraft = channel !== 'call' && messageBody !== '';
  const messageNoteKey = hasDraft && isChat && !CHAT_APPS[channel].canPrefillText ? 'pasteNote' : 'sendNote';

  return (
    <HandOffCard
      appLabel={channelName}
      doneLabel={hasSucceeded && t('opened')}
      leading={<Avatar displayName={recipient.displayName} size={HAND_OFF_TILE_SIZE} />}
      title={recipient.displayName || recipient.number}
      subtitle={recipient.displayName && formatNumber(recipient)}
      error={error}
      missingAppText={isChat ? t('chatAppMissing', { app: channelName }) : undefined}
      buttons={[openButton]}
    >
      {hasDraft && (
        <View style={styles.draft}>
          <Text numberOfLines={8}>{messageBody}</Text>
        </View>
      )}
      {!error && (
        <Text variant="caption" color="onSurfaceVariant">
          {t(channel === 'call' ? 'callNote' : messageNoteKey)}
        </Text>
      )}
    </HandOffCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  draft: { padding: SPACING.ms, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
}));
