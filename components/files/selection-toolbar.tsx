import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import type { FileCommand } from '@/lib/browse/file-commands';

import { CommandBar } from './command-bar';
import { useFileActions } from './use-file-actions';
import type { FileSelection } from './use-file-selection';

interface SelectionToolbarProps {
  selection: FileSelection;
  /** False where the files' directory is already on screen. */
  canShowInDirectory?: boolean;
  /** Replaces the default Trash command. */
  onTrash?(): void;
}

/** The `footer` of a Screen while `selection` is active. A command that goes ahead clears the selection. */
export function SelectionToolbar({ selection, canShowInDirectory, onTrash }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const { listCommands, runCommand, showSelectionMenu } = useFileActions({ canShowInDirectory });
  const { selectedFiles, clearSelection } = selection;

  function chooseCommand(command: FileCommand): void {
    if (command === 'trash' && onTrash) onTrash();
    else runCommand(command, selectedFiles, clearSelection);
  }

  return (
    <View style={styles.toolbar}>
      <CommandBar
        options={listCommands(selectedFiles)}
        onChoose={chooseCommand}
        onShowMore={() => showSelectionMenu(selectedFiles, clearSelection)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { borderTopWidth: BORDER_WIDTH.rule, borderColor: colors.outline, backgroundColor: colors.background },
}));
