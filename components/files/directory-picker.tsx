import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '@/components/ui/button-row';
import { IconButton } from '@/components/ui/icon-button';
import { LongList } from '@/components/ui/long-list';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOpenSheet, type CloseSheet } from '@/contexts/sheets';
import { useDirectory } from '@/hooks/use-directory';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import { NAME_ORDER } from '@/lib/browse/sort-files';
import { getParentPath } from '@/lib/files/paths';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { Breadcrumb } from './breadcrumb';
import { FileRow } from './file-row';
import { useCreateDirectory } from './name-prompt';
import { ReadOnlyNotice } from './read-only-notice';
import { VolumePicker } from './volume-picker';

interface PickerOptions {
  title: string;
  subtitle?: string;
  confirmLabel: string;
  /** Defaults to the root of internal storage. */
  initialPath?: string;
  /** Directories that are not listed, such as the sources of a move. */
  excludedPaths?: readonly string[];
  /** A directory that can be opened but not chosen, such as the one that the sources of a move are in. */
  disabledPath?: string;
}

function DirectoryPicker({
  title,
  subtitle,
  confirmLabel,
  initialPath = '',
  excludedPaths,
  disabledPath,
  closeSheet,
}: PickerOptions & { closeSheet: CloseSheet<string> }): ReactElement {
  const { t } = useTranslation(['fileActions', 'common']);
  const { formatError } = useFormatters();
  const volumes = useVolumes();
  const createDirectory = useCreateDirectory();
  const [requestedPath, setRequestedPath] = useState(initialPath);
  const requestedVolume = findVolumeOfPath(volumes, requestedPath);
  const volume = requestedVolume ?? volumes[0];
  const directoryPath = requestedVolume ? requestedPath : volume.rootPath;
  const { files, allEntries, error } = useDirectory(directoryPath, NAME_ORDER, true);
  const excludedPathSet = new Set(excludedPaths);
  const subdirectories = files.filter((file) => file.isDirectory && !excludedPathSet.has(file.path));
  const canWrite = !volume.readOnly && !error;

  function renderEmpty(): ReactElement {
    if (!allEntries && !error) return <SkeletonRows rowCount={4} />;
    return (
      <Text color="onSurfaceVariant" isCentered style={styles.emptyText}>
        {error ? formatError(error) : t('noSubdirectories')}
      </Text>
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isFullHeight
      onDismiss={closeSheet}
      onBack={() => (directoryPath === volume.rootPath ? closeSheet() : setRequestedPath(getParentPath(directoryPath)))}
      footer={
        <>
          {volume.readOnly && <ReadOnlyNotice volume={volume} />}
          <ButtonRow
            buttons={[
              { label: t('common:cancel'), variant: 'outlined', onPress: () => closeSheet() },
              {
                label: confirmLabel,
                isDisabled: !canWrite || directoryPath === disabledPath,
                onPress: () => closeSheet(directoryPath),
              },
            ]}
          />
        </>
      }
    >
      <LongList
        key={directoryPath}
        items={subdirectories}
        getKey={(directory) => directory.path}
        renderItem={(item) => (
          <FileRow file={item} showsDirectory={false} onOpen={({ path }) => setRequestedPath(path)} />
        )}
        ListHeaderComponent={
          <>
            <VolumePicker selectedVolume={volume} onSelect={({ rootPath }) => setRequestedPath(rootPath)} />
            <Breadcrumb
              volume={volume}
              directoryPath={directoryPath}
              onNavigate={setRequestedPath}
              controls={
                <IconButton
                  icon="create-new-folder"
                  label={t('newDirectory')}
                  isDisabled={!canWrite}
                  onPress={() => void createDirectory(directoryPath).then((path) => path && setRequestedPath(path))}
                />
              }
            />
          </>
        }
        ListEmptyComponent={renderEmpty()}
      />
    </Sheet>
  );
}

/** Returns a function that resolves to a writable directory, or `undefined` when the user backs out. */
export function usePickDirectory(): (options: PickerOptions) => Promise<string | undefined> {
  const openSheet = useOpenSheet();
  return (options) => openSheet<string>((closeSheet) => <DirectoryPicker {...options} closeSheet={closeSheet} />);
}

const styles = StyleSheet.create({ emptyText: { padding: SPACING.xl } });
