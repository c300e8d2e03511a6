import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveActions } from '@/components/archives/use-archive-actions';
import { usePickDirectory } from '@/components/files/directory-picker';
import type { FileSelection } from '@/components/files/use-file-selection';
import { ListFooter } from '@/components/list-footer';
import { ActiveOperationCard } from '@/components/operations/active-operation-card';
import { ButtonRow } from '@/components/ui/button-row';
import { Padded } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useActiveOperations, useOperationDescriber } from '@/hooks/use-operations';
import { useRunAction } from '@/hooks/use-run-action';
import { useVolumes } from '@/hooks/use-storage';
import { getArchiveProblem, type Archive } from '@/lib/archives/archive';
import { getDefaultOutputDirectory } from '@/lib/archives/output-directory';
import type { ErrorDetails } from '@/lib/errors';
import type { FileOperation } from '@/lib/operations/operation';

interface ExtractionFooterProps {
  archive: Archive;
  selection: FileSelection;
  onArchiveError(error: ErrorDetails): void;
}

/** Extracts the selection, or else the whole archive, and shows the progress while that runs. */
export function ExtractionFooter({ archive, selection, onArchiveError }: ExtractionFooterProps): ReactElement {
  const { t } = useTranslation(['archives', 'transfers']);
  const { formatDirectory } = useFormatters();
  const { extractArchive } = useArchiveActions();
  const { operationEngine, services } = useRuntime();
  const { getTitle, getProblem } = useOperationDescriber();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const pickDirectory = usePickDirectory();
  const runAction = useRunAction();
  const volumes = useVolumes();
  const [operationId, setOperationId] = useState<string | null>(null);
  const activeOperation = useActiveOperations().find((operation) => operation.id === operationId);
  const defaultDirectory = getDefaultOutputDirectory(archive.file.path, volumes);

  async function showResult(operation: FileOperation, destinationDirectory: string): Promise<void> {
    const { id, state, error } = operation;
    // The error view exists only while this screen does.
    if (error && getArchiveProblem(error.code) && navigation.isFocused()) return onArchiveError(error);
    if (state === 'failed') showSnackbar({ text: getProblem(operation) });
    if (state !== 'done') return;
    const outputPaths = await operationEngine.listOutputPaths(id);
    const soleOutput = outputPaths.length === 1 ? await services.fileSystem.getFileInfo(outputPaths[0]) : null;
    const params = soleOutput?.isDirectory
      ? { directoryPath: soleOutput.path }
      : { directoryPath: destinationDirectory, revealedPath: outputPaths[0] };
    const showFiles = (): void => navigation.popTo('Tabs', { screen: 'Browse', params });
    showSnackbar({ text: getTitle(operation), action: { label: t('transfers:showDirectory'), onPress: showFiles } });
  }

  async function extractTo(destinationDirectory: string): Promise<void> {
    const operation = await extractArchive(archive, {
      destinationDirectory,
      selectedPaths: selection.isActive ? selection.selectedFiles.map((node) => node.path) : undefined,
      // The progress snackbar would cover the card's Cancel button.
      isSilent: true,
      onStart(id) {
        setOperationId(id);
        selection.clearSelection();
      },
    });
    if (operation) await showResult(operation, destinationDirectory);
  }

  async function extractToPickedDirectory(): Promise<void> {
    const path = await pickDirectory({
      title: t('extractTo'),
      confirmLabel: t('extractHere'),
      initialPath: defaultDirectory,
    });
    if (path) await extractTo(path);
  }

  if (activeOperation) {
    return (
      <Padded>
        <ActiveOperationCard operation={activeOperation} />
      </Padded>
    );
  }
  return (
    <ListFooter>
      <Text variant="caption" color="onSurfaceVariant" isCentered>
        {t(selection.isActive ? 'selectionDestination' : 'archiveDestination', {
          directory: formatDirectory(defaultDirectory, volumes),
        })}
      </Text>
      <ButtonRow
        buttons={[
          { label: t('extractTo'), variant: 'outlined', onPress: () => runAction(extractToPickedDirectory) },
          { label: t('extractHere'), onPress: () => runAction(() => extractTo(defaultDirectory)) },
        ]}
      />
    </ListFooter>
  );
}
