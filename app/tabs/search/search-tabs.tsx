import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';

const TAB_NAMES = ['Recent', 'Favourites'] as const;
export type SearchTabName = (typeof TAB_NAMES)[number];

const TAB_ICONS = { Recent: 'schedule', Favourites: 'star' } as const;

const Tabs = createBottomTabNavigator<Record<SearchTabName, undefined>>();

function SearchTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.bar}>
      {TAB_NAMES.map((name, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`tab_${name}`)}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={TAB_ICONS[name]} size={18} color={color} />
            <Text variant="button" color={color}>
              {t(`tab_${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface SearchTabsProps {
  initialTab: SearchTabName;
  onChange(tabName: SearchTabName): void;
  panes: Record<SearchTabName, ReactElement>;
}

export function SearchTabs({ initialTab, onChange, panes }: SearchTabsProps): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={(barProps) => <SearchTabBar {...barProps} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} listeners={{ focus: () => onChange(name) }}>
          {() => panes[name]}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { marginHorizontal: SPACING.md },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    borderBottomWidth: BORDER_WIDTH.card,
    borderColor: colors.outlineVariant,
  },
  selectedTab: { borderColor: colors.outline },
}));
