import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureRow } from '@/components/ai/failure-row';
import { ProgressRow } from '@/components/ai/progress-row';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useRecognitionState } from '@/hooks/use-ai-models';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { MAX_INDEXED_PAGE_COUNT } from '@/lib/ai/recognition/run-job';

/** How far the Basic tier has read. */
export function ReadingStatus(): ReactElement | null {
  const { t } = useTranslation(['models', 'common']);
  const { formatErrorDetails } = useFormatters();
  const { recognition } = useRuntime();
  const { doneCount, totalCount, failedCount, truncatedCount, pauseReason, error } = useRecognitionState();
  const runAction = useRunAction();
  const setPaused = (isPaused: boolean): void => runAction(() => recognition.setPaused(isPaused));

  if (error) return <FailureRow message={formatErrorDetails(error)} onRetry={() => setPaused(false)} />;
  if (totalCount === 0) return null;
  const progressText = t('readProgress', { doneCount, count: totalCount });
  const isComplete = doneCount >= totalCount;
  const isPausedByUser = pauseReason === 'user';
  const toggleButton = {
    label: t(isPausedByUser ? 'common:resume' : 'common:pause'),
    onPress: () => setPaused(!isPausedByUser),
  };
  const activityText = pauseReason ? t(`pausedBy_${pauseReason}`) : t('reading');
  const notes = [
    failedCount > 0 && t('failedFiles', { count: failedCount }),
    truncatedCount > 0 && t('truncatedFiles', { count: truncatedCount, pageCount: MAX_INDEXED_PAGE_COUNT }),
  ].filter(Boolean);

  return (
    <Column gap="xs">
      <Text variant="captionStrong">{isComplete ? progressText : activityText}</Text>
      {!isComplete && (
        <ProgressRow
          ratio={doneCount / totalCount}
          label={t('reading')}
          caption={progressText}
          button={pauseReason && !isPausedByUser ? undefined : toggleButton}
        />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {notes.join(' ')}
        </Text>
      )}
    </Column>
  );
}
