import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportReply } from '@/components/reports/use-report-reply';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useAiStatus } from '@/hooks/use-ai-models';
import type { GeneratedReply } from '@/hooks/use-generated-reply';
import { useFormatters } from '@/hooks/use-locale';
import { hasErrorCode } from '@/lib/errors';
import type { NewReport } from '@/lib/history/reported-replies';

import { CopyReplyButton } from './copy-reply-button';
import { FailureRow } from './failure-row';

interface GeneratedReplyCardProps {
  query: NewReport['query'];
  reply: GeneratedReply<unknown>;
  /** What Copy and Report take. */
  replyText: string;
  /** Shown while the reply is being generated. */
  activityText: string;
  warningText: string;
  children: ReactNode;
}

function GenerationStatus({
  reply,
  activityText,
}: Pick<GeneratedReplyCardProps, 'reply' | 'activityText'>): ReactElement | null {
  const { t } = useTranslation(['answers', 'common']);
  const { formatError } = useFormatters();
  const styles = useStyles();
  if (reply.status === 'done') return null;
  if (reply.status === 'failed') {
    const isPermanent = hasErrorCode(reply.error, 'content_empty', 'content_unreadable', 'content_unsupported');
    return (
      <FailureRow message={formatError(reply.error)} onRetry={isPermanent ? undefined : reply.restartGeneration} />
    );
  }
  const isRunning = reply.status === 'running';
  const runningText = reply.partialText ? t('writing') : activityText;
  return (
    <Row gap="ms">
      {isRunning && <Spinner color="secondary" />}
      <Text aria-live="polite" color="onSurfaceVariant" style={styles.flexibleText}>
        {isRunning ? runningText : t('stopped')}
      </Text>
      {isRunning ? (
        <Button variant="outlined" icon="stop" label={t('common:stop')} onPress={reply.stopGeneration} />
      ) : (
        <Button variant="outlined" label={t('common:retry')} onPress={reply.restartGeneration} />
      )}
    </Row>
  );
}

/** The frame of everything that the language model writes: its tier, Copy, Stop, the warning and Report. */
export function GeneratedReplyCard({
  query,
  reply,
  replyText,
  activityText,
  warningText,
  children,
}: GeneratedReplyCardProps): ReactElement {
  const { t } = useTranslation(['answers', 'models']);
  const styles = useStyles();
  const { readyTier } = useAiStatus();
  const reportReply = useReportReply();
  const hasReply = replyText !== '';

  return (
    <Card variant="ai">
      <Row gap="sm" justify="space-between">
        <View style={styles.badge}>
          {readyTier && <Badge accent="violet" label={t('onThisPhone', { tier: t(`models:tier_${readyTier}`) })} />}
        </View>
        {hasReply && (
          <View style={styles.cornerControl}>
            <CopyReplyButton replyText={replyText} />
          </View>
        )}
      </Row>
      {hasReply && children}
      <GenerationStatus reply={reply} activityText={activityText} />
      {hasReply && (
        <Row gap="sm" justify="flex-end" wraps style={styles.footer}>
          <Row gap="sm" style={styles.warning}>
            <Icon name="info" size={18} color="onSurfaceVariant" />
            <Text variant="caption" color="onSurfaceVariant" style={styles.flexibleText}>
              {warningText}
            </Text>
          </Row>
          <Button
            variant="outlined"
            size="small"
            icon="flag"
            label={t('report')}
            onPress={() => reportReply(query, replyText)}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { flexShrink: 1 },
  cornerControl: { marginVertical: -SPACING.ms, marginRight: -SPACING.ms },
  flexibleText: { flex: 1 },
  // Report wraps below the warning when it would take more than half of the row.
  warning: { flexGrow: 1, flexBasis: '50%' },
  footer: { paddingTop: SPACING.ms, borderTopWidth: BORDER_WIDTH.divider, borderColor: colors.outlineVariant },
}));
