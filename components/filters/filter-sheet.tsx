import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { useOpenSheet, type CloseSheet } from '@/contexts/sheets';
import { useLabelContext } from '@/hooks/use-filter-labels';
import type { FileFilters } from '@/lib/files/file-filters';
import { listFilterOptions } from '@/lib/filters/filter-options';

interface FilterSheetProps {
  initialFilters: FileFilters;
  onClose: CloseSheet<FileFilters>;
}

function FilterSheet({ initialFilters, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('filters');
  const labelContext = useLabelContext();
  const [filters, setFilters] = useState(initialFilters);
  const applyFilters = (): void => onClose({ ...filters, text: filters.text?.trim() || null });
  return (
    <Sheet
      title={t('filtersTitle')}
      onDismiss={applyFilters}
      footer={<Button label={t('showFiles')} onPress={applyFilters} />}
    >
      <TextField
        label={t('nameWords')}
        value={filters.text ?? ''}
        maxLength={MAX_REQUEST_LENGTH}
        autoCapitalize="none"
        onChangeText={(text) => setFilters({ ...filters, text })}
        onSubmitEditing={applyFilters}
      />
      {listFilterOptions(filters, labelContext).map(([groupName, options]) => (
        <Column key={groupName} gap="sm">
          <SectionHeader title={t(`group_${groupName}`)} />
          <Row gap="sm" wraps>
            {options.map(({ label, isSelected, toggledFilters }) => (
              <Chip key={label} label={label} isSelected={isSelected} onPress={() => setFilters(toggledFilters)} />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

/** Returns a function that lets the user edit `filters` and resolves to the edited ones. */
export function useEditFilters(): (filters: FileFilters) => Promise<FileFilters> {
  const openSheet = useOpenSheet();
  return async (filters) =>
    (await openSheet<FileFilters>((closeSheet) => <FilterSheet initialFilters={filters} onClose={closeSheet} />)) ??
    filters;
}
