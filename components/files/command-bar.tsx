import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HEADER_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import type { CommandOption, FileCommand } from '@/lib/browse/file-commands';

import { COMMAND_ICONS } from './command-icons';

export const PRIMARY_COMMANDS: readonly FileCommand[] = ['copy', 'move', 'share', 'trash'];

interface BarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

function BarButton({ icon, label, isDisabled, onPress }: BarButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
      <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

interface CommandBarProps {
  options: readonly CommandOption[];
  onChoose(command: FileCommand): void;
  onShowMore?(): void;
}

/** The PRIMARY_COMMANDS in a row. One that is not among `options`, or is blocked, is disabled. */
export function CommandBar({ options, onChoose, onShowMore }: CommandBarProps): ReactElement {
  const { t } = useTranslation('fileActions');
  return (
    <Row role="toolbar" align="stretch">
      {PRIMARY_COMMANDS.map((command) => (
        <BarButton
          key={command}
          icon={COMMAND_ICONS[command]}
          label={t(`action_${command}`)}
          isDisabled={!options.some((option) => option.command === command && !option.isBlockedByReadOnly)}
          onPress={() => onChoose(command)}
        />
      ))}
      {onShowMore && (
        <BarButton icon="more-horiz" label={t('moreActions')} isDisabled={options.length === 0} onPress={onShowMore} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.35 },
});
