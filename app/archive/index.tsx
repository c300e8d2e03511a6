import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Padded, Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useArchive } from '@/hooks/use-archive';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { getErrorDetails, type ErrorDetails } from '@/lib/errors';
import { getBaseName } from '@/lib/files/paths';

import { ArchiveBrowser } from './archive-browser';
import { ArchiveFailure } from './archive-failure';

export function ArchiveScreen({ route }: StackScreenProps<'Archive'>): ReactElement {
  return <ArchiveContent key={route.params.path} path={route.params.path} />;
}

function ArchiveContent({ path }: { path: string }): ReactElement {
  const { t } = useTranslation('archives');
  const { query, readRatio } = useArchive(path);
  // A ZIP with a wrong checksum lists normally; its damage shows during extraction.
  const [extractionError, setExtractionError] = useState<ErrorDetails | null>(null);
  const error = query.error ? getErrorDetails(query.error) : extractionError;

  if (error) return <ArchiveFailure path={path} error={error} onRetry={() => void query.refetch()} />;
  if (query.data) return <ArchiveBrowser archive={query.data} onArchiveError={setExtractionError} />;
  const readingLabel = t('reading', { name: getBaseName(path) });
  return (
    <Screen header={<Header title={t('title')} />}>
      {readRatio !== null && (
        <Padded>
          <Card variant="primary">
            <Text variant="label">{readingLabel}</Text>
            <ProgressBar ratio={readRatio} label={readingLabel} />
          </Card>
        </Padded>
      )}
      <SkeletonRows />
    </Screen>
  );
}
