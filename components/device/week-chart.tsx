import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters, useUiLanguage } from '@/hooks/use-locale';
import type { WeeklyUsage } from '@/lib/device/phone-status';

const MAX_BAR_HEIGHT = 88;

interface WeekChartProps {
  /** Oldest first, ending today. At least one amount is above 0. */
  days: WeeklyUsage['days'];
  formatAmount(amount: number): string;
}

/** One bar a day. Pressing a bar shows its amount. */
export function WeekChart({ days, formatAmount }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const weekdayFormat = new Intl.DateTimeFormat(useUiLanguage(), { weekday: 'short' });
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const maxAmount = Math.max(...days.map((day) => day.amount));
  const describeDay = (dayIndex: number): string =>
    `${dayIndex === todayIndex ? t('today') : formatDate(days[dayIndex].startAt)} · ${formatAmount(days[dayIndex].amount)}`;

  return (
    <Column gap="xs">
      <Row align="stretch" role="radiogroup">
        {days.map(({ startAt, amount }, dayIndex) => (
          <Touchable
            key={startAt}
            role="radio"
            aria-checked={dayIndex === selectedIndex}
            aria-label={describeDay(dayIndex)}
            onPress={() => setSelectedIndex(dayIndex)}
            style={styles.day}
          >
            <View
              style={[
                styles.bar,
                dayIndex === selectedIndex && styles.selectedBar,
                { height: (MAX_BAR_HEIGHT * amount) / maxAmount },
              ]}
            />
            <Text variant="tiny" color="onSurfaceVariant" isCentered numberOfLines={1}>
              {weekdayFormat.format(startAt)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Text variant="captionStrong" color="primary" isCentered>
        {describeDay(selectedIndex)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: {
    marginHorizontal: SPACING.xs,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primaryContainer,
  },
  selectedBar: { backgroundColor: colors.outline },
}));
