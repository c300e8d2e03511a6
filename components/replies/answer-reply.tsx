import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentSearchNotice } from '@/components/ai/content-search-notice';
import { FailureRow } from '@/components/ai/failure-row';
import { GeneratedReplyCard } from '@/components/ai/generated-reply-card';
import { SourceCard } from '@/components/ai/source-card';
import { SummaryCard } from '@/components/ai/summary-card';
import { TierGate } from '@/components/ai/tier-gate';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useDocuments } from '@/hooks/use-ai-models';
import { useGeneratedReply } from '@/hooks/use-generated-reply';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { FileInfo } from '@/lib/files/file-info';
import type { Query } from '@/lib/history/query';

/** Numbers are what an answer most often quotes, and what the user most needs to check. */
const NUMBER = /\d[\d.,/-]*\d/g;

function MatchingDocuments({ query }: { query: Query }): ReactElement | null {
  const { t } = useTranslation('answers');
  const { data: files = [] } = useDocuments(query.intent.filters);
  if (files.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('matchingFiles')} />
      {files.map((file) => (
        <SourceCard key={file.path} file={file} />
      ))}
    </>
  );
}

function QuestionReply({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation('answers');
  const { languageAssistant } = useRuntime();
  const reply = useGeneratedReply((callbacks) => languageAssistant.answerQuestion(query, callbacks));
  const { result: answer } = reply;
  const replyText = answer === null ? t('noAnswer') : (answer?.text ?? reply.partialText);
  return (
    <>
      <GeneratedReplyCard
        query={query}
        reply={reply}
        replyText={replyText}
        activityText={t('searchingFiles')}
        warningText={t('canBeWrong')}
      >
        <Text selectable variant="leadStrong">
          {replyText}
        </Text>
      </GeneratedReplyCard>
      {answer === null && <ContentSearchNotice filters={query.intent.filters} />}
      {answer === null && <MatchingDocuments query={query} />}
      {answer && <SectionHeader title={t('foundIn')} />}
      {answer?.citations.map((citation, citationIndex) => (
        <SourceCard key={citationIndex} {...citation} highlightedText={answer.text.match(NUMBER)?.join(' ')} />
      ))}
    </>
  );
}

function DocumentSummary({ query, files }: { query: Query; files: FileInfo[] }): ReactElement {
  const { t } = useTranslation('answers');
  const navigation = useStackNavigation();
  const [chosenFile, setChosenFile] = useState<FileInfo>();
  const file = chosenFile ?? (files.length === 1 ? files[0] : undefined);
  if (file) {
    return (
      <>
        <SummaryCard key={file.path} query={query} file={file} language={query.intent.language} />
        <SectionHeader title={t('summaryOf')} />
        <SourceCard file={file} />
      </>
    );
  }
  if (files.length === 0) {
    return (
      <EmptyState
        icon="description"
        accent="violet"
        cornerIcon="search-off"
        title={t('noDocumentTitle')}
        message={t('noDocumentMessage')}
        action={{ label: t('browseFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }) }}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('whichDocument')} />
      {files.map((candidate) => (
        <SourceCard key={candidate.path} file={candidate} onPress={() => setChosenFile(candidate)} />
      ))}
    </>
  );
}

function SummaryReply({ query }: { query: Query }): ReactElement {
  const { formatError } = useFormatters();
  const { data: files, error, refetch } = useDocuments(query.intent.filters);
  if (error) return <FailureRow message={formatError(error)} onRetry={refetch} />;
  return files ? <DocumentSummary query={query} files={files} /> : <SkeletonRows />;
}

/** The reply to a request of kind `summarise` or `answer`. */
export function AnswerReply({ query }: { query: Query }): ReactElement {
  const isSummary = query.intent.kind === 'summarise';
  return (
    <TierGate key={query.id} feature={isSummary ? 'summary' : 'answer'} fallback={<MatchingDocuments query={query} />}>
      {isSummary ? <SummaryReply query={query} /> : <QuestionReply query={query} />}
    </TierGate>
  );
}
