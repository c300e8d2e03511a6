import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { FILE_APPEARANCES } from '@/components/files/file-appearance';
import { IconTile } from '@/components/ui/icon-tile';
import { ACCENT_COLORS, LIGHT_THEME, ON_ACCENT_COLOR } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';

const DRAWERS = [
  { x: 16, y: 16, fill: LIGHT_THEME.colors.surface },
  { x: 42, y: 74, fill: ACCENT_COLORS.yellow },
  { x: 16, y: 132, fill: LIGHT_THEME.colors.surface },
];

export function CupboardIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={180} height={206}>
        <Rect x={11} y={11} width={162} height={194} rx={8} fill={colors.onSurface} />
        <G stroke={ON_ACCENT_COLOR} strokeWidth={3.5}>
          <Rect x={2} y={2} width={162} height={194} rx={7} fill={colors.outline} />
          {DRAWERS.map((drawer) => (
            <G key={drawer.y}>
              <Rect {...drawer} width={134} height={49} rx={2} />
              <Rect x={drawer.x + 49} y={drawer.y + 22} width={36} height={5} rx={1} fill={ON_ACCENT_COLOR} />
            </G>
          ))}
        </G>
      </Svg>
      <IconTile {...FILE_APPEARANCES.pdf} style={styles.pdfTile} />
      <IconTile {...FILE_APPEARANCES.audio} style={styles.audioTile} />
      <IconTile {...FILE_APPEARANCES.image} style={styles.imageTile} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 300, alignSelf: 'center', alignItems: 'center' },
  pdfTile: { position: 'absolute', left: 0, top: 24, transform: [{ rotate: '-10deg' }] },
  audioTile: { position: 'absolute', left: 4, top: 124, transform: [{ rotate: '8deg' }] },
  imageTile: { position: 'absolute', right: -2, top: 4, transform: [{ rotate: '12deg' }] },
});
