import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileAppearance } from '@/components/files/file-appearance';
import { FileList } from '@/components/files/file-list';
import type { FileSelection } from '@/components/files/use-file-selection';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { ResolvedFavourites, UnavailableFavourite } from '@/lib/favourites/resolve-favourites';

function UnavailableRows({ unavailable }: { unavailable: UnavailableFavourite[] }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { favourites } = useRuntime();
  const runAction = useRunAction();
  return (
    <>
      <SectionHeader isInList title={t('unavailable')} />
      {unavailable.map((favourite) => (
        <ListRow
          key={favourite.id}
          title={favourite.name}
          titleColor="onSurfaceVariant"
          subtitle={t(favourite.isVolumeAbsent ? 'onAbsentVolume' : 'missingFavourite')}
          lineCount={2}
          leading={<IconTile icon={getFileAppearance(favourite).icon} accent="grey" />}
          control={
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('common:removeItem', { label: favourite.name })}
              onPress={() => runAction(() => favourites.removeFavourites([favourite.path]))}
            />
          }
        />
      ))}
    </>
  );
}

interface FavouritesPaneProps {
  query: UseQueryResult<ResolvedFavourites>;
  selection: FileSelection;
}

export function FavouritesPane({ query, selection }: FavouritesPaneProps): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useStackNavigation();
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  if (!query.data) return <SkeletonRows rowCount={3} />;
  const { files, unavailable } = query.data;
  if (files.length === 0 && unavailable.length === 0) {
    return (
      <EmptyState
        icon="star"
        accent="yellow"
        title={t('noFavouritesTitle')}
        message={t('noFavouritesMessage')}
        action={{ label: t('browseFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }) }}
      />
    );
  }
  return (
    <FileList
      files={files}
      selection={selection}
      footer={unavailable.length > 0 ? <UnavailableRows unavailable={unavailable} /> : undefined}
      onRefresh={query.refetch}
    />
  );
}
