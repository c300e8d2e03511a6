import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { FullBleed } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import { useBatteryStatus, useDisplaySettings, useSystemScreens } from '@/hooks/use-phone-status';
import { listBatteryTips, LOW_BATTERY_LEVEL, type BatteryTip } from '@/lib/device/battery-tips';

import { PendingTopicCard } from './topic-card';

const TIP_TILES: Record<BatteryTip['name'], IconTileProps> = {
  turnOnSaver: { icon: 'battery-saver', accent: 'red' },
  coolDown: { icon: 'thermostat', accent: 'orange' },
  checkBattery: { icon: 'battery-alert', accent: 'red' },
  adaptBrightness: { icon: 'brightness-auto', accent: 'yellow' },
  shortenTimeout: { icon: 'timer', accent: 'green' },
};

function Reading({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible style={styles.reading}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="labelStrong">{value}</Text>
    </Column>
  );
}

export function BatteryCard(): ReactElement {
  const { t } = useTranslation('phoneStatus');
  const styles = useStyles();
  const { formatNumber, formatPercent } = useFormatters();
  const query = useBatteryStatus();
  if (!query.isSuccess) return <PendingTopicCard topic="battery" query={query} />;
  const { level, isCharging, isSaverOn, health, temperatureCelsius } = query.data;
  return (
    <Card variant="primary">
      <Column gap="xs">
        <Row gap="sm" justify="space-between">
          <Text role="heading" variant="button" color="onSurfaceVariant">
            {t('topic_battery')}
          </Text>
          {isCharging && <Badge label={t('charging')} accent="green" />}
        </Row>
        {level !== null && (
          <Row gap="md" justify="space-between">
            <Text variant="display">{formatPercent(level)}</Text>
            <Row style={styles.gauge}>
              <Column isFlexible>
                <ProgressBar
                  ratio={level}
                  label={t('topic_battery')}
                  height={52}
                  accent={level <= LOW_BATTERY_LEVEL ? 'red' : 'green'}
                />
              </Column>
              <View style={styles.terminal} />
            </Row>
          </Row>
        )}
      </Column>
      <Row gap="sm" align="flex-start" wraps>
        {health && <Reading label={t('health')} value={t(`health_${health}`)} />}
        {temperatureCelsius !== null && (
          <Reading label={t('temperature')} value={t('celsius', { value: formatNumber(temperatureCelsius) })} />
        )}
        <Reading label={t('saver')} value={isSaverOn ? t('saverOn') : t('saverOff')} />
      </Row>
    </Card>
  );
}

/** Absent until both readings have arrived: BatteryCard shows their loading and failure. */
export function BatteryTipsCard(): ReactElement | null {
  const { t } = useTranslation('phoneStatus');
  const { formatDuration, formatPercent } = useFormatters();
  const { openSetting } = useSystemScreens();
  const { data: battery } = useBatteryStatus();
  const { data: display } = useDisplaySettings();
  if (!battery || !display) return null;
  const tips = listBatteryTips(battery, display);
  const readings = { level: formatPercent(battery.level ?? 0), timeout: formatDuration(display.timeoutSeconds ?? 0) };
  return (
    <Card style={{ gap: SPACING.xs, paddingBottom: SPACING.sm }}>
      <Text role="heading" variant="subheading">
        {t('tipsTitle')}
      </Text>
      <FullBleed>
        {tips.length === 0 && (
          <ListRow
            title={t('noTips')}
            lineCount={2}
            leading={<IconTile icon="check" accent="green" />}
            hasDivider={false}
          />
        )}
        {tips.map(({ name, setting }, tipIndex) => (
          <ListRow
            key={name}
            title={t(`tipTitle_${name}`)}
            subtitle={t(`tipReason_${name}`, readings)}
            lineCount={3}
            leading={<IconTile {...TIP_TILES[name]} />}
            trailing={<Icon name="open-in-new" color="primary" />}
            accessibilityHint={t('openSettings', { ns: 'common' })}
            hasDivider={tipIndex < tips.length - 1}
            onPress={() => openSetting(setting)}
          />
        ))}
      </FullBleed>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reading: { flexGrow: 1 },
  gauge: { flex: 1, maxWidth: 128 },
  terminal: {
    width: 7,
    height: 22,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: colors.onSurface,
  },
}));
