import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CommandBar, PRIMARY_COMMANDS } from './command-bar';
import { COMMAND_ICONS } from './command-icons';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { BORDER_WIDTH, RADIUS } from '@/constants/theme';
import type { CloseSheet } from '@/contexts/sheets';
import { createThemedStyles } from '@/contexts/theme';
import type { CommandOption, FileCommand } from '@/lib/browse/file-commands';

interface CommandMenuProps {
  title: string;
  options: readonly CommandOption[];
  /** False when a toolbar behind the sheet already shows the primary commands. */
  hasCommandBar: boolean;
  closeSheet: CloseSheet<FileCommand>;
}

export function CommandMenu({ title, options, hasCommandBar, closeSheet }: CommandMenuProps): ReactElement {
  const { t } = useTranslation('fileActions');
  const styles = useStyles();
  const isReadOnly = options.some((option) => option.isBlockedByReadOnly);
  return (
    <Sheet title={title} isFileName subtitle={isReadOnly ? t('readOnlyHint') : undefined} onDismiss={closeSheet}>
      {hasCommandBar && (
        <View style={styles.commandBar}>
          <CommandBar options={options} onChoose={closeSheet} />
        </View>
      )}
      <FullBleed>
        {options
          .filter(({ command }) => !PRIMARY_COMMANDS.includes(command))
          .map(({ command, isBlockedByReadOnly }) => (
            <ListRow
              key={command}
              title={t(`action_${command}`)}
              leading={<Icon name={COMMAND_ICONS[command]} />}
              lineCount={2}
              hasDivider={false}
              disabled={isBlockedByReadOnly}
              onPress={() => closeSheet(command)}
            />
          ))}
      </FullBleed>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  commandBar: { borderWidth: BORDER_WIDTH.control, borderColor: colors.onSurface, borderRadius: RADIUS.control },
}));
