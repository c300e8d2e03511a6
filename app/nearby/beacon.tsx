import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconTileProps } from '@/components/ui/icon-tile';
import { Pulse } from '@/components/ui/motion';
import { Column } from '@/components/ui/stack';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { Headline } from './headline';

interface BeaconProps extends Pick<IconTileProps, 'icon' | 'accent'> {
  title: string;
  message: string;
  children?: ReactNode;
}

/** A tile inside pulsing frames, for the states in which the phone waits for another one. */
export function Beacon({ title, message, children, ...tile }: BeaconProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="ms" justify="center" style={styles.container}>
      <View style={styles.emblem}>
        <Pulse style={[StyleSheet.absoluteFill, styles.outerFrame]}>
          <View style={styles.innerFrame} />
        </Pulse>
        <IconTile {...tile} size={88} style={styles.tile} />
      </View>
      <Headline title={title} message={message} />
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  emblem: { alignSelf: 'center', padding: SPACING.xxl, marginBottom: SPACING.sm },
  outerFrame: {
    padding: SPACING.lg - BORDER_WIDTH.control,
    borderWidth: BORDER_WIDTH.control,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.sheet,
  },
  innerFrame: {
    flex: 1,
    borderWidth: BORDER_WIDTH.card,
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryContainer,
  },
  tile: { borderWidth: BORDER_WIDTH.card, borderRadius: RADIUS.card },
}));
