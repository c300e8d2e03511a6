import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormatters } from '@/hooks/use-locale';
import { getRemovalBytes, type Removal } from '@/lib/cleaner/duplicate-review';

import { useTrashRemovals } from './use-trash-removals';

export function TrashButton({ removals, isDisabled }: { removals: Removal[]; isDisabled?: boolean }): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes } = useFormatters();
  const trashRemovals = useTrashRemovals();
  const size = formatBytes(getRemovalBytes(removals));
  return (
    <Button
      label={removals.length > 0 ? t('trashFiles', { count: removals.length, size }) : t('nothingSelected')}
      isDisabled={isDisabled || removals.length === 0}
      onPress={() => trashRemovals(removals)}
    />
  );
}
