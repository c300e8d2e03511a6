import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileSearch } from '@/hooks/use-file-search';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { LARGEST_FIRST } from '@/lib/cleaner/cleaner';
import type { SegmentType } from '@/lib/cleaner/storage-breakdown';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { Volume } from '@/lib/volumes/volume';

import { FileReviewScreen } from './file-review-screen';
import { VolumeGate } from './volume-gate';

function FilesOfType({ volume, type, title }: { volume: Volume; type: SegmentType; title: string }): ReactElement {
  const { t } = useTranslation('clean');
  const search = { filters: { ...EMPTY_FILTERS, types: [type] }, directoryPaths: [volume.rootPath] };
  return <FileReviewScreen title={title} message={t('largestFirst')} source={useFileSearch(search, LARGEST_FIRST)} />;
}

export function FilesOfTypeScreen({ route }: StackScreenProps<'FilesOfType'>): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { volumeId, type } = route.params;
  const title = type === 'app' ? t('segment_app') : t(`common:type_${type}`);
  return (
    <VolumeGate
      volumeId={volumeId}
      title={title}
      renderScreen={(volume) => <FilesOfType volume={volume} type={type} title={title} />}
    />
  );
}
