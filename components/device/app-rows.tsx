import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/app-icon';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET_SIZE, type AccentName } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useSystemScreens } from '@/hooks/use-phone-status';
import type { InstalledApp, WeeklyUsage } from '@/lib/device/phone-status';

const COLLAPSED_ROW_COUNT = 5;
const ICON_SIZE = 36;

/** The first rows, and a button for the rest. */
export function CollapsibleRows({ rows }: { rows: ReactNode[] }): ReactElement {
  const { t } = useTranslation(['phoneStatus', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? t('showFewer') : t('common:seeAll')}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

interface AppRankingProps {
  /** Largest amount first. */
  apps: WeeklyUsage['apps'];
  accent: AccentName;
  formatAmount(amount: number): string;
}

/** A row opens Android's page for the app, where its storage, data and time can be limited. */
export function AppRanking({ apps, accent, formatAmount }: AppRankingProps): ReactElement {
  const { openAppDetails } = useSystemScreens();
  const rows = apps.map(({ packageName, label, amount }) => (
    <Touchable
      key={packageName}
      aria-label={`${label}, ${formatAmount(amount)}`}
      onPress={() => openAppDetails(packageName)}
      style={styles.row}
    >
      <AppIcon packageName={packageName} size={ICON_SIZE} />
      <Column isFlexible gap="xs" aria-hidden>
        <Row gap="sm">
          <Text variant="label" numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          <Text variant="captionStrong">{formatAmount(amount)}</Text>
        </Row>
        <ProgressBar ratio={amount / apps[0].amount} label={label} height={10} accent={accent} />
      </Column>
    </Touchable>
  ));
  return <CollapsibleRows rows={rows} />;
}

export function UnusedAppRow({ app, hasDivider }: { app: InstalledApp; hasDivider?: boolean }): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const { formatBytes, formatDate } = useFormatters();
  const { openAppDetails, uninstallApp } = useSystemScreens();
  const { packageName, label, sizeBytes, lastUsedAt } = app;
  const lastUse = lastUsedAt === null ? t('noRecordedUse') : t('lastUsed', { date: formatDate(lastUsedAt) });
  return (
    <ListRow
      title={label}
      subtitle={sizeBytes === null ? lastUse : `${formatBytes(sizeBytes)} · ${lastUse}`}
      hasDivider={hasDivider}
      lineCount={2}
      leading={<AppIcon packageName={packageName} size={ICON_SIZE} />}
      control={
        <IconButton
          icon="delete-outline"
          label={t('uninstallApp', { label })}
          onPress={() => uninstallApp(packageName)}
        />
      }
      onPress={() => openAppDetails(packageName)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms, minHeight: TOUCH_TARGET_SIZE + SPACING.xs },
  label: { flex: 1 },
});
