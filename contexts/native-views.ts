import { createRequiredContext } from './create-required-context';

/** Views that only a phone can draw. Each entry point hands its own to App. */
export type NativeViews = object;

export const [NativeViewsContext, useNativeViews] = createRequiredContext<NativeViews>('NativeViewsContext');
