import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileThumbnail } from '@/components/files/file-thumbnail';
import { ButtonRow } from '@/components/ui/button-row';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import type { CloseSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { useOperationDescriber } from '@/hooks/use-operations';
import { useVolumes } from '@/hooks/use-storage';
import { getParentPath } from '@/lib/files/paths';
import { hasOutput, isOperationComplete, type FileOperation } from '@/lib/operations/operation';
import { isDirectoryStep, type Step } from '@/lib/operations/step';
import { findVolumeOfPath } from '@/lib/volumes/volume';

const MAX_LISTED_FILE_COUNT = 50;

export type OperationCommand = 'dismiss' | 'showDirectory' | 'undo' | 'retry';

interface OperationDetailsSheetProps {
  operation: FileOperation;
  steps: Step[];
  onClose: CloseSheet<OperationCommand>;
}

function UnfinishedFiles({ steps }: { steps: Step[] }): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatErrorDetails, formatDirectory } = useFormatters();
  const volumes = useVolumes();
  // Files with a cause of their own come first, because only the start of a long list is shown.
  const sortedSteps = [...steps.filter((step) => step.error), ...steps.filter((step) => !step.error)];
  return (
    <FullBleed>
      <SectionHeader isInList title={t('unfinishedFiles')} />
      {sortedSteps.slice(0, MAX_LISTED_FILE_COUNT).map(({ index, source, error }) => (
        <ListRow
          key={index}
          title={source.name}
          subtitle={error ? formatErrorDetails(error) : formatDirectory(getParentPath(source.path), volumes)}
          lineCount={2}
          leading={<FileThumbnail file={source} />}
        />
      ))}
      {steps.length > MAX_LISTED_FILE_COUNT && (
        <ListRow title={t('moreCount', { total: steps.length - MAX_LISTED_FILE_COUNT })} />
      )}
    </FullBleed>
  );
}

/** Names the files that a finished operation left alone, and offers what can still be done about it. */
export function OperationDetailsSheet({ operation, steps, onClose }: OperationDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const { operationEngine } = useRuntime();
  const { getTitle, getDestination, getSummary, getProblem } = useOperationDescriber();
  const volumes = useVolumes();
  const destination = getDestination(operation, volumes);
  const areVolumesMounted = operation.rootPaths.every((rootPath) => findVolumeOfPath(volumes, rootPath));
  const unfinishedSteps = steps.filter((step) => step.state !== 'done' && !isDirectoryStep(step));
  const commands = [
    { command: 'dismiss', label: t('dismiss'), isOffered: true },
    {
      command: 'showDirectory',
      label: t('showDirectory'),
      isOffered: areVolumesMounted && hasOutput(operation),
    },
    { command: 'undo', label: t('undoChanges'), isOffered: areVolumesMounted && operation.canUndo },
    { command: 'retry', label: t('common:retry'), isOffered: operationEngine.offersRetry(operation) },
  ] as const;

  return (
    <Sheet
      isFileName
      title={getTitle(operation)}
      subtitle={destination}
      onDismiss={onClose}
      footer={
        <ButtonRow
          buttons={commands
            .filter(({ isOffered }) => isOffered)
            .map(({ command, label }) => ({
              label,
              variant: command === 'retry' ? 'primary' : 'outlined',
              onPress: () => onClose(command),
            }))}
        />
      }
    >
      <Text variant="label">{isOperationComplete(operation) ? getSummary(operation) : getProblem(operation)}</Text>
      {unfinishedSteps.length > 0 && <UnfinishedFiles steps={unfinishedSteps} />}
    </Sheet>
  );
}
