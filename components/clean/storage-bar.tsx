import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { ACCENT_COLORS, BORDER_WIDTH, LIGHT_THEME, ON_ACCENT_COLOR, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { listStorageSegments, type StorageSegment } from '@/lib/cleaner/storage-breakdown';
import type { Volume } from '@/lib/volumes/volume';

/** Keeps a small type visible beside one that is a thousand times larger. */
const MIN_SEGMENT_WIDTH = 8;
/** The alpha, in hex, with which a fill starts. */
const HIGHLIGHT_ALPHA = 'B0';

export function getSegmentColor({ type }: StorageSegment): string {
  // Installed apps take the accent of app packages, so installers need another to be told apart.
  if (type === 'app') return ACCENT_COLORS.yellow;
  return ACCENT_COLORS[FILE_APPEARANCES[type === 'installedApps' ? 'app' : type].accent];
}

interface StorageBarProps {
  volume: Volume;
  /** Without them, the used space is one segment. */
  segments: StorageSegment[] | undefined;
  height: number;
}

/** Decorative: the text beside it gives the figures. */
export function StorageBar({ volume, segments, height }: StorageBarProps): ReactElement {
  const styles = useStyles();
  const getShare = (sizeBytes: number): number => (100 * sizeBytes) / Math.max(volume.totalBytes, 1);
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {(segments ?? listStorageSegments(volume, []))
        .filter((segment) => segment.sizeBytes > 0)
        .map((segment) => (
          <View key={segment.type} style={[styles.segment, { flexGrow: getShare(segment.sizeBytes) }]}>
            <LinearGradient
              colors={[getSegmentColor(segment) + HIGHLIGHT_ALPHA, getSegmentColor(segment)]}
              style={StyleSheet.absoluteFill}
            />
          </View>
        ))}
      <View style={{ flexGrow: getShare(volume.freeBytes) }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  // The highlight is translucent, and would be a shadow over the dark theme's surface.
  segment: {
    flexBasis: MIN_SEGMENT_WIDTH,
    backgroundColor: LIGHT_THEME.colors.surface,
    borderRightWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
  },
}));
