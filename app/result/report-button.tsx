import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportReply } from '@/components/reports/use-report-reply';
import { IconButton } from '@/components/ui/icon-button';
import type { Query } from '@/lib/history/query';

/** Draws nothing for a request that a model parsed: ModelParsedNotice has its own Report button. */
export function ReportButton({ query, replyText }: { query: Query; replyText: string }): ReactElement | null {
  const { t } = useTranslation('result');
  const reportReply = useReportReply();
  if (query.intent.isModelParsed) return null;
  return <IconButton icon="outlined-flag" label={t('report')} onPress={() => reportReply(query, replyText)} />;
}
