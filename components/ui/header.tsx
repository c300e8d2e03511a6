import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, HEADER_HEIGHT, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

/** At 360 dp, a larger one-word title would not fit beside three controls. */
export const MAX_TITLE_FONT_SCALE = 1.1;

/** The band under the status bar, closed by the blue rule. Headers and the tab bar share it. */
export function TopBar({ isHighlighted, children }: { isHighlighted?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        isHighlighted && styles.highlighted,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

export interface HeaderProps {
  title: string;
  /** Shows `title` in its own letter case. */
  isFileName?: boolean;
  controls?: ReactNode;
  /** Replaces the default, which leaves the screen. */
  onBack?(): void;
}

export function Header({ title, isFileName, controls, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <TopBar>
      <Row isFlexible style={styles.header}>
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack ?? navigation.goBack} />
        <Text
          testID="header-title"
          role="heading"
          variant={isFileName ? 'labelStrong' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {controls}
      </Row>
    </TopBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: BORDER_WIDTH.rule, borderColor: colors.outline, backgroundColor: colors.background },
  highlighted: { backgroundColor: colors.primaryContainer },
  content: { minHeight: HEADER_HEIGHT },
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1, padding: SPACING.xs },
}));
