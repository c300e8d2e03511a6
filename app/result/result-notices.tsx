import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFileIndexState } from '@/hooks/use-file-index';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { FileFilters } from '@/lib/files/file-filters';
import { findAbsentVolumeError } from '@/lib/requests/destinations';

interface ResultNoticesProps {
  filters: FileFilters;
  missingDirectoryName: string | null;
}

/** The reasons why a result may be incomplete. */
export function ResultNotices({ filters, missingDirectoryName }: ResultNoticesProps): ReactElement {
  const { t } = useTranslation('result');
  const { formatErrorDetails } = useFormatters();
  const { isScanning, isFirstScan } = useFileIndexState();
  const volumeError = findAbsentVolumeError(filters.storageLocation, useVolumes());
  return (
    <>
      {volumeError && <Notice icon="sd-card-alert" text={formatErrorDetails(volumeError)} />}
      {missingDirectoryName && (
        <Notice icon="folder-off" text={t('missingDirectory', { name: missingDirectoryName })} />
      )}
      {isScanning && isFirstScan && <Notice icon="manage-search" accent="yellow" text={t('stillIndexing')} />}
    </>
  );
}
