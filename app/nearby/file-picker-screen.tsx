import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/file-row';
import { useFileActions } from '@/components/files/use-file-actions';
import { useFileSelection } from '@/components/files/use-file-selection';
import { ListFooter } from '@/components/list-footer';
import { ButtonRow } from '@/components/ui/button-row';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useFileSearch } from '@/hooks/use-file-search';
import type { StackScreenProps } from '@/hooks/use-navigation';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';

/** The newest files, to choose what to send. Directories and older files are chosen in Browse. */
export function NearbyFilePickerScreen({ navigation }: StackScreenProps<'NearbyFilePicker'>): ReactElement {
  const { t } = useTranslation('nearby');
  const showSnackbar = useShowSnackbar();
  const { openFile } = useFileActions();
  const { files, isLoading, error, loadNextPage, retry } = useFileSearch(
    { filters: EMPTY_FILTERS },
    { field: 'date', isDescending: true },
  );
  const selection = useFileSelection(files);
  const paths = selection.selectedFiles.map((file) => file.path);

  function openBrowse(): void {
    navigation.popTo('Tabs', { screen: 'Browse' });
    showSnackbar({ text: t('browseHint') });
  }

  function renderContent(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoading) return <SkeletonRows />;
    if (files.length === 0)
      return <EmptyState icon="folder-open" accent="yellow" title={t('noFilesTitle')} message={t('browseHint')} />;
    return (
      <LongList
        items={files}
        getKey={(file) => file.path}
        ListHeaderComponent={<SectionHeader isInList title={t('newestFiles')} />}
        onEndReached={loadNextPage}
        renderItem={(item) => (
          <FileRow
            file={item}
            isSelected={selection.isSelected(item)}
            onOpen={openFile}
            onToggle={selection.toggleFile}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('chooseFiles')} />}
      footer={
        <ListFooter>
          <ButtonRow
            buttons={[
              { label: t('browseDirectories'), variant: 'outlined', onPress: openBrowse },
              {
                label: selection.isActive ? t('sendCount', { count: paths.length }) : t('send'),
                isDisabled: !selection.isActive,
                onPress: () => navigation.popTo('NearbyShare', { paths }),
              },
            ]}
          />
        </ListFooter>
      }
    >
      {renderContent()}
    </Screen>
  );
}
