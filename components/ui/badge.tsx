import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, SPACING, type AccentName } from '@/constants/theme';

import { Text } from './text';

export function Badge({ label, accent = 'yellow' }: { label: string; accent?: AccentName }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: ACCENT_COLORS[accent] }]}>
      <Text variant="overline" color="onAccent" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: 2 } });
