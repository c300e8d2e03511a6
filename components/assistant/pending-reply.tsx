import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FullBleed } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-locale';

import { ReplyCard } from './reply-card';

/** The loading or error state of a reply whose `query` has no data. */
export function PendingReply({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  if (!query.isError) {
    return (
      <FullBleed>
        <SkeletonRows rowCount={2} />
      </FullBleed>
    );
  }
  return (
    <ReplyCard
      variant="error"
      icon="priority-high"
      accent="red"
      title={t('errorTitle')}
      message={formatError(query.error)}
      buttons={[{ label: t('retry'), onPress: () => void query.refetch() }]}
    />
  );
}
