import { useTranslation } from 'react-i18next';

import { getBaseName } from '@/lib/files/paths';
import { makeNameValid } from '@/lib/operations/names';
import { selectPlanItems, type OperationPlan } from '@/lib/operations/operation-plan';

import { getPlanFacts, listInvalidNames } from './chosen-files';
import type { Confirmation } from './confirm-sheet';
import { useConfirmFiles } from './use-confirm-files';
import { useFormatItemCount } from './use-format-item-count';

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

  async function listWarnings(plan: OperationPlan): Promise<string[]> {
    const { missingPaths } = plan;
    const invalidNames = await listInvalidNames(plan);
    const [name] = invalidNames;
    return [
      ...(name ? [t('renamedNote', { count: invalidNames.length, name, validName: makeNameValid(name) })] : []),
      ...missingPaths
        .slice(0, 1)
        .map((path) => t('missingNote', { count: missingPaths.length, name: getBaseName(path) })),
    ];
  }

  return async (plan, { filterLabels, getGroup, note, skipsConfirmation }) => {
    const kind = CONFIRMED_KINDS.find((confirmedKind) => confirmedKind === plan.kind);
    const warnings = await listWarnings(plan);
    const differsFromRequest = plan.destinationDirectory !== null && warnings.length > 0;
    if (!kind || (skipsConfirmation && !differsFromRequest)) return plan;
    const chosenFiles = await confirmFiles({
      files: plan.items.map((item) => item.source),
      getTitle: (chosen) => t(`confirmTitle_${kind}`, { items: formatItemCount(chosen) }),
      confirmLabel: t(`confirm_${kind}`),
      isDestructive: kind === 'delete',
      filterLabels,
      getGroup,
      note: note ?? (kind === 'trash' || kind === 'delete' ? t(`${kind}Note`) : undefined),
      warnings,
      getFacts: (files) => getPlanFacts(selectPlanItems(plan, files)),
    });
    return chosenFiles && selectPlanItems(plan, chosenFiles);
  };
}
