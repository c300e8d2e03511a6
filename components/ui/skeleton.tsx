import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, ROW_HEIGHT, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { TILE_SIZE } from './icon-tile';
import { Pulse } from './motion';

const TITLE_WIDTHS = ['72%', '54%', '84%', '62%'] as const;
const GRID_CAPTION_HEIGHT = 45;

export function SkeletonRow({ rowIndex = 0 }: { rowIndex?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.block, styles.tile]} />
      <View style={styles.lines}>
        <View style={[styles.block, { width: TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length] }]} />
        <View style={[styles.block, styles.subtitle]} />
      </View>
    </View>
  );
}

/** A grid cell as wide as its parent. */
export function SkeletonTile(): ReactElement {
  const styles = useStyles();
  return <View style={styles.gridTile} />;
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <SkeletonRow key={rowIndex} rowIndex={rowIndex} />
      ))}
    </Pulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    height: ROW_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  block: { height: 14, borderRadius: RADIUS.control, backgroundColor: colors.outlineVariant },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  lines: { flex: 1, gap: SPACING.sm },
  gridTile: {
    aspectRatio: 1,
    margin: SPACING.xs,
    marginBottom: GRID_CAPTION_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: colors.outlineVariant,
  },
  subtitle: { width: '36%', height: 10 },
}));
