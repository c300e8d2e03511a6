import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDuplicateScan } from '@/hooks/use-cleaner';
import { useFileIndexState, usePullToRescan } from '@/hooks/use-file-index';
import { useFormatters } from '@/hooks/use-locale';

/** Says why the suggestions are not complete yet, and renders nothing once they are. */
export function ScanProgress(): ReactElement | null {
  const { t } = useTranslation(['clean', 'common']);
  const { formatPercent, formatErrorDetails } = useFormatters();
  const { isFirstScan, scannedFileCount, scanError } = useFileIndexState();
  const { onRefresh: rescanIndex } = usePullToRescan();
  const { status, isRunning, doneBytes, totalBytes, error, pauseScan, resumeScan } = useDuplicateScan();

  if (isFirstScan) {
    return (
      <Row gap="ms">
        <Spinner color="primary" />
        <Column isFlexible>
          <Text variant="captionStrong">
            {t('countingFiles', { files: t('common:fileCount', { count: scannedFileCount }) })}
          </Text>
        </Column>
      </Row>
    );
  }
  if (status === 'paused') {
    return (
      <Notice
        icon="pause"
        accent="yellow"
        text={t('scanPaused')}
        action={{ label: t('common:resume'), onPress: resumeScan }}
      />
    );
  }
  const shownError = scanError ?? error;
  if (shownError) {
    return (
      <Notice
        icon="error-outline"
        accent="red"
        text={formatErrorDetails(shownError)}
        action={{ label: t('common:retry'), onPress: scanError ? rescanIndex : resumeScan }}
      />
    );
  }
  if (!isRunning || totalBytes === 0) return null;
  const ratio = doneBytes / totalBytes;
  return (
    <Row gap="ms">
      <Column isFlexible gap="xs">
        <Text variant="captionStrong">{`${t('comparingFiles')} · ${formatPercent(ratio)}`}</Text>
        <ProgressBar ratio={ratio} label={t('comparingFiles')} height={12} />
      </Column>
      <Button label={t('common:pause')} variant="outlined" size="small" onPress={pauseScan} />
    </Row>
  );
}
