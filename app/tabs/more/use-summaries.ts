import { useTranslation } from 'react-i18next';

import { useAiStatus, useRecognitionState } from '@/hooks/use-ai-models';
import { useFormatters } from '@/hooks/use-locale';
import { useNearbySession } from '@/hooks/use-nearby';
import { useActiveOperations, useOperationDescriber } from '@/hooks/use-operations';
import { useBatteryStatus } from '@/hooks/use-phone-status';
import { useIsRecording, useRecordingCount } from '@/hooks/use-recorder';
import { useReminderCount } from '@/hooks/use-reminders';
import { useVolumes } from '@/hooks/use-storage';
import { useTrashSummary } from '@/hooks/use-trash';
import { isSessionActive } from '@/lib/nearby/session';
import { getProgressRatio } from '@/lib/operations/operation';

export function useTransfersSummary(): string {
  const { t } = useTranslation('more');
  const { formatPercent } = useFormatters();
  const describer = useOperationDescriber();
  const operation = useActiveOperations().at(-1);
  if (!operation) return t('transfersIdle');
  return `${formatPercent(getProgressRatio(operation))} · ${describer.getTitle(operation)}`;
}

export function useTrashSummaryText(): string {
  const { t } = useTranslation(['more', 'common']);
  const { formatBytes } = useFormatters();
  const { data: summary } = useTrashSummary();
  if (!summary?.itemCount) return t('trashEmpty');
  return `${t('common:itemCount', { count: summary.itemCount })} · ${formatBytes(summary.sizeBytes)}`;
}

export function useNearbySummary(): string {
  const { t } = useTranslation('more');
  return t(isSessionActive(useNearbySession()) ? 'nearbyActive' : 'nearbySummary');
}

export function usePhoneStatusSummary(): string {
  const { t } = useTranslation('more');
  const { formatBytes, formatPercent } = useFormatters();
  const level = useBatteryStatus().data?.level;
  const internalVolume = useVolumes().at(0);
  const parts = [
    typeof level === 'number' && t('batteryLevel', { percent: formatPercent(level) }),
    internalVolume && t('freeSpace', { size: formatBytes(internalVolume.freeBytes) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function useRecorderSummary(): string {
  const { t } = useTranslation('more');
  const recordingCount = useRecordingCount();
  if (useIsRecording()) return t('recordingNow');
  return recordingCount ? t('recordingCount', { count: recordingCount }) : t('recorderIdle');
}

export function useRemindersSummary(): string {
  const { t } = useTranslation('more');
  const reminderCount = useReminderCount();
  return reminderCount ? t('reminderCount', { count: reminderCount }) : t('remindersIdle');
}

export function useAiModelsSummary(): string {
  const { t } = useTranslation(['more', 'models']);
  const { formatPercent } = useFormatters();
  const { readyTier, download } = useAiStatus();
  const { doneCount, totalCount } = useRecognitionState();
  if (download) return t('aiModelsDownloading', { percent: formatPercent(download.ratio) });
  if (!readyTier) return t('aiModelsIdle');
  if (doneCount < totalCount) return t('models:readProgress', { doneCount, count: totalCount });
  return t('aiModelsReady', { tier: t(`models:tier_${readyTier}`) });
}
