import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SUGGESTION_TILES } from '@/components/clean/suggestion-card';
import { usePickDirectory } from '@/components/files/directory-picker';
import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { ListFooter } from '@/components/list-footer';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { FullBleed, Screen, ScrollContent } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useExcludedDirectories } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useRunAction } from '@/hooks/use-run-action';
import { useVolumes } from '@/hooks/use-storage';

function ExcludedDirectories(): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { cleaner } = useRuntime();
  const { formatDirectory } = useFormatters();
  const runAction = useRunAction();
  const volumes = useVolumes();
  const { data: paths, error, refetch } = useExcludedDirectories();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!paths) return <SkeletonRows rowCount={3} />;
  if (paths.length === 0)
    return (
      <EmptyState {...SUGGESTION_TILES.exclusions} title={t('noExclusionsTitle')} message={t('exclusionsMessage')} />
    );
  return (
    <ScrollContent>
      <Text color="onSurfaceVariant">{t('exclusionsMessage')}</Text>
      <FullBleed>
        {paths.map((path) => {
          const label = formatDirectory(path, volumes);
          return (
            <ListRow
              key={path}
              title={label}
              lineCount={3}
              leading={<IconTile {...FILE_APPEARANCES.directory} />}
              control={
                <IconButton
                  icon="close"
                  label={t('common:removeItem', { label })}
                  onPress={() => runAction(() => cleaner.setDirectoryExcluded(path, false))}
                />
              }
            />
          );
        })}
      </FullBleed>
    </ScrollContent>
  );
}

export function ExcludedDirectoriesScreen(): ReactElement {
  const { t } = useTranslation('clean');
  const { cleaner } = useRuntime();
  const pickDirectory = usePickDirectory();
  const runAction = useRunAction();

  async function addDirectory(): Promise<void> {
    const path = await pickDirectory({ title: t('excludeDirectory'), confirmLabel: t('excludeThis') });
    if (path) await cleaner.setDirectoryExcluded(path, true);
  }

  return (
    <Screen
      header={<Header title={t('exclusions')} />}
      footer={
        <ListFooter>
          <Button icon="add" label={t('excludeDirectory')} onPress={() => runAction(addDirectory)} />
        </ListFooter>
      }
    >
      <ExcludedDirectories />
    </Screen>
  );
}
