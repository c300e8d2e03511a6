import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { useFileActions } from '@/components/files/use-file-actions';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Padded, Screen } from '@/components/ui/screen';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import { useVolumes } from '@/hooks/use-storage';
import { getArchiveProblem } from '@/lib/archives/archive';
import { AppError, type ErrorDetails } from '@/lib/errors';
import { findVolumeOfPath } from '@/lib/volumes/volume';

const CORNER_ICONS = { damaged: 'priority-high', unsupported: 'question-mark', tooLarge: 'open-in-full' } as const;

interface ArchiveFailureProps {
  path: string;
  error: ErrorDetails;
  onRetry(): void;
}

export function ArchiveFailure({ path, error, onRetry }: ArchiveFailureProps): ReactElement {
  const { t } = useTranslation(['archives', 'models']);
  const { fileSystem } = useRuntime().services;
  const { formatErrorDetails } = useFormatters();
  const navigation = useStackNavigation();
  const runAction = useRunAction();
  const runOperation = useRunOperation();
  const { runCommand } = useFileActions();
  const canTrash = findVolumeOfPath(useVolumes(), path)?.readOnly === false;
  const problem = getArchiveProblem(error.code);
  const header = <Header title={t('title')} />;

  async function openWithOtherApp(): Promise<void> {
    const file = await fileSystem.getFileInfo(path);
    if (!file) throw new AppError('not_found', { path });
    runCommand('openWith', [file]);
  }

  function trashArchive(): void {
    void runOperation({ kind: 'trash', sourcePaths: [path] }, { onStart: () => navigation.goBack() });
  }

  if (!problem) {
    return (
      <Screen header={header}>
        <ErrorState error={new AppError(error.code, error.parameters)} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Padded>
          <Button label={t('goBack')} size="large" onPress={navigation.goBack} />
          {problem === 'damaged' && canTrash && (
            <Button label={t('moveToTrash')} variant="outlined" size="large" onPress={trashArchive} />
          )}
          {error.code === 'archive_too_large' && (
            <Button
              label={t('models:freeUpSpace')}
              variant="outlined"
              size="large"
              onPress={() => navigation.popTo('Tabs', { screen: 'Clean' })}
            />
          )}
          {problem === 'unsupported' && (
            <Button
              label={t('openWithOtherApp')}
              variant="outlined"
              size="large"
              onPress={() => runAction(openWithOtherApp)}
            />
          )}
        </Padded>
      }
    >
      <EmptyState
        {...FILE_APPEARANCES.archive}
        cornerIcon={CORNER_ICONS[problem]}
        cornerAccent={problem === 'damaged' ? 'red' : 'yellow'}
        title={t(`problem_${problem}`)}
        message={formatErrorDetails(error)}
      />
    </Screen>
  );
}
