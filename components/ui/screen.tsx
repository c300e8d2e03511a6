import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { FooterHeightContext } from '@/contexts/snackbar';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { DeferredMount } from './deferred-mount';

interface ScreenProps {
  /** A Header, the TabBar, or a bar that replaces them during a selection. */
  header?: ReactNode;
  /** Stays at the bottom edge, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const reportHeight = use(FooterHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isFocused) reportHeight(height);
  }, [isFocused, height, reportHeight]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}

/** The frame of every screen: it starts at the top of the window and keeps clear of system bars and the keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomInset();
  return (
    <View style={styles.fill}>
      {header}
      <View
        style={[
          styles.fill,
          { paddingTop: header ? 0 : top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.fill}>
          <DeferredMount>{children}</DeferredMount>
        </View>
        <Footer>{footer}</Footer>
      </View>
    </View>
  );
}

/** Scrolling content with the standard padding and gap. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.padded, contentContainerStyle]}
    />
  );
}

/** Fixed content with the standard padding and gap, such as the buttons of a footer. */
export function Padded({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.padded}>{children}</View>;
}

/** Cancels the side padding of ScrollContent or Sheet, for ListRows. */
export function FullBleed({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.fullBleed}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { gap: SPACING.md, padding: SPACING.md },
  fullBleed: { marginHorizontal: -SPACING.md },
});
