import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AskScreen } from '@/app/tabs/ask';
import { BrowseScreen } from '@/app/tabs/browse';
import { CleanScreen } from '@/app/tabs/clean';
import { MoreScreen } from '@/app/tabs/more';
import { SearchScreen } from '@/app/tabs/search';
import type { TabRoutes } from '@/hooks/use-navigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

/** Each screen draws TabBar as its header. */
export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false, tabBarPosition: 'top' }}>
      <Tabs.Screen name="Ask" component={AskScreen} />
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Clean" component={CleanScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
