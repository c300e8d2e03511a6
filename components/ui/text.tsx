import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { ON_ACCENT_COLOR, type ColorName, type Theme } from '@/constants/theme';
import { getFontStyle, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/contexts/theme';

export type ContentColor = ColorName | 'onAccent';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  isCentered?: boolean;
}

export function resolveColor(theme: Theme, color: ContentColor): string {
  return color === 'onAccent' ? ON_ACCENT_COLOR : theme.colors[color];
}

function getPlainText(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) => (isValidElement<NativeTextProps>(child) ? getPlainText(child.props.children) : String(child)))
    .join('');
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  children,
  'aria-live': liveRegion,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <PaperText
      {...textProps}
      // On Android only View reads aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      style={[
        getFontStyle(variant, getPlainText(children)),
        { color: resolveColor(theme, color), textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}
