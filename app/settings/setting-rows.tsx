import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { usePrompts } from '@/components/ui/prompts';
import type { AccentName } from '@/constants/theme';
import { useRunAction } from '@/hooks/use-run-action';

interface SettingAppearance {
  icon: IconName;
  accent: AccentName;
}

export function SettingRow({ icon, accent, ...rowProps }: SettingAppearance & ListRowProps): ReactElement {
  return (
    <ListRow
      lineCount={5}
      leading={<IconTile icon={icon} accent={accent} />}
      trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
      {...rowProps}
    />
  );
}

interface ChoiceRowProps<Value> extends SettingAppearance {
  title: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange(value: Value): void;
}

/** Shows the label of `value`, and opens a menu of `options`. */
export function ChoiceRow<Value>({
  title,
  value,
  options,
  onChange,
  ...appearance
}: ChoiceRowProps<Value>): ReactElement {
  const { chooseOption } = usePrompts();
  const runAction = useRunAction();

  async function showOptions(): Promise<void> {
    const chosenValue = await chooseOption({
      title,
      options: options.map((option) => ({ ...option, isSelected: option.value === value })),
    });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return (
    <SettingRow
      {...appearance}
      title={title}
      subtitle={options.find((option) => option.value === value)?.label}
      onPress={() => runAction(showOptions)}
    />
  );
}
