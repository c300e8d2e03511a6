import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { ACCENT_COLORS, ON_ACCENT_COLOR } from '@/constants/theme';
import { splitAtMatches } from '@/lib/browse/highlight-matches';

/** Inline text, for use inside a Text, with the words of `searchText` marked. */
export function HighlightedText({ searchText, children }: { searchText?: string; children: string }): ReactElement {
  if (!searchText) return <>{children}</>;
  return (
    <>
      {splitAtMatches(children, searchText).map(({ text, isMatch }, segmentIndex) => (
        <NativeText key={segmentIndex} style={isMatch && styles.match}>
          {text}
        </NativeText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ match: { color: ON_ACCENT_COLOR, backgroundColor: ACCENT_COLORS.yellow } });
