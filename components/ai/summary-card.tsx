import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { RequestLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import { useGeneratedReply } from '@/hooks/use-generated-reply';
import { MAX_SUMMARY_PAGE_COUNT } from '@/lib/ai/language-model/language-assistant';
import type { FileInfo } from '@/lib/files/file-info';
import type { NewReport } from '@/lib/history/reported-replies';

import { GeneratedReplyCard } from './generated-reply-card';

interface SummaryCardProps {
  query: NewReport['query'];
  file: FileInfo;
  language: RequestLanguage;
}

export function SummaryCard({ query, file, language }: SummaryCardProps): ReactElement {
  const { t } = useTranslation('answers');
  const { languageAssistant } = useRuntime();
  const reply = useGeneratedReply((callbacks) => languageAssistant.summariseFile(file, { ...callbacks, language }));
  const replyText = reply.result?.text ?? reply.partialText;
  const activityText = reply.part ? t('readingPart', reply.part) : t('readingDocument');
  return (
    <GeneratedReplyCard
      query={query}
      reply={reply}
      replyText={replyText}
      activityText={activityText}
      warningText={t('canBeWrong')}
    >
      <Text selectable variant="lead">
        {replyText}
      </Text>
      {reply.result?.isTruncated && (
        <Text variant="captionStrong">{t('summaryTruncated', { pageCount: MAX_SUMMARY_PAGE_COUNT })}</Text>
      )}
    </GeneratedReplyCard>
  );
}
