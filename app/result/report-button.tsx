import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportReply } from '@/components/reports/use-report-reply';
import { IconButton } from '@/components/ui/icon-button';
import type { Query } from '@/lib/history/query';

export function ReportButton({ query, replyText }: { query: Query; replyText: string }): ReactElement {
  const { t } = useTranslation('result');
  const reportReply = useReportReply();
  return <IconButton icon="outlined-flag" label={t('report')} onPress={() => reportReply(query, replyText)} />;
}
