import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccessGate } from '@/components/access-gate';
import { Breadcrumb } from '@/components/files/breadcrumb';
import { FileList } from '@/components/files/file-list';
import { HiddenFilesRow } from '@/components/files/hidden-files-row';
import { useCreateDirectory } from '@/components/files/name-prompt';
import { ReadOnlyNotice } from '@/components/files/read-only-notice';
import { SelectableTabScreen } from '@/components/files/selectable-tab-screen';
import { SortButton, ViewModeButton } from '@/components/files/sort-menu';
import { useFileSelection } from '@/components/files/use-file-selection';
import { VolumePicker } from '@/components/files/volume-picker';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SkeletonRows } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useDirectory } from '@/hooks/use-directory';
import { useFormatters } from '@/hooks/use-locale';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useHasAllFilesAccess } from '@/hooks/use-storage';
import { getParentPath } from '@/lib/files/paths';

import { DirectoryPlaceholder } from './directory-placeholder';
import { UnexposedDrive } from './unexposed-drive';
import { useBrowseLocation } from './use-browse-location';

function DirectoryControls({ onCreateDirectory }: { onCreateDirectory: (() => void) | undefined }): ReactElement {
  const { t } = useTranslation('fileActions');
  const { sortBy, sortDesc, viewMode } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <IconButton
        icon="create-new-folder"
        label={t('newDirectory')}
        isDisabled={!onCreateDirectory}
        onPress={() => onCreateDirectory?.()}
      />
      <SortButton
        sortOrder={{ sortBy, sortDesc }}
        onChange={updateSettings}
        extraRows={<HiddenFilesRow leading={<Icon name="visibility" />} />}
      />
      <ViewModeButton viewMode={viewMode} onChange={(nextMode) => updateSettings({ viewMode: nextMode })} />
    </>
  );
}

export function BrowseScreen(): ReactElement {
  const { t } = useTranslation('browse');
  const { storageMonitor } = useRuntime();
  const { formatVolumeName } = useFormatters();
  const { sortBy, sortDesc, viewMode } = useSettings();
  const { volume, directoryPath, revealedFile, removedVolume, openDirectory } = useBrowseLocation();
  const createDirectory = useCreateDirectory();
  const isFocused = useIsFocused();
  const hasAccess = useHasAllFilesAccess();
  const listing = useDirectory(directoryPath, { sortBy, sortDesc }, isFocused && hasAccess && volume.isPathAccessible);
  const { isPartial, error, listAllFiles, refreshListing } = listing;
  const files = hasAccess && volume.isPathAccessible ? listing.files : [];
  const selection = useFileSelection(files, {
    listKey: directoryPath,
    loadAllFiles: isPartial ? listAllFiles : undefined,
  });

  const isAtRoot = directoryPath === volume.rootPath;
  const goUp = (): void => openDirectory(getParentPath(directoryPath));
  useBackHandler(!isAtRoot && !selection.isActive, goUp);
  const onCreateDirectory = volume.readOnly || error ? undefined : () => void createDirectory(directoryPath);

  const header = (
    <>
      <VolumePicker selectedVolume={volume} onSelect={({ rootPath }) => openDirectory(rootPath)} />
      {removedVolume && (
        <View style={styles.notice}>
          <Notice icon="eject" text={t('volumeRemoved', { volume: formatVolumeName(removedVolume) })} />
        </View>
      )}
      {volume.isPathAccessible && volume.readOnly && (
        <View style={styles.notice}>
          <ReadOnlyNotice volume={volume} />
        </View>
      )}
    </>
  );
  const breadcrumb = (
    <Breadcrumb
      volume={volume}
      directoryPath={directoryPath}
      onNavigate={openDirectory}
      controls={<DirectoryControls onCreateDirectory={onCreateDirectory} />}
    />
  );
  const placeholder = (
    <DirectoryPlaceholder
      listing={listing}
      onGoUp={isAtRoot ? undefined : goUp}
      onCreateDirectory={onCreateDirectory}
    />
  );

  return (
    <SelectableTabScreen selection={selection} canShowInDirectory={false}>
      <AccessGate>
        <FileList
          files={files}
          selection={selection}
          viewMode={viewMode}
          listKey={`${directoryPath}\n${sortBy}\n${sortDesc}`}
          revealedFile={revealedFile}
          showsDirectory={false}
          header={header}
          stickyHeader={volume.isPathAccessible ? breadcrumb : undefined}
          footer={isPartial ? <SkeletonRows rowCount={3} /> : undefined}
          empty={volume.isPathAccessible ? placeholder : <UnexposedDrive />}
          onRefresh={() => Promise.all([storageMonitor.refreshState(), refreshListing()])}
        />
      </AccessGate>
    </SelectableTabScreen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs } });
