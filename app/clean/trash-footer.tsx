import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrashRemovals } from '@/components/clean/use-trash-removals';
import { ListFooter } from '@/components/list-footer';
import { Button } from '@/components/ui/button';
import { useFormatters } from '@/hooks/use-locale';
import { getRemovalBytes, type Removal } from '@/lib/cleaner/duplicate-review';

export function TrashFooter({ removals, isDisabled }: { removals: Removal[]; isDisabled: boolean }): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const trashRemovals = useTrashRemovals();
  const size = formatBytes(getRemovalBytes(removals));
  return (
    <ListFooter>
      <Button
        icon="delete-outline"
        label={removals.length > 0 ? `${t('trashFiles', { count: removals.length })} · ${size}` : t('nothingSelected')}
        isDisabled={isDisabled || removals.length === 0}
        onPress={() => trashRemovals(removals)}
      />
    </ListFooter>
  );
}
