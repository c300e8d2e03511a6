import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { FullBleed } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-locale';
import { UNUSED_APP_DAY_COUNT } from '@/lib/device/phone-status';
import { hasErrorCode } from '@/lib/errors';
import type { DeviceTopic } from '@/lib/intent/intent';

import { USAGE_TOPIC_TILES, UsageAccessCard, type UsageTopic } from './usage-access-card';

function TopicHeading({ topic, summary }: { topic: DeviceTopic; summary?: string }): ReactElement {
  const { t } = useTranslation('phoneStatus');
  return (
    <Row gap="sm" justify="space-between" wraps>
      <Text role="heading" variant="subheading">
        {t(`topic_${topic}`)}
      </Text>
      {summary !== undefined && <Text variant="labelStrong">{summary}</Text>}
    </Row>
  );
}

/** The card of a topic whose query is loading or has failed. */
export function PendingTopicCard({ topic, query }: { topic: DeviceTopic; query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  return (
    <Card variant={query.isError ? 'error' : 'flat'}>
      <TopicHeading topic={topic} />
      {query.isError ? (
        <>
          <Text color="onSurfaceVariant">{formatError(query.error)}</Text>
          <Button label={t('retry')} variant="outlined" onPress={query.refetch} />
        </>
      ) : (
        <FullBleed>
          <SkeletonRows rowCount={2} />
        </FullBleed>
      )}
    </Card>
  );
}

interface UsageCardProps<Data> {
  topic: UsageTopic;
  query: UseQueryResult<Data>;
  /** Returns `null` when `data` has nothing to show. */
  renderData(data: Data): { summary: string; content: ReactNode } | null;
}

/** A topic behind usage access. A denial replaces what was loaded before it. */
export function UsageCard<Data>({ topic, query, renderData }: UsageCardProps<Data>): ReactElement {
  const { t } = useTranslation('phoneStatus');
  if (hasErrorCode(query.error, 'usage_access_denied')) return <UsageAccessCard topic={topic} />;
  if (!query.isSuccess) return <PendingTopicCard topic={topic} query={query} />;
  const view = renderData(query.data);
  return (
    <Card>
      <TopicHeading topic={topic} summary={view?.summary} />
      {view?.content ?? (
        <Row gap="ms">
          <IconTile {...USAGE_TOPIC_TILES[topic]} />
          <Column isFlexible>
            <Text color="onSurfaceVariant">{t(`empty_${topic}`, { dayCount: UNUSED_APP_DAY_COUNT })}</Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}
