import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReportReply } from '@/components/reports/use-report-reply';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useLabelContext } from '@/hooks/use-filter-labels';
import { describeFilters } from '@/lib/filters/describe-filters';
import type { Query } from '@/lib/history/query';

import { CopyReplyButton } from './copy-reply-button';

/** Marks a result whose Intent came from a model, or renders nothing. */
export function ModelParsedNotice({ query }: { query: Query }): ReactElement | null {
  const { t } = useTranslation(['answers', 'ask']);
  const labelContext = useLabelContext();
  const reportReply = useReportReply();
  const { isModelParsed, kind, filters } = query.intent;
  if (!isModelParsed) return null;

  const filterLabels = describeFilters(filters, labelContext).map((chip) => chip.label);
  const replyText = [t(`ask:kind_${kind}`), ...filterLabels].join(' · ');
  return (
    <Row>
      <Icon name="auto-awesome" size={18} color="secondary" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t('modelParsed')}
      </Text>
      <CopyReplyButton replyText={replyText} />
      <IconButton
        icon="flag"
        color="onSurfaceVariant"
        label={t('report')}
        onPress={() => reportReply(query, replyText)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingHorizontal: SPACING.sm } });
