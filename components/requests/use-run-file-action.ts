import { useTranslation } from 'react-i18next';

import { useArchiveActions } from '@/components/archives/use-archive-actions';
import { useShareWithContact } from '@/components/assistant/use-share-with-contact';
import type { GroupAssignment } from '@/components/operations/file-groups';
import { useConfirmFiles } from '@/components/operations/use-confirm-files';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { useFileHandOff } from '@/components/preview/use-file-hand-off';
import { useRuntime } from '@/contexts/runtime';
import { useLabelContext } from '@/hooks/use-filter-labels';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useGetVolumes } from '@/hooks/use-storage';
import { AppError } from '@/lib/errors';
import type { SearchSort } from '@/lib/file-index/file-search';
import { getPaths, type FileInfo } from '@/lib/files/file-info';
import { describeFilters } from '@/lib/filters/describe-filters';
import { NEARBY_DESTINATION, type Intent } from '@/lib/intent/intent';
import type { FileOperation } from '@/lib/operations/operation';
import {
  createSourceGrouper,
  createTransferRequest,
  getListAction,
  type ListAction,
} from '@/lib/requests/file-actions';
import { filterInSlices } from '@/lib/time-slices';

import { useChooseDestination } from './use-choose-destination';
import { useFindSources } from './use-find-sources';

/** The files that were acted on and those that resulted. `null` when the user backed out or the operation stopped. */
type FileActionResult = { sourcePaths: string[]; outputPaths: string[] } | null;

interface ActionRun {
  intent: Intent;
  action: ListAction;
  files: FileInfo[];
}

/**
 * Returns a function that shows the Confirm sheet for a `file_action` and runs it on a tap. It acts on `files`, or
 * else on what the filters of `intent` match now, in the order `sort`.
 * It rejects with an AppError: call it through useRunAction.
 */
export function useRunFileAction(): (
  intent: Intent,
  files?: FileInfo[],
  sort?: SearchSort,
) => Promise<FileActionResult> {
  const { t } = useTranslation(['result', 'filters', 'common']);
  const { operationEngine } = useRuntime();
  const navigation = useStackNavigation();
  const getVolumes = useGetVolumes();
  const labelContext = useLabelContext();
  const runOperation = useRunOperation();
  const confirmFiles = useConfirmFiles();
  const chooseDestination = useChooseDestination();
  const findSources = useFindSources();
  const shareWithContact = useShareWithContact();
  const { sendToCompanion } = useFileHandOff();
  const { createZip, extractFiles } = useArchiveActions();

  function getPresentation({ intent, action, files }: ActionRun) {
    const chatLabels = { whatsapp: t('filters:location_whatsapp'), telegram: t('filters:location_telegram') };
    const otherMatches = { label: t('otherMatches'), isSelected: false };
    const getSourceGroup = createSourceGrouper(action, intent.filters);
    // "Send my latest bill" means the first of the sorted files.
    const firstPaths = intent.fileLimit === null ? null : new Set(getPaths(files.slice(0, intent.fileLimit)));
    function getGroup(file: FileInfo): GroupAssignment {
      if (firstPaths && !firstPaths.has(file.path)) return otherMatches;
      const { chatLocation, directoryName, isSelected } = getSourceGroup(file);
      return { label: chatLocation ? chatLabels[chatLocation] : directoryName, isSelected };
    }
    return { getGroup, filterLabels: describeFilters(intent.filters, labelContext).map((chip) => chip.label) };
  }

  async function getResult(operation: FileOperation | undefined): Promise<FileActionResult> {
    if (operation?.state !== 'done') return null;
    const files = await operationEngine.listFinishedFiles(operation.id);
    return { sourcePaths: files.map((file) => file.sourcePath), outputPaths: files.map((file) => file.targetPath) };
  }

  async function transferFiles(kind: 'copy' | 'move', run: ActionRun): Promise<FileActionResult> {
    const destinationDirectory = await chooseDestination(run.intent.destination);
    if (!destinationDirectory) return null;
    const request = await createTransferRequest(kind, run.files, destinationDirectory, getVolumes());
    if (request.sourcePaths.length === 0) throw new AppError('already_at_destination');
    const getSourceGroup = createSourceGrouper(kind, run.intent.filters);
    const chatFiles = await filterInSlices(run.files, (file) => !getSourceGroup(file).isSelected);
    const note = chatFiles.length > 0 ? t('chatFilesNote') : undefined;
    return getResult(await runOperation(request, { ...getPresentation(run), note }));
  }

  function chooseFiles(run: ActionRun, destinationDirectory?: string): Promise<FileInfo[] | undefined> {
    const confirmLabel = t(`action_${run.action}`);
    return confirmFiles({
      ...getPresentation(run),
      files: run.files,
      destinationDirectory,
      confirmLabel,
      getTitle: ({ files }) =>
        t('confirmTitle', { action: confirmLabel, files: t('common:fileCount', { count: files.length }) }),
    });
  }

  async function runArchiveAction(run: ActionRun): Promise<FileActionResult> {
    const { destination } = run.intent;
    const destinationDirectory = destination ? await chooseDestination(destination) : undefined;
    if (destination && !destinationDirectory) return null;
    const files = await chooseFiles(run, destinationDirectory);
    if (!files) return null;
    if (run.action === 'extract') return (await extractFiles(files, { destinationDirectory })) ?? null;
    const result = await getResult(await createZip(files, { destinationDirectory }));
    // Without an output the ZIP was skipped, and a next step must not take its sources for zipped.
    return result?.outputPaths.length ? { ...result, sourcePaths: getPaths(files) } : null;
  }

  async function handOffFiles(
    run: ActionRun,
    handOff: (files: FileInfo[]) => Promise<boolean>,
  ): Promise<FileActionResult> {
    const files = await chooseFiles(run);
    return files && (await handOff(files)) ? { sourcePaths: getPaths(files), outputPaths: getPaths(files) } : null;
  }

  async function shareFiles(files: FileInfo[], intent: Intent): Promise<boolean> {
    if (intent.destination !== NEARBY_DESTINATION) return shareWithContact(files, intent);
    navigation.navigate('NearbyShare', { paths: getPaths(files) });
    return true;
  }

  return async (intent, givenFiles, sort) => {
    const action = getListAction(intent);
    if (!action) throw new Error(`Expected a file action, got kind ${intent.kind} and action ${intent.action}`);
    const sources = givenFiles ?? (await findSources(intent, sort));
    if (!sources) return null;
    if (sources.length === 0) throw new AppError('no_matching_files');
    const run = { intent, action, files: sources };
    switch (action) {
      case 'copy':
      case 'move':
        return transferFiles(action, run);
      case 'trash':
        return getResult(await runOperation({ kind: 'trash', sourcePaths: getPaths(run.files) }, getPresentation(run)));
      case 'zip':
      case 'extract':
        return runArchiveAction(run);
      case 'share':
        return handOffFiles(run, (files) => shareFiles(files, intent));
      default:
        return handOffFiles(run, (files) => sendToCompanion(action, files));
    }
  };
}
