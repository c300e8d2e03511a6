import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { useFormatters } from '@/hooks/use-locale';
import type { FileInfo } from '@/lib/files/file-info';

import type { FileGroup } from './file-groups';

interface GroupChipsProps {
  groups: FileGroup[];
  /** One for each group. */
  selectedCounts: number[];
  onChange(files: readonly FileInfo[], isSelected: boolean): void;
}

export function GroupChips({ groups, selectedCounts, onChange }: GroupChipsProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Row gap="sm" wraps>
      {groups.map(({ label, files }, groupIndex) => {
        const selectedCount = selectedCounts[groupIndex];
        const selectedIcon = selectedCount === files.length ? 'check-box' : 'indeterminate-check-box';
        return (
          <Chip
            key={label}
            label={`${label} · ${formatNumber(selectedCount || files.length)}`}
            icon={selectedCount > 0 ? selectedIcon : 'check-box-outline-blank'}
            isSelected={selectedCount > 0}
            onPress={() => onChange(files, selectedCount === 0)}
          />
        );
      })}
    </Row>
  );
}
