import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HEADER_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { usePlayHaptic } from '@/hooks/use-haptics';
import type { TabRoutes } from '@/hooks/use-navigation';

import { TopBar } from './ui/header';
import { Icon, type IconName } from './ui/icon';
import { Row } from './ui/stack';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

const TABS: { name: keyof TabRoutes; icon: IconName }[] = [
  { name: 'Ask', icon: 'chat-bubble' },
  { name: 'Browse', icon: 'folder' },
  { name: 'Search', icon: 'search' },
  { name: 'Clean', icon: 'cleaning-services' },
  { name: 'More', icon: 'apps' },
];

/** The `header` of a tab's Screen. Each tab draws it, so that a selection bar can take its place. */
export function TabBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const currentName = useRoute().name;
  const playHaptic = usePlayHaptic();
  return (
    <TopBar>
      <Row isFlexible role="tablist" align="stretch">
        {TABS.map(({ name, icon }) => {
          const isSelected = name === currentName;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`tab_${name}`)}
              style={[styles.tab, isSelected && styles.selectedTab]}
              onPress={() => {
                playHaptic('tap');
                navigation.navigate(name);
              }}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="overline"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {t(`tab_${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </TopBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    minHeight: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  label: { letterSpacing: 0 },
  selectedTab: { backgroundColor: colors.primaryContainer },
}));
