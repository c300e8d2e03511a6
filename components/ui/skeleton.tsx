import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, ROW_HEIGHT, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { TILE_SIZE } from './icon-tile';
import { Pulse } from './motion';
import { Column, Row } from './stack';

const TITLE_WIDTHS = ['72%', '54%', '84%', '62%'] as const;

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pulse accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="ms" style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <Column isFlexible gap="sm">
            <View style={[styles.block, { width: TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length] }]} />
            <View style={[styles.block, styles.subtitle]} />
          </Column>
        </Row>
      ))}
    </Pulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { height: ROW_HEIGHT, paddingHorizontal: SPACING.md },
  block: { height: 14, borderRadius: RADIUS.control, backgroundColor: colors.outlineVariant },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  subtitle: { width: '36%', height: 10 },
}));
