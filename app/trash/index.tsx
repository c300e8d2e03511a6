import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { SelectionHeader } from '@/components/files/selection-header';
import { useFileSelection } from '@/components/files/use-file-selection';
import { ListFooter } from '@/components/list-footer';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useTrashItems } from '@/hooks/use-trash';
import { getTrashedFile } from '@/lib/trash/trash-item';

import { TrashList } from './trash-list';
import { useTrashActions } from './use-trash-actions';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation(['trash', 'transfers']);
  const navigation = useStackNavigation();
  const { data, error, refetch } = useTrashItems();
  const items = data?.items ?? [];
  const selection = useFileSelection(items.map(getTrashedFile));
  const actions = useTrashActions();
  const selectedItems = items.filter((item) => selection.isSelected(getTrashedFile(item)));

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <SkeletonRows />;
    if (items.length > 0)
      return <TrashList items={items} now={data.listedAt} selection={selection} actions={actions} />;
    return (
      <EmptyState
        icon="delete"
        accent="orange"
        cornerIcon="check"
        cornerAccent="green"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('transfers:browseFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }) }}
      />
    );
  }

  const selectAllButton = items.length > 0 && (
    <IconButton icon="select-all" label={t('transfers:selectAll')} onPress={selection.selectAll} />
  );
  const selectionButtons = (
    <ListFooter>
      <ButtonRow
        buttons={[
          {
            label: t('deleteForever'),
            variant: 'outlined',
            onPress: () => void actions.deleteItems(selectedItems, t('deleteTitle')),
          },
          { label: t('restore'), onPress: () => void actions.restoreItems(selectedItems) },
        ]}
      />
    </ListFooter>
  );
  return (
    <Screen
      header={
        selection.isActive ? (
          <SelectionHeader selection={selection} />
        ) : (
          <Header title={t('title')} controls={selectAllButton} />
        )
      }
      footer={selection.isActive && selectionButtons}
    >
      <AccessGate>{renderContent()}</AccessGate>
    </Screen>
  );
}
