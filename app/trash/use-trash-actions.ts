import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@/components/operations/use-run-operation';
import { usePrompts } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { useGetVolumes } from '@/hooks/use-storage';
import { sumBy } from '@/lib/collections';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { TrashItem } from '@/lib/trash/trash-item';

export interface TrashActions {
  restoreItems(items: readonly TrashItem[]): Promise<void>;
  /** Asks first, under `title`. Items that are being restored are left out. */
  deleteItems(items: readonly TrashItem[], title: string): void;
  showItemMenu(item: TrashItem): Promise<void>;
}

export function useTrashActions(): TrashActions {
  const { t } = useTranslation('trash');
  const { formatBytes, formatDateTime, formatDirectory } = useFormatters();
  const { chooseOption, requestConfirmation } = usePrompts();
  const { trash } = useRuntime();
  const runAction = useRunAction();
  const runOperation = useRunOperation();
  const getVolumes = useGetVolumes();

  async function restoreItems(items: readonly TrashItem[]): Promise<void> {
    await trash.reserveItems(items, () => runOperation({ kind: 'restore', items }));
  }

  async function confirmDeletion(items: readonly TrashItem[], title: string): Promise<void> {
    const count = sumBy(items, (item) => item.fileCount);
    const message = t('deleteMessage', { count, size: formatBytes(sumBy(items, (item) => item.sizeBytes)) });
    if (await requestConfirmation({ title, message, confirmLabel: t('deleteForever'), isDestructive: true })) {
      await runOperation(
        { kind: 'delete', sourcePaths: items.map((item) => item.trashPath) },
        { skipsConfirmation: true },
      );
    }
  }

  function deleteItems(items: readonly TrashItem[], title: string): void {
    runAction(async () => confirmDeletion(await trash.selectDeletableItems(items), title));
  }

  async function showItemMenu(item: TrashItem): Promise<void> {
    const description = t('restoreTo', { directory: formatDirectory(getParentPath(item.originalPath), getVolumes()) });
    const command = await chooseOption({
      title: getBaseName(item.originalPath),
      isFileName: true,
      subtitle: t('deletedOn', { date: formatDateTime(item.deletedAt) }),
      options: [
        { value: 'restore', label: t('restore'), description, icon: 'restore' },
        { value: 'delete', label: t('deleteForever'), icon: 'delete-forever', isDestructive: true },
      ],
    });
    if (command === 'restore') await restoreItems([item]);
    if (command === 'delete') deleteItems([item], t('deleteTitle'));
  }

  return { restoreItems, deleteItems, showItemMenu };
}
