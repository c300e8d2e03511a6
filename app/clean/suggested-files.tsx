import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestions } from '@/hooks/use-cleaner';
import type { StackRoutes, StackScreenProps } from '@/hooks/use-navigation';
import { sumBy } from '@/lib/collections';
import type { Volume } from '@/lib/volumes/volume';

import { FileReviewScreen } from './file-review-screen';
import { VolumeGate } from './volume-gate';

function SuggestedFiles({
  volume,
  kind,
}: {
  volume: Volume;
  kind: StackRoutes['SuggestedFiles']['kind'];
}): ReactElement {
  const { t } = useTranslation('clean');
  const { data, isPending, error, refetch } = useSuggestions(volume);
  const files = data?.[kind] ?? [];
  return (
    <FileReviewScreen
      title={t(kind)}
      message={t(`${kind}Message`)}
      source={{
        files,
        totals: { fileCount: files.length, totalBytes: sumBy(files, (file) => file.sizeBytes) },
        isLoading: isPending,
        error,
        retry: refetch,
      }}
    />
  );
}

export function SuggestedFilesScreen({ route }: StackScreenProps<'SuggestedFiles'>): ReactElement {
  const { t } = useTranslation('clean');
  const { volumeId, kind } = route.params;
  return (
    <VolumeGate
      volumeId={volumeId}
      title={t(kind)}
      renderScreen={(volume) => <SuggestedFiles volume={volume} kind={kind} />}
    />
  );
}
