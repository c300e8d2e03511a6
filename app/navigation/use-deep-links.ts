import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useDispatchExternalAction } from '@/hooks/use-navigation';
import { parseDeepLink, type LinkTarget } from '@/lib/system-entry/deep-links';

function createNavigationAction(target: LinkTarget): NavigationAction {
  if ('screen' in target) return CommonActions.navigate(target.screen, undefined, { pop: true });
  return StackActions.popTo('Tabs', { screen: target.tab, params: 'params' in target ? target.params : undefined });
}

/** Opens the screen of the link that started the app, and of each link that arrives while it runs. */
export function useDeepLinks(): void {
  const { services, lifecycle } = useRuntime();
  const { linkSource } = services;
  const dispatchExternalAction = useDispatchExternalAction();

  useEffect(() => {
    function openLink(url: string | null): void {
      const target = url && parseDeepLink(url);
      if (target) dispatchExternalAction(createNavigationAction(target));
    }
    lifecycle.runInBackground(async () => openLink(await linkSource.takeLaunchLink()));
    return linkSource.subscribeToLinks(openLink);
  }, [dispatchExternalAction, lifecycle, linkSource]);
}
