import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckMark } from '@/components/ui/check-mark';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useOpenSheet } from '@/contexts/sheets';
import type { SortOrder } from '@/lib/browse/sort-files';
import type { Settings } from '@/lib/settings/settings';

const SORT_ORDERS: SortOrder[] = [
  { sortBy: 'name', sortDesc: false },
  { sortBy: 'name', sortDesc: true },
  { sortBy: 'date', sortDesc: true },
  { sortBy: 'date', sortDesc: false },
  { sortBy: 'size', sortDesc: true },
  { sortBy: 'size', sortDesc: false },
  { sortBy: 'type', sortDesc: false },
  { sortBy: 'type', sortDesc: true },
];

interface SortOptions {
  /** `null` is the order of relevance. */
  sortOrder: SortOrder | null;
  onChange(sortOrder: SortOrder): void;
  /** When given, the menu also offers "Best match". */
  onChooseRelevance?(): void;
  /** Further ListRows, below the orders. */
  extraRows?: ReactNode;
}

function getLabelKey(order: SortOrder | null) {
  return order ? (`sort_${order.sortBy}_${order.sortDesc ? 'descending' : 'ascending'}` as const) : 'sort_relevance';
}

function SortSheet({
  sortOrder,
  onChange,
  onChooseRelevance,
  extraRows,
  onDismiss,
}: SortOptions & { onDismiss(): void }): ReactElement {
  const { t } = useTranslation('fileActions');

  function renderOption(order: SortOrder | null): ReactElement {
    const labelKey = getLabelKey(order);
    const isSelected = labelKey === getLabelKey(sortOrder);
    return (
      <ListRow
        key={labelKey}
        role="radio"
        aria-checked={isSelected}
        title={t(labelKey)}
        leading={<CheckMark kind="radio" isChecked={isSelected} />}
        isHighlighted={isSelected}
        hasDivider={Boolean(extraRows) && order === SORT_ORDERS.at(-1)}
        onPress={() => {
          onDismiss();
          if (order) onChange(order);
          else onChooseRelevance?.();
        }}
      />
    );
  }

  return (
    <Sheet title={t('sortBy')} onDismiss={onDismiss}>
      <FullBleed>
        {onChooseRelevance && renderOption(null)}
        {SORT_ORDERS.map(renderOption)}
        {extraRows}
      </FullBleed>
    </Sheet>
  );
}

/** Opens the sort menu. `hasLabel` shows the current order beside the icon. */
export function SortButton({ hasLabel, ...options }: SortOptions & { hasLabel?: boolean }): ReactElement {
  const { t } = useTranslation('fileActions');
  const openSheet = useOpenSheet();
  const orderLabel = t(getLabelKey(options.sortOrder));
  const showSortMenu = (): void => void openSheet((closeSheet) => <SortSheet {...options} onDismiss={closeSheet} />);

  if (!hasLabel) return <IconButton icon="swap-vert" label={t('sortBy')} onPress={showSortMenu} />;
  return (
    <Touchable aria-label={t('sortBy')} accessibilityHint={orderLabel} onPress={showSortMenu} style={styles.button}>
      <Icon name="swap-vert" size={18} color="onSurfaceVariant" />
      <Text variant="captionStrong" color="onSurfaceVariant">
        {orderLabel}
      </Text>
    </Touchable>
  );
}

interface ViewModeButtonProps {
  viewMode: Settings['viewMode'];
  onChange(viewMode: Settings['viewMode']): void;
}

/** Switches between the list and the grid. */
export function ViewModeButton({ viewMode, onChange }: ViewModeButtonProps): ReactElement {
  const { t } = useTranslation('fileActions');
  if (viewMode === 'grid')
    return <IconButton icon="view-list" label={t('showList')} onPress={() => onChange('list')} />;
  return <IconButton icon="grid-view" label={t('showGrid')} onPress={() => onChange('grid')} />;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: TOUCH_TARGET_SIZE },
});
