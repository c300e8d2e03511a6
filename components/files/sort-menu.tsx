import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { usePrompts } from '@/components/ui/prompts';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useRunAction } from '@/hooks/use-run-action';
import type { SortOrder } from '@/lib/browse/sort-files';
import type { Settings } from '@/lib/settings/settings';

const SORT_OPTIONS: (SortOrder & { icon: IconName })[] = [
  { sortBy: 'name', sortDesc: false, icon: 'sort-by-alpha' },
  { sortBy: 'name', sortDesc: true, icon: 'sort-by-alpha' },
  { sortBy: 'date', sortDesc: true, icon: 'schedule' },
  { sortBy: 'date', sortDesc: false, icon: 'history' },
  { sortBy: 'size', sortDesc: true, icon: 'zoom-out-map' },
  { sortBy: 'size', sortDesc: false, icon: 'zoom-in-map' },
  { sortBy: 'type', sortDesc: false, icon: 'category' },
  { sortBy: 'type', sortDesc: true, icon: 'category' },
];

interface SortButtonProps {
  /** `null` is the order of relevance. */
  sortOrder: SortOrder | null;
  onChange(sortOrder: SortOrder): void;
  /** When given, the menu also offers "Best match". */
  onChooseRelevance?(): void;
  /** Shows the current order beside the icon. */
  hasLabel?: boolean;
}

/** Opens the sort menu. */
export function SortButton({ sortOrder, onChange, onChooseRelevance, hasLabel }: SortButtonProps): ReactElement {
  const { t } = useTranslation('fileActions');
  const { chooseOption } = usePrompts();
  const runAction = useRunAction();

  function getLabel(order: SortOrder | null): string {
    return order ? t(`sort_${order.sortBy}_${order.sortDesc ? 'descending' : 'ascending'}`) : t('sort_relevance');
  }

  function createOption(order: SortOrder | null, icon: IconName, value: () => void) {
    return { value, icon, label: getLabel(order), isSelected: getLabel(order) === getLabel(sortOrder) };
  }

  async function showSortMenu(): Promise<void> {
    const options = SORT_OPTIONS.map(({ icon, ...order }) => createOption(order, icon, () => onChange(order)));
    if (onChooseRelevance) options.unshift(createOption(null, 'auto-awesome', onChooseRelevance));
    const applyChoice = await chooseOption({ title: t('sortBy'), options });
    applyChoice?.();
  }

  const onPress = (): void => runAction(showSortMenu);
  if (!hasLabel) return <IconButton icon="swap-vert" label={t('sortBy')} onPress={onPress} />;
  return (
    <Touchable aria-label={t('sortBy')} accessibilityHint={getLabel(sortOrder)} onPress={onPress} style={styles.button}>
      <Icon name="swap-vert" size={18} color="onSurfaceVariant" />
      <Text variant="captionStrong" color="onSurfaceVariant">
        {getLabel(sortOrder)}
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
