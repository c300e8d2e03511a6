import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { CommandBar } from './command-bar';
import { useFileActions, type FileActionOptions } from './use-file-actions';
import type { FileSelection } from './use-file-selection';

interface SelectionToolbarProps extends FileActionOptions {
  selection: FileSelection;
}

/** The `footer` of a Screen while `selection` is active. A command that goes ahead clears the selection. */
export function SelectionToolbar({ selection, ...actionOptions }: SelectionToolbarProps): ReactElement {
  const styles = useStyles();
  const { listCommands, runCommand, showSelectionMenu } = useFileActions(actionOptions);
  const { selectedFiles, clearSelection } = selection;
  return (
    <View style={styles.toolbar}>
      <CommandBar
        options={listCommands(selectedFiles)}
        onChoose={(command) => runCommand(command, selectedFiles, clearSelection)}
        onShowMore={() => showSelectionMenu(selectedFiles, clearSelection)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { borderTopWidth: BORDER_WIDTH.rule, borderColor: colors.outline, backgroundColor: colors.background },
}));
