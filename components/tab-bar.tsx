import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabRoutes } from '@/hooks/use-navigation';

import { TabList } from './tab-list';
import { TopBar } from './ui/header';
import type { IconName } from './ui/icon';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Ask: 'chat-bubble',
  Browse: 'folder',
  Search: 'search',
  Clean: 'cleaning-services',
  More: 'apps',
};

/** The `header` of a tab's Screen. Each tab draws it, so that a selection bar can take its place. */
export function TabBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  return (
    <TopBar>
      <TabList
        variant="primary"
        icons={TAB_ICONS}
        getLabel={(name) => t(`tab_${name}`)}
        selectedName={useRoute().name}
        // `merge` keeps the restored params of a tab that has not mounted yet.
        onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
      />
    </TopBar>
  );
}
