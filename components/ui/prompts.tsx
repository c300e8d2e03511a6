import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/contexts/sheets';

import { ButtonRow } from './button-row';
import { CheckMark } from './check-mark';
import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';
import { FullBleed } from './screen';
import { Sheet } from './sheet';

export interface MenuOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** When defined, the option is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Menu<Value> {
  title: string;
  isFileName?: boolean;
  subtitle?: string;
  options: MenuOption<Value>[];
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Prompts {
  /** Resolves to the chosen value, or `undefined` when the sheet is dismissed. */
  chooseOption<Value>(menu: Menu<Value>): Promise<Value | undefined>;
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export function usePrompts(): Prompts {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function chooseOption<Value>({ options, ...heading }: Menu<Value>): Promise<Value | undefined> {
    return openSheet<Value>((closeSheet) => (
      <Sheet {...heading} onDismiss={closeSheet}>
        <FullBleed>
          {options.map(({ value, label, description, icon, isSelected, isDestructive, isDisabled }, optionIndex) => (
            <ListRow
              key={optionIndex}
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-checked={isSelected}
              title={label}
              subtitle={description}
              lineCount={2}
              titleColor={isDestructive ? 'error' : 'onSurface'}
              leading={icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurface'} />}
              trailing={isSelected !== undefined && <CheckMark kind="radio" isChecked={isSelected} />}
              hasDivider={optionIndex < options.length - 1}
              disabled={isDisabled}
              onPress={() => closeSheet(value)}
            />
          ))}
        </FullBleed>
      </Sheet>
    ));
  }

  async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
    const isConfirmed = await openSheet<boolean>((closeSheet) => (
      <Sheet
        title={title}
        subtitle={message}
        onDismiss={closeSheet}
        footer={
          <ButtonRow
            buttons={[
              { label: cancelLabel ?? t('cancel'), variant: 'outlined', onPress: () => closeSheet(false) },
              { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: () => closeSheet(true) },
            ]}
          />
        }
      />
    ));
    return isConfirmed ?? false;
  }

  return { chooseOption, requestConfirmation };
}
