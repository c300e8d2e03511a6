import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileActions } from '@/components/files/use-file-actions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useRunAction } from '@/hooks/use-run-action';
import { useRequestAllFilesAccess } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';

import { ThumbnailGrid } from './thumbnail-grid';

/** What Ask offers without all-files access: a retry, and the system's photo picker. */
export function LimitedMode(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const { mediaPicker } = useRuntime().services;
  const { openFile } = useFileActions();
  const requestAllFilesAccess = useRequestAllFilesAccess();
  const runAction = useRunAction();
  const [pickedFiles, setPickedFiles] = useState<FileInfo[]>([]);

  async function pickMedia(): Promise<void> {
    const files = await mediaPicker.pickMedia();
    if (files.length > 0) setPickedFiles(files);
  }

  return (
    <>
      <Notice
        icon="lock"
        text={t('limitedBanner')}
        action={{ label: t('common:allow'), onPress: requestAllFilesAccess }}
      />
      <Card variant="primary">
        <Column>
          <Text variant="subheading">{t('pickTitle')}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('pickMessage')}
          </Text>
        </Column>
        {pickedFiles.length > 0 && <ThumbnailGrid files={pickedFiles} onOpen={(file) => openFile(file, pickedFiles)} />}
        <Button variant="outlined" icon="photo-library" label={t('pickMedia')} onPress={() => runAction(pickMedia)} />
      </Card>
    </>
  );
}
