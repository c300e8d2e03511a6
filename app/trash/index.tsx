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
import { useTrashListing } from '@/hooks/use-trash';
import type { TrashItem } from '@/lib/trash/trash-item';

import { TrashList } from './trash-list';
import { useTrashActions } from './use-trash-actions';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation(['trash', 'transfers']);
  const navigation = useStackNavigation();
  const { data: listing, error, refetch } = useTrashListing();
  const { items = [], files = [] } = listing ?? {};
  const selection = useFileSelection(files);
  const actions = useTrashActions();
  const getSelectedItems = (): TrashItem[] => items.filter((_, itemIndex) => selection.isSelected(files[itemIndex]));

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!listing) return <SkeletonRows />;
    if (items.length > 0) return <TrashList listing={listing} selection={selection} actions={actions} />;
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
            onPress: () => actions.deleteItems(getSelectedItems(), t('deleteTitle')),
          },
          { label: t('restore'), onPress: () => void actions.restoreItems(getSelectedItems()) },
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
