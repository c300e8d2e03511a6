import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageSummaryCard } from '@/components/clean/storage-summary-card';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFileIndexState, usePullToRescan } from '@/hooks/use-file-index';
import { useFormatters } from '@/hooks/use-locale';

/** The progress of the first scan, and the storage summary once the index is complete. */
export function IndexStatus(): ReactElement {
  const { t } = useTranslation(['ask', 'common']);
  const { formatErrorDetails } = useFormatters();
  const { isScanning, isFirstScan, scannedFileCount, scanError } = useFileIndexState();
  const { onRefresh } = usePullToRescan();
  if (isScanning && isFirstScan) {
    return (
      <Card variant="primary">
        <Row gap="ms">
          <IconTile icon="manage-search" accent="yellow" />
          <Column isFlexible>
            <Text variant="subheading">{t('indexingTitle')}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('indexingDetail', { count: scannedFileCount })}
            </Text>
          </Column>
          <Spinner />
        </Row>
      </Card>
    );
  }
  return (
    <>
      {scanError && (
        <Notice
          icon="error"
          text={formatErrorDetails(scanError)}
          action={{ label: t('common:retry'), onPress: onRefresh }}
        />
      )}
      <StorageSummaryCard />
    </>
  );
}
