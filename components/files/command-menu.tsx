import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { FullBleed } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { BORDER_WIDTH, RADIUS } from '@/constants/theme';
import type { CloseSheet } from '@/contexts/sheets';
import { createThemedStyles } from '@/contexts/theme';
import type { CommandOption, FileCommand } from '@/lib/browse/file-commands';
import type { FileInfo } from '@/lib/files/file-info';

import { CommandBar, PRIMARY_COMMANDS } from './command-bar';
import { COMMAND_ICONS } from './command-icons';
import { useFileDescription } from './use-file-description';

interface CommandMenuProps {
  files: readonly FileInfo[];
  options: readonly CommandOption[];
  /** False when a toolbar behind the sheet already shows the primary commands. */
  hasCommandBar: boolean;
  closeSheet: CloseSheet<FileCommand>;
}

export function CommandMenu({ files, options, hasCommandBar, closeSheet }: CommandMenuProps): ReactElement {
  const { t } = useTranslation(['fileActions', 'common']);
  const firstFileDescription = useFileDescription(files[0], true);
  const isSingleFile = files.length === 1;
  const styles = useStyles();
  const isReadOnly = options.some((option) => option.isBlockedByReadOnly);
  return (
    <Sheet
      title={isSingleFile ? files[0].name : t('common:itemCount', { count: files.length })}
      isFileName
      subtitle={isSingleFile ? firstFileDescription : undefined}
      onDismiss={closeSheet}
    >
      {isReadOnly && <Notice icon="lock" text={t('readOnlyHint')} />}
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
