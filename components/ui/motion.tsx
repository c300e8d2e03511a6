import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, SPACING } from '@/constants/theme';

const SLIDE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: SPACING.xl }] } },
  animationDuration: DURATION_MS.normal,
  animationTimingFunction: 'ease-out',
} as const;

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: DURATION_MS.normal } as const;

const PULSE = {
  animationName: { to: { opacity: 0.4 } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Slides up when it mounts, unless the user has reduced motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  return <Animated.View {...viewProps} style={[style, useReducedMotion() ? undefined : SLIDE_IN]} />;
}

/** Fades in when it mounts, unless the user has reduced motion. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactElement {
  return <Animated.View {...viewProps} style={[style, useReducedMotion() ? undefined : FADE_IN]} />;
}

interface TransitionProps extends ViewProps {
  property: 'transform' | 'width';
}

/** Animates each change of the style `property`, unless the user has reduced motion. */
export function Transition({ property, style, ...viewProps }: TransitionProps): ReactElement {
  const transition = { transitionProperty: property, transitionDuration: DURATION_MS.fast };
  return <Animated.View {...viewProps} style={[style, useReducedMotion() ? undefined : transition]} />;
}

/** Fades in and out while mounted, unless the user has reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  return <Animated.View {...viewProps} style={[style, useReducedMotion() ? undefined : PULSE]} />;
}
