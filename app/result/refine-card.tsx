import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useLabelContext } from '@/hooks/use-filter-labels';
import type { FileFilters } from '@/lib/files/file-filters';
import { listRefinements } from '@/lib/filters/filter-options';

interface RefineCardProps {
  filters: FileFilters;
  /** The request asked for a change that was not understood well enough to offer. */
  isRejectedAction: boolean;
  onChangeFilters(filters: FileFilters): void;
}

/** Shown for a request below CONFIDENCE_THRESHOLD. */
export function RefineCard({ filters, isRejectedAction, onChangeFilters }: RefineCardProps): ReactElement {
  const { t } = useTranslation('result');
  // A second type would widen the result.
  const refinements = listRefinements(filters, useLabelContext()).filter(
    ({ toggledFilters }) => toggledFilters.types.length <= Math.max(filters.types.length, 1),
  );
  return (
    <Card variant="dashed">
      <Column>
        <Text variant="subheading">{t(isRejectedAction ? 'rejectedTitle' : 'unsureTitle')}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t(isRejectedAction ? 'rejectedMessage' : 'unsureMessage')}
        </Text>
      </Column>
      <Row gap="sm" wraps>
        {refinements.map(({ label, toggledFilters }) => (
          <Chip key={label} icon="add" label={label} onPress={() => onChangeFilters(toggledFilters)} />
        ))}
      </Row>
    </Card>
  );
}
