import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PlaybackControls } from '@/components/preview/playback-controls';
import { usePlayback } from '@/components/preview/use-playback';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFileInfo } from '@/hooks/use-file-previews';
import { getPreviewKind } from '@/lib/preview/preview-kind';
import type { PreviewSequence } from '@/lib/preview/preview-sequence';

import { MediaPage, type Size } from './media-page';

/** The page on screen and one on each side. */
const MOUNTED_PAGE_COUNT = 3;

interface MediaGalleryProps {
  sequence: PreviewSequence;
  onIndexChange(index: number): void;
}

/** Photos and videos, with pinch and double-tap zoom and a swipe between them. */
export function MediaGallery({ sequence: { paths, currentIndex }, onIndexChange }: MediaGalleryProps): ReactElement {
  const { t } = useTranslation('preview');
  const styles = useStyles();
  const galleryRef = useRef<GalleryRefType>(null);
  const [measuredFrame, setMeasuredFrame] = useState<Size>();
  const { width: windowWidth } = useWindowDimensions();
  const frame = measuredFrame ?? { width: windowWidth, height: windowWidth };
  const currentPath = paths[currentIndex];
  const { data: file } = useFileInfo(currentPath);
  const { playback, playerProps } = usePlayback(currentPath, true);
  const hasControls = file && getPreviewKind(file.name) === 'video' && !playback.hasFailed;

  function showPage(index: number): void {
    galleryRef.current?.setIndex(index);
    onIndexChange(index);
  }

  return (
    <>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => setMeasuredFrame({ width: layout.width, height: layout.height })}
      >
        <Gallery
          // The gallery keeps its own index, which a removed page would leave out of date.
          key={paths.length}
          ref={galleryRef}
          data={paths}
          keyExtractor={(path) => path}
          initialIndex={currentIndex}
          windowSize={MOUNTED_PAGE_COUNT}
          gap={SPACING.md}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
          renderItem={(path) =>
            path === currentPath ? (
              <MediaPage path={path} frame={frame} playerProps={playerProps} hasPlaybackFailed={playback.hasFailed} />
            ) : (
              <MediaPage path={path} frame={frame} />
            )
          }
        />
      </View>
      {hasControls && (
        <View style={styles.controls}>
          <PlaybackControls playback={playback} />
        </View>
      )}
      {paths.length > 1 && (
        <Row justify="space-between" style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('previousFile')}
            isDisabled={currentIndex === 0}
            onPress={() => showPage(currentIndex - 1)}
          />
          <Text aria-live="polite" variant="button" color="onSurfaceVariant">
            {t('position', { current: currentIndex + 1, total: paths.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('nextFile')}
            isDisabled={currentIndex === paths.length - 1}
            onPress={() => showPage(currentIndex + 1)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.surfaceVariant },
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  pager: { paddingHorizontal: SPACING.xs },
}));
