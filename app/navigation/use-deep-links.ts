import { CommonActions, StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { parseDeepLink, type LinkTarget } from '@/lib/system-entry/deep-links';

function createNavigationAction(target: LinkTarget): NavigationAction {
  if ('screen' in target) return CommonActions.navigate(target.screen, undefined, { pop: true });
  return StackActions.popTo('Tabs', { screen: target.tab, params: 'params' in target ? target.params : undefined });
}

/** Opens the screen of the link that started the app, and of each link that arrives while it runs. */
export function useDeepLinks(): void {
  const { services, lifecycle } = useRuntime();
  const { linkSource } = services;
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url: string | null): void {
      const target = url && parseDeepLink(url);
      if (target) navigation.dispatch(createNavigationAction(target));
    }
    lifecycle.runInBackground(async () => openLink(await linkSource.takeLaunchLink()));
    return linkSource.subscribeToLinks(openLink);
  }, [lifecycle, linkSource, navigation]);
}
