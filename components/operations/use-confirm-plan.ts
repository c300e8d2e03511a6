import { useTranslation } from 'react-i18next';

import type { Confirmation } from './confirm-sheet';
import { useConfirmFiles } from './use-confirm-files';
import { useFormatItemCount } from './use-format-item-count';

import { sumBy } from '@/lib/collections';
import { getBaseName } from '@/lib/files/paths';
import { getParentPaths } from '@/lib/operations/disk';
import { findNameError, makeNameValid } from '@/lib/operations/names';
import {
  findPlanCapacityError,
  listCopiedFiles,
  selectPlanItems,
  type OperationPlan,
} from '@/lib/operations/operation-plan';
import type { Volume } from '@/lib/volumes/volume';

const CONFIRMED_KINDS = ['copy', 'move', 'trash', 'delete'] as const;

export interface PlanPresentation extends Pick<Confirmation, 'filterLabels' | 'getGroup' | 'note'> {
  /** The caller has had its own confirmation. A copy or move is still shown when a source is gone or gets another name. */
  skipsConfirmation?: boolean;
}

/** Returns a function that resolves to the part of a plan that the user confirms, or `undefined` on Cancel. */
export function useConfirmPlan(): (
  plan: OperationPlan,
  presentation: PlanPresentation,
) => Promise<OperationPlan | undefined> {
  const { t } = useTranslation('transfers');

  const confirmFiles = useConfirmFiles();
  const formatItemCount = useFormatItemCount();

  function listWarnings({ items, missingPaths, destinationDirectory }: OperationPlan): string[] {
    const placedFiles = destinationDirectory ? items.flatMap((item) => [item.source, ...item.descendants]) : [];
    const invalidNames = placedFiles.map((file) => file.name).filter(findNameError);
    const [name] = invalidNames;
    return [
      ...(name ? [t('renamedNote', { count: invalidNames.length, name, validName: makeNameValid(name) })] : []),
      ...missingPaths
        .slice(0, 1)
        .map((path) => t('missingNote', { count: missingPaths.length, name: getBaseName(path) })),
    ];
  }

  function getFacts(
    plan: OperationPlan,
    volumes: readonly Volume[],
  ): ReturnType<NonNullable<Confirmation['getFacts']>> {
    return {
      targetDirectories: plan.destinationDirectory ? getParentPaths(plan.items.map((item) => item.targetPath)) : [],
      addedBytes: sumBy(listCopiedFiles(plan), (file) => file.sizeBytes),
      fileCount: sumBy(plan.items, (item) => item.fileCount),
      error: findPlanCapacityError(plan, volumes),
    };
  }

  return async (plan, { filterLabels, getGroup, note, skipsConfirmation }) => {
    const kind = CONFIRMED_KINDS.find((confirmedKind) => confirmedKind === plan.kind);
    const warnings = listWarnings(plan);
    const differsFromRequest = plan.destinationDirectory !== null && warnings.length > 0;
    if (!kind || (skipsConfirmation && !differsFromRequest)) return plan;
    const chosenFiles = await confirmFiles({
      files: plan.items.map((item) => item.source),
      getTitle: (files) => t(`confirmTitle_${kind}`, { items: formatItemCount(files) }),
      confirmLabel: t(`confirm_${kind}`),
      isDestructive: kind === 'delete',
      filterLabels,
      getGroup,
      note: note ?? (kind === 'trash' || kind === 'delete' ? t(`${kind}Note`) : undefined),
      warnings,
      getFacts: (files, volumes) => getFacts(selectPlanItems(plan, files), volumes),
    });
    return chosenFiles && selectPlanItems(plan, chosenFiles);
  };
}
