import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { ListRow, type ListRowProps } from './list-row';
import { Transition } from './motion';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      lineCount={3}
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Transition property="transform" style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 3,
    borderWidth: BORDER_WIDTH.control,
    borderColor: colors.onSurface,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: 2,
    backgroundColor: colors.onSurfaceVariant,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { backgroundColor: colors.onPrimary, transform: [{ translateX: 20 }] },
}));
