import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-locale';
import type { FileTotals } from '@/lib/file-index/file-search';

export function ResultTotals({ totals, control }: { totals: FileTotals; control: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <Row wraps justify="space-between" style={styles.row}>
      <Row wraps align="baseline" aria-live="polite" style={styles.totals}>
        <Text role="heading" variant="title">
          {t('fileCount', { count: totals.fileCount })}
        </Text>
        <Text variant="label" color="onSurfaceVariant">{`\u00a0· ${formatBytes(totals.totalBytes)}`}</Text>
      </Row>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs },
  totals: { flexShrink: 1, paddingVertical: SPACING.xs },
});
