import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ACCENT_COLORS, BORDER_WIDTH, ON_ACCENT_COLOR, RADIUS, type AccentName } from '@/constants/theme';

import { Icon, type IconName } from './icon';

export const TILE_SIZE = 46;

export interface IconTileProps {
  icon: IconName;
  accent: AccentName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconTile({ icon, accent, size = TILE_SIZE, style }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: ACCENT_COLORS[accent] }, style]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderRadius: RADIUS.control,
  },
});
