import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/theme';

import { resolveColor, type ContentColor } from './text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** A decorative icon: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={resolveColor(useTheme(), color)} />;
}
