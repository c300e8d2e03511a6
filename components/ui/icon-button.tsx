import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import type { ContentColor } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ContentColor;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.35 },
});
