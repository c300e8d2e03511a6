import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { useFileActions } from '@/components/files/use-file-actions';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Padded, Screen } from '@/components/ui/screen';
import { useRuntime } from '@/contexts/runtime';
import { useHasCompactHeight } from '@/hooks/use-compact-height';
import { useFileInfo } from '@/hooks/use-file-previews';
import { useStackNavigation, type StackScreenProps } from '@/hooks/use-navigation';
import { useVolumes } from '@/hooks/use-storage';
import { getBaseName } from '@/lib/files/paths';
import { getPreviewKind } from '@/lib/preview/preview-kind';
import { applyPathChanges, type PreviewSequence } from '@/lib/preview/preview-sequence';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { FileContent } from './file-content';
import { MediaGallery } from './media-gallery';
import { PreviewFooter } from './preview-footer';

interface PreviewProps {
  sequence: PreviewSequence;
  onIndexChange(index: number): void;
}

function Preview({ sequence, onIndexChange }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showFileMenu } = useFileActions();
  const path = sequence.paths[sequence.currentIndex];
  const name = getBaseName(path);
  const { data: file } = useFileInfo(path);
  // A file from the media picker is a copy in the app's cache, on no volume. It has no menu.
  const volume = findVolumeOfPath(useVolumes(), path);
  // In a short window the file gets the footer's room. The menu has the same actions.
  const hasFooter = !useHasCompactHeight() || !volume;
  const isMedia = ['image', 'video'].includes(getPreviewKind(name));
  const menuButton = file && volume && (
    <IconButton icon="more-vert" label={t('moreActionsFor', { name })} onPress={() => showFileMenu(file)} />
  );
  const content = isMedia ? (
    <MediaGallery sequence={sequence} onIndexChange={onIndexChange} />
  ) : (
    <FileContent key={path} path={path} />
  );
  const backButton = (
    <Padded>
      <Button label={t('back')} onPress={navigation.goBack} />
    </Padded>
  );
  return (
    <Screen
      header={<Header title={name} isFileName controls={menuButton} />}
      footer={file === null ? backButton : hasFooter && <PreviewFooter path={path} file={file} volume={volume} />}
    >
      {volume ? <AccessGate>{content}</AccessGate> : content}
    </Screen>
  );
}

/** Follows the files through a rename or a move, and closes when the last of them has been trashed. */
export function PreviewScreen({ navigation, route }: StackScreenProps<'Preview'>): ReactElement | null {
  const { fileIndex } = useRuntime();
  const [sequence, setSequence] = useState<PreviewSequence>(() => {
    const { path, siblingPaths = [] } = route.params;
    const paths = siblingPaths.includes(path) ? siblingPaths : [path];
    return { paths, currentIndex: paths.indexOf(path) };
  });
  const isEmpty = sequence.paths.length === 0;
  const currentPath = sequence.paths[sequence.currentIndex];

  useEffect(
    () => fileIndex.subscribeToChanges((changes) => setSequence((current) => applyPathChanges(current, changes))),
    [fileIndex],
  );
  useEffect(() => {
    if (isEmpty) navigation.goBack();
    // The navigation state is what outlives the process.
    else navigation.setParams({ path: currentPath });
  }, [currentPath, isEmpty, navigation]);

  if (isEmpty) return null;
  return (
    <Preview
      sequence={sequence}
      onIndexChange={(currentIndex) => setSequence((current) => ({ ...current, currentIndex }))}
    />
  );
}
