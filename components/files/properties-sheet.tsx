import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useFileHash, useTreeTotals } from '@/hooks/use-file-properties';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { useVolumes } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';
import { getExtension, getParentPath } from '@/lib/files/paths';

import { FileThumbnail } from './file-thumbnail';

const THUMBNAIL_SIZE = 88;

function Property({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text selectable variant="label">
        {value}
      </Text>
    </Column>
  );
}

function HashSection({ file }: { file: FileInfo }): ReactElement {
  const { t } = useTranslation('fileActions');
  const { clipboard } = useRuntime().services;
  const { formatError } = useFormatters();
  const runAction = useRunAction();
  const { hash, error, progressRatio, startHashing } = useFileHash(file);
  const [isCopied, setIsCopied] = useState(false);
  if (progressRatio !== null) return <ProgressBar ratio={progressRatio} label={t('calculateHash')} />;
  if (!hash) {
    return (
      <>
        {error && <Text color="error">{formatError(error)}</Text>}
        <Button variant="outlined" icon="fingerprint" label={t('calculateHash')} onPress={startHashing} />
      </>
    );
  }
  return (
    <>
      <Property label="SHA-256" value={hash} />
      <Button
        variant="outlined"
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'copied' : 'copyHash')}
        onPress={() => runAction(() => clipboard.copyText(hash).then(() => setIsCopied(true)))}
      />
    </>
  );
}

export function PropertiesSheet({ files, onDismiss }: { files: readonly FileInfo[]; onDismiss(): void }): ReactElement {
  const { t } = useTranslation(['fileActions', 'common']);
  const { formatBytes, formatDateTime, formatDirectory, formatError } = useFormatters();
  const volumes = useVolumes();
  const { data: totals, error } = useTreeTotals(files);
  const file = files.length === 1 ? files[0] : undefined;
  const isRegularFile = file?.isDirectory === false;
  const pendingText = error ? formatError(error) : t('measuring');

  function describeType({ name, isDirectory }: FileInfo): string {
    if (isDirectory) return t('common:directory');
    const extension = getExtension(name).toUpperCase();
    return extension ? t('fileOfType', { extension }) : t('fileWithoutType');
  }

  return (
    <Sheet title={file?.name ?? t('common:itemCount', { count: files.length })} isFileName onDismiss={onDismiss}>
      <Card variant="primary">
        <Row gap="md">
          {file && <FileThumbnail file={file} size={THUMBNAIL_SIZE} />}
          <Column isFlexible gap="ms">
            {file && <Property label={t('property_type')} value={describeType(file)} />}
            <Property
              label={t('property_size')}
              value={
                totals
                  ? t('exactSize', { size: formatBytes(totals.totalBytes), count: totals.totalBytes })
                  : pendingText
              }
            />
          </Column>
        </Row>
        {totals && !isRegularFile && (
          <Property label={t('property_contents')} value={t('common:fileCount', { count: totals.fileCount })} />
        )}
        {file && (
          <>
            <Property label={t('property_modified')} value={formatDateTime(file.modifiedAt)} />
            <Property label={t('property_location')} value={formatDirectory(getParentPath(file.path), volumes)} />
            <Property label={t('property_path')} value={file.path} />
          </>
        )}
        {isRegularFile && <HashSection file={file} />}
      </Card>
    </Sheet>
  );
}
