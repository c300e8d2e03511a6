import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { TILE_SIZE } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { ACCENT_COLORS, BORDER_WIDTH, DURATION_MS, ON_ACCENT_COLOR, RADIUS } from '@/constants/theme';
import { useDurationSeconds, useThumbnailUri } from '@/hooks/use-file-previews';
import type { FileInfo } from '@/lib/files/file-info';
import { getFileCategory } from '@/lib/files/file-types';
import { isHiddenName } from '@/lib/files/paths';
import { formatClock } from '@/lib/preview/format-clock';

import { getFileAppearance } from './file-appearance';

/** The side length that icons are scaled for when the parent sets the size. */
const NOMINAL_FILL_SIZE = 68;
const DURATION_HEIGHT = 12;

interface FileThumbnailProps {
  file: FileInfo;
  /** The side length. `fill` is a square as wide as its parent. */
  size?: number | 'fill';
}

/**
 * The tile of the file's type, covered by a photo, a video frame, a first page or an app icon once that has loaded.
 * Its corner shows the duration of a video or audio file.
 */
export function FileThumbnail({ file, size = TILE_SIZE }: FileThumbnailProps): ReactElement {
  const uri = useThumbnailUri(file);
  const durationSeconds = useDurationSeconds(file);
  const fadeDurationMs = useReducedMotion() ? 0 : DURATION_MS.fast;
  const { icon, accent } = getFileAppearance(file);
  const category = getFileCategory(file.name);
  const backgroundColor = ACCENT_COLORS[accent];
  const sideLength = size === 'fill' ? NOMINAL_FILL_SIZE : size;

  function renderCorner(): ReactElement | null {
    if (durationSeconds) {
      return (
        <Text variant="tiny" color="onAccent" allowFontScaling={false} numberOfLines={1} style={styles.duration}>
          {formatClock(durationSeconds)}
        </Text>
      );
    }
    if (!uri || (category !== 'video' && category !== 'pdf')) return null;
    return (
      <Icon name={category === 'video' ? 'play-arrow' : icon} size={Math.round(sideLength * 0.3)} color="onAccent" />
    );
  }

  const corner = renderCorner();
  return (
    <View
      style={[
        styles.tile,
        { width: size === 'fill' ? '100%' : size, backgroundColor },
        !uri && corner && styles.aboveCorner,
        isHiddenName(file.name) && styles.dimmed,
      ]}
    >
      {uri ? (
        <Image
          aria-hidden
          testID={`thumbnail-${file.name}`}
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          loading="eager"
          transition={fadeDurationMs}
          contentPosition={category === 'pdf' ? 'top' : 'center'}
          style={category === 'app' ? styles.appIcon : StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={Math.round(sideLength * 0.52)} color="onAccent" />
      )}
      {corner && <View style={[styles.corner, { backgroundColor }]}>{corner}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderRadius: RADIUS.control,
  },
  aboveCorner: { paddingBottom: DURATION_HEIGHT },
  duration: { fontSize: 10, lineHeight: DURATION_HEIGHT, paddingHorizontal: 1 },
  dimmed: { opacity: 0.5 },
  appIcon: { width: '76%', height: '76%' },
  corner: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    padding: 1,
    borderTopWidth: BORDER_WIDTH.control,
    borderRightWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderTopRightRadius: RADIUS.control,
  },
});
