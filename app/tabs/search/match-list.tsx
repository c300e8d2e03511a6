import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileList } from '@/components/files/file-list';
import { DeferredMount } from '@/components/ui/deferred-mount';
import { ErrorState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Padded } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useRuntime } from '@/contexts/runtime';
import { useFileIndexState } from '@/hooks/use-file-index';
import type { FileSearchResult } from '@/hooks/use-file-search';

interface MatchListProps extends Omit<ComponentProps<typeof FileList>, 'files'> {
  result: FileSearchResult;
}

/** A FileList of the pages of `result`, with its loading, indexing and error states. */
export function MatchList({ result, header, empty, ...listProps }: MatchListProps): ReactElement {
  const { t } = useTranslation('search');
  const { fileIndex } = useRuntime();
  const { isFirstScan } = useFileIndexState();
  if (result.error) return <ErrorState error={result.error} onRetry={result.retry} />;
  return (
    <DeferredMount>
      <FileList
        {...listProps}
        files={result.files}
        header={
          <>
            {isFirstScan && (
              <Padded>
                <Notice icon="hourglass-top" accent="cyan" text={t('stillIndexing')} />
              </Padded>
            )}
            {header}
          </>
        }
        empty={result.isLoading || result.isStale || isFirstScan ? <SkeletonRows /> : empty}
        onEndReached={result.loadNextPage}
        onRefresh={() => fileIndex.rescan('full')}
      />
    </DeferredMount>
  );
}
