import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { usePrompts } from '@/components/ui/prompts';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useDeleteReport, useReports } from '@/hooks/use-reports';
import { useRunAction } from '@/hooks/use-run-action';
import type { ReportedReply } from '@/lib/history/reported-replies';

function ReportCard({ report }: { report: ReportedReply }): ReactElement {
  const { t } = useTranslation(['settings', 'result', 'common']);
  const { textSharing } = useRuntime().services;
  const { formatDateTime } = useFormatters();
  const { requestConfirmation } = usePrompts();
  const deleteReport = useDeleteReport();
  const runAction = useRunAction();
  const reason = t(`result:reason_${report.reason}`);
  const date = formatDateTime(report.createdAt);

  function shareReport(): Promise<void> {
    return textSharing.shareText(
      t('reportText', { date, reason, request: report.requestText, reply: report.replyText }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deleteReportTitle'),
      message: t('deleteReportMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReport(report.id);
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" wraps>
        <Badge label={reason} accent="orange" />
        <Text variant="caption" color="onSurfaceVariant">
          {date}
        </Text>
      </Row>
      <Column gap="xs">
        <Text selectable variant="labelStrong">
          {report.requestText}
        </Text>
        <Text selectable color="onSurfaceVariant">
          {report.replyText}
        </Text>
      </Column>
      <ButtonRow
        buttons={[
          { label: t('common:delete'), variant: 'outlined', size: 'small', onPress: () => runAction(confirmDeletion) },
          { label: t('common:share'), variant: 'outlined', size: 'small', onPress: () => runAction(shareReport) },
        ]}
      />
    </Card>
  );
}

function ReportList(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useStackNavigation();
  const { data: reports, error, refetch } = useReports();
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!reports) return <SkeletonRows rowCount={3} />;
  if (reports.length === 0) {
    return (
      <EmptyState
        icon="flag"
        accent="orange"
        title={t('noReportsTitle')}
        message={t('noReportsMessage')}
        action={{ label: t('common:done'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <ScrollContent>
      <Text color="onSurfaceVariant">{t('reportsNote')}</Text>
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
    </ScrollContent>
  );
}

export function ReportedRepliesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('reports')} />}>
      <ReportList />
    </Screen>
  );
}
