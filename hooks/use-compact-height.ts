import { useWindowDimensions } from 'react-native';

/** The upper bound of Material's compact height class. */
const COMPACT_HEIGHT_LIMIT = 480;

/** Returns whether the window is as short as that of a phone in landscape. */
export function useHasCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
