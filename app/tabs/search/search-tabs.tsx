import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabList } from '@/components/tab-list';

const TAB_ICONS = { Recent: 'schedule', Favourites: 'star' } as const;
export type SearchTabName = keyof typeof TAB_ICONS;

const Tabs = createBottomTabNavigator<Record<SearchTabName, undefined>>();

interface SearchTabsProps {
  initialTab: SearchTabName;
  onChange(tabName: SearchTabName): void;
  panes: Record<SearchTabName, ReactElement>;
}

export function SearchTabs({ initialTab, onChange, panes }: SearchTabsProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={({ state, navigation }) => (
        <TabList
          variant="secondary"
          icons={TAB_ICONS}
          getLabel={(name) => t(`tab_${name}`)}
          selectedName={state.routeNames[state.index]}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {(Object.keys(panes) as SearchTabName[]).map((name) => (
        <Tabs.Screen key={name} name={name} listeners={{ focus: () => onChange(name) }}>
          {() => panes[name]}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
