import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useSaveReport } from '@/hooks/use-reports';
import { useRunAction } from '@/hooks/use-run-action';
import { REPORT_REASONS, type NewReport } from '@/lib/history/reported-replies';

/** Returns a function that asks for a reason and stores the report on the phone. */
export function useReportReply(): (query: NewReport['query'], replyText: string) => void {
  const { t } = useTranslation('result');
  const { chooseOption } = usePrompts();
  const saveReport = useSaveReport();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  return (query, replyText) =>
    runAction(async () => {
      const reason = await chooseOption({
        title: t('reportTitle'),
        subtitle: t('reportMessage'),
        options: REPORT_REASONS.map((value) => ({ value, label: t(`reason_${value}`) })),
      });
      if (!reason) return;
      await saveReport({ query, replyText, reason });
      showSnackbar({ text: t('reportSaved') });
    });
}
