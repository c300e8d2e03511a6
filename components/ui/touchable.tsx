import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?(): void;
  onLongPress?(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with a ripple. Its role is `button` unless another is given. */
export function Touchable({ children, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" {...pressableProps} onPress={onPress && (() => onPress())}>
      <>{children}</>
    </TouchableRipple>
  );
}
