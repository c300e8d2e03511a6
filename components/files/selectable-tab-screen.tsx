import type { ReactElement, ReactNode } from 'react';

import { TabBar } from '@/components/tab-bar';
import { Screen } from '@/components/ui/screen';

import { SelectionHeader } from './selection-header';
import { SelectionToolbar } from './selection-toolbar';
import type { FileSelection } from './use-file-selection';

interface SelectableTabScreenProps {
  selection: FileSelection;
  canShowInDirectory?: boolean;
  children: ReactNode;
}

/** The Screen of a tab whose TabBar gives way to the selection bars. */
export function SelectableTabScreen({
  selection,
  canShowInDirectory,
  children,
}: SelectableTabScreenProps): ReactElement {
  return (
    <Screen
      header={selection.isActive ? <SelectionHeader selection={selection} /> : <TabBar />}
      footer={selection.isActive && <SelectionToolbar selection={selection} canShowInDirectory={canShowInDirectory} />}
    >
      {children}
    </Screen>
  );
}
