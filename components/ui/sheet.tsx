import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { FadeIn, SlideIn } from './motion';
import { ScrollContent } from './screen';
import { Column } from './stack';
import { Text } from './text';

/** With less height than this above the keyboard, a subtitle would push a field or its error out of view. */
const COMPACT_HEIGHT = 400;

interface SheetProps {
  title: string;
  /** Shows `title` in its own letter case. */
  isFileName?: boolean;
  subtitle?: string;
  onDismiss(): void;
  /** Handles the Back button in place of `onDismiss`. */
  onBack?(): void;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a FlashList. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** A modal bottom sheet. Open it with useOpenSheet. */
export function Sheet({
  title,
  isFileName,
  subtitle,
  onDismiss,
  onBack = onDismiss,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const availableHeight = useWindowDimensions().height - top - bottomInset;
  const isKeyboardOpen = bottomInset > bottom;
  const isCompact = isKeyboardOpen && availableHeight < COMPACT_HEIGHT;
  const insetPadding = { paddingBottom: bottomInset, paddingLeft: left, paddingRight: right };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => onBack()}>
      <GestureHandlerRootView style={[styles.window, { paddingTop: top + (isCompact ? SPACING.sm : SPACING.xxl) }]}>
        <FadeIn style={[StyleSheet.absoluteFill, styles.scrim]} />
        <Pressable role="button" aria-label={t('close')} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
        <SlideIn style={[styles.sheet, isFullHeight && styles.fill, insetPadding]}>
          <Column gap="xs" style={styles.heading}>
            <Text role="heading" variant={isFileName ? 'leadStrong' : 'title'} numberOfLines={3}>
              {title}
            </Text>
            {Boolean(subtitle) && !isCompact && <Text color="onSurfaceVariant">{subtitle}</Text>}
          </Column>
          {isFullHeight && <View style={styles.fill}>{children}</View>}
          {!isFullHeight && children && <ScrollContent style={styles.scrollView}>{children}</ScrollContent>}
          {footer && <View style={styles.footer}>{footer}</View>}
        </SlideIn>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopWidth: BORDER_WIDTH.rule,
    borderColor: colors.outline,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md + SPACING.xs },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  footer: { gap: SPACING.ms, padding: SPACING.md, paddingBottom: SPACING.md + SPACING.xs },
}));
