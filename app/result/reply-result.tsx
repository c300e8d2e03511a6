import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ModelParsedNotice } from '@/components/ai/model-parsed-notice';
import { Composer } from '@/components/ask/composer';
import { useFormatIntent } from '@/components/requests/use-format-intent';
import { Header } from '@/components/ui/header';
import { Screen, ScrollContent } from '@/components/ui/screen';
import type { Query } from '@/lib/history/query';

import { ReportButton } from './report-button';
import { RequestBox } from './request-box';
import { useResultComposer } from './use-result-composer';

/** What a reply shows of its request, and so what a report has to keep. */
const REPORTED_FIELDS = [
  'contactQuery',
  'messageBody',
  'reminderText',
  'time',
  'appQuery',
  'address',
  'musicQuery',
] as const;

interface ReplyResultProps {
  query: Query;
  /** An AI reply has its own Report button, which stores the generated text. */
  isAiReply?: boolean;
  children: ReactNode;
}

/** The frame of a reply that is not a list of files. */
export function ReplyResult({ query, isAiReply, children }: ReplyResultProps): ReactElement {
  const { t } = useTranslation('result');
  const { composerProps, editRequest } = useResultComposer(query);
  const title = useFormatIntent()(query.intent);
  const replyText = [title, ...REPORTED_FIELDS.map((field) => query.intent[field])].filter(Boolean).join(' · ');
  return (
    <Screen
      header={<Header title={title} controls={!isAiReply && <ReportButton query={query} replyText={replyText} />} />}
      footer={<Composer {...composerProps} placeholder={t('newRequestPlaceholder')} />}
    >
      <ScrollContent>
        <RequestBox text={query.text} onEdit={editRequest} />
        <ModelParsedNotice query={query} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
