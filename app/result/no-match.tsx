import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useRuntime } from '@/contexts/runtime';
import { useIndexQuery } from '@/hooks/use-file-index';
import type { FileFilters } from '@/lib/files/file-filters';
import type { FilterChip } from '@/lib/filters/describe-filters';
import { findChipToRemove } from '@/lib/filters/find-chip-to-remove';

interface NoMatchProps {
  chips: FilterChip[];
  onChangeFilters(filters: FileFilters): void;
  onEditFilters(): void;
}

export function NoMatch({ chips, onChangeFilters, onEditFilters }: NoMatchProps): ReactElement | null {
  const { t } = useTranslation('result');
  const { fileIndex } = useRuntime();
  const { data: removal, isPending } = useIndexQuery(['chipToRemove', chips], () => findChipToRemove(fileIndex, chips));
  if (isPending) return null;
  const suggestion = removal && {
    message: t('noMatchDropFilter', { label: removal.label, count: removal.fileCount }),
    action: {
      label: t('dropFilter'),
      onPress: () => onChangeFilters(removal.remainingFilters),
    },
  };
  return (
    <EmptyState
      icon="search-off"
      accent="yellow"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('changeFilters'), onPress: onEditFilters }}
      {...suggestion}
    />
  );
}
