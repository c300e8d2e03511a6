import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '@/components/assistant/conversation';
import { PendingReply } from '@/components/assistant/pending-reply';
import { ReplyCard } from '@/components/assistant/reply-card';
import { TextPrompt } from '@/components/assistant/text-prompt';
import { useRuntime } from '@/contexts/runtime';
import { useLaunchableApps, useRecipientSearch } from '@/hooks/use-assistant';
import { useRunAction } from '@/hooks/use-run-action';
import { findChatApps } from '@/lib/assistant/chat-apps';
import type { Query } from '@/lib/history/query';

interface RecipientReplyProps {
  query: Query;
  contactQuery: string;
  namePrompt: ReactElement;
}

function RecipientReply({ query, contactQuery, namePrompt }: RecipientReplyProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { contactBook, appEnvironment } = useRuntime().services;
  const runAction = useRunAction();
  const search = useRecipientSearch(contactQuery);
  const apps = useLaunchableApps();
  if (!search.data) return <PendingReply query={search} />;
  if (!apps.data) return <PendingReply query={apps} />;

  const requestPermission = (): void => runAction(() => contactBook.requestPermission().then(() => search.refetch()));
  const openSettings = (): void => runAction(() => appEnvironment.openAppSettings());
  switch (search.data.status) {
    case 'permissionDenied':
    case 'permissionBlocked':
      return (
        <ReplyCard
          variant="dashed"
          icon="contacts"
          accent="yellow"
          title={t('contactsPermissionTitle')}
          message={t('contactsPermissionMessage', { name: contactQuery })}
          buttons={[
            search.data.status === 'permissionDenied'
              ? { label: t('allowContacts'), onPress: requestPermission }
              : { label: t('common:openSettings'), onPress: openSettings },
          ]}
        />
      );
    case 'notFound':
    case 'noNumber':
      return (
        <ReplyCard
          icon="person-search"
          accent="orange"
          title={t(`${search.data.status}Title`)}
          message={t(`${search.data.status}Message`, {
            name: search.data.status === 'noNumber' ? search.data.displayName : contactQuery,
          })}
        >
          {namePrompt}
        </ReplyCard>
      );
    case 'found':
      return (
        <Conversation
          trigger={contactQuery === query.intent.contactQuery ? query : 'immediate'}
          intent={query.intent}
          recipients={search.data.recipients}
          isCertain={search.data.isCertain}
          chatApps={findChatApps(apps.data)}
        />
      );
  }
}

/** The reply to a `contact` request. */
export function ContactReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const [contactQuery, setContactQuery] = useState(query.intent.contactQuery);
  const namePrompt = <TextPrompt label={t('nameOrNumber')} onSubmit={setContactQuery} />;
  if (contactQuery) {
    return <RecipientReply key={contactQuery} query={query} contactQuery={contactQuery} namePrompt={namePrompt} />;
  }
  return (
    <ReplyCard icon="person" accent="green" title={t(query.intent.channel === 'call' ? 'whomToCall' : 'whomToMessage')}>
      {namePrompt}
    </ReplyCard>
  );
}
