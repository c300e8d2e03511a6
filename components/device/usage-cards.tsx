import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { AccentName } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useAppsBySize, useMobileData, useScreenTime, useUnusedApps } from '@/hooks/use-phone-status';
import { sumBy } from '@/lib/collections';
import { getAppBytes, type WeeklyUsage } from '@/lib/device/phone-status';

import { AppRanking, CollapsibleRows, UnusedAppRow } from './app-rows';
import { UsageCard } from './topic-card';
import { WeekChart } from './week-chart';

const SECONDS_PER_MINUTE = 60;

interface WeeklyUsageViewProps {
  usage: WeeklyUsage;
  accent: AccentName;
  formatAmount(amount: number): string;
}

function WeeklyUsageView({ usage, accent, formatAmount }: WeeklyUsageViewProps): ReactElement {
  const { t } = useTranslation('phoneStatus');
  return (
    <>
      <WeekChart days={usage.days} formatAmount={formatAmount} />
      {usage.apps.length > 0 && <SectionHeader title={t('byApp')} />}
      <AppRanking apps={usage.apps} accent={accent} formatAmount={formatAmount} />
    </>
  );
}

export function ScreenTimeCard(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const { formatDuration } = useFormatters();
  const formatAmount = (seconds: number): string =>
    formatDuration(seconds < SECONDS_PER_MINUTE ? seconds : seconds - (seconds % SECONDS_PER_MINUTE));
  return (
    <UsageCard
      topic="screen_time"
      query={useScreenTime()}
      renderData={(usage) => {
        // Android may have kept fewer than seven days of events, and a missing day would lower the average.
        const recordedDays = usage.days.filter((day) => day.amount > 0);
        if (recordedDays.length === 0) return null;
        const averageSeconds = sumBy(recordedDays, (day) => day.amount) / recordedDays.length;
        return {
          summary: t('dailyAverage', { amount: formatAmount(averageSeconds) }),
          content: <WeeklyUsageView usage={usage} accent="violet" formatAmount={formatAmount} />,
        };
      }}
    />
  );
}

export function MobileDataCard(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const { formatBytes } = useFormatters();
  return (
    <UsageCard
      topic="data_usage"
      query={useMobileData()}
      renderData={(usage) => {
        const totalBytes = sumBy(usage?.days ?? [], (day) => day.amount);
        if (!usage || totalBytes === 0) return null;
        return {
          summary: t('weeklyTotal', { amount: formatBytes(totalBytes) }),
          content: <WeeklyUsageView usage={usage} accent="cyan" formatAmount={formatBytes} />,
        };
      }}
    />
  );
}

export function AppSizesCard(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const { formatBytes } = useFormatters();
  return (
    <UsageCard
      topic="app_sizes"
      query={useAppsBySize()}
      renderData={(apps) => {
        if (apps.length === 0) return null;
        const rankedApps = apps.map((app) => ({ ...app, amount: app.sizeBytes ?? 0 }));
        return {
          summary: t('appTotal', { amount: formatBytes(getAppBytes(apps)) }),
          content: <AppRanking apps={rankedApps} accent="lime" formatAmount={formatBytes} />,
        };
      }}
    />
  );
}

export function UnusedAppsCard(): ReactElement {
  const { formatBytes } = useFormatters();
  return (
    <UsageCard
      topic="unused_apps"
      query={useUnusedApps()}
      renderData={(apps) => {
        if (apps.length === 0) return null;
        const rows = apps.map((app) => (
          <UnusedAppRow key={app.packageName} app={app} hasDivider={app !== apps.at(-1)} />
        ));
        return {
          summary: formatBytes(getAppBytes(apps)),
          content: (
            <FullBleed>
              <CollapsibleRows rows={rows} />
            </FullBleed>
          ),
        };
      }}
    />
  );
}
