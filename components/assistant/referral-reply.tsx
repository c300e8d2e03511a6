import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { Query } from '@/lib/history/query';

import { ReplyCard } from './reply-card';

/** Leads on from a request to repeat, change or list an alarm, a timer or a reminder. */
export function ReferralReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('assistant');
  const { phoneTasks } = useRuntime().assistant;
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const { referral } = query.intent;
  if (referral === 'reminders') {
    return (
      <ReplyCard
        icon="notifications"
        accent="yellow"
        title={t('remindersReferralTitle')}
        message={t('remindersReferralMessage')}
        buttons={[{ label: t('showReminders'), onPress: () => navigation.navigate('Reminders') }]}
      />
    );
  }
  const isRecurrence = referral === 'recurrence';
  return (
    <ReplyCard
      icon={isRecurrence ? 'repeat' : 'alarm'}
      accent="orange"
      title={t(isRecurrence ? 'recurrenceTitle' : 'clockReferralTitle')}
      message={t(isRecurrence ? 'recurrenceMessage' : 'clockReferralMessage')}
      buttons={[{ label: t('openClock'), onPress: () => runAction(phoneTasks.showAlarms) }]}
    />
  );
}
