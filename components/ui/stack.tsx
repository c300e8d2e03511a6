import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  // Android would flatten a live region away, and TalkBack would announce nothing.
  const isCollapsable = viewProps['aria-live'] === undefined;
  return (
    <View collapsable={isCollapsable} {...viewProps} style={[layout, isFlexible && { flex: 1, minWidth: 0 }, style]} />
  );
}

export function Row({ align = 'center', wraps, style, ...stackProps }: StackProps & { wraps?: boolean }): ReactElement {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
