import { useNavigation, type NavigationAction, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import { useDismissSheets } from '@/contexts/sheets';

import type { CleanRoutes } from './routes/clean';
import type { DeviceRoutes } from './routes/device';
import type { NearbyRoutes } from './routes/nearby';
import type { RequestRoutes } from './routes/request';

export type TabRoutes = {
  /** `text` prefills the composer and `listen` starts voice input. */
  Ask: { text?: string; listen?: boolean } | undefined;
  /** `revealedPath` opens its parent directory, scrolled to it. The screen reports its directory in `shownPath`. */
  Browse: { directoryPath?: string; revealedPath?: string; shownPath?: string } | undefined;
  Search: undefined;
  Clean: undefined;
  More: undefined;
};

export type StackRoutes = RequestRoutes &
  CleanRoutes &
  DeviceRoutes &
  NearbyRoutes & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    /** `siblingPaths` are the files between which the user can swipe, `path` included. */
    Preview: { path: string; siblingPaths?: string[] };
    Archive: { path: string };
    Transfers: undefined;
    Trash: undefined;
    Recorder: undefined;
    Reminders: undefined;
    AiModels: undefined;
  };

export type StackScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, RouteName>;

/** Use `popTo('Tabs', { screen })` to reach a tab: `navigate` would push a second tab navigator. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** For navigation that a link, a notification or another app starts, when an open sheet would cover the new screen. */
export function useDispatchExternalAction(): (action: NavigationAction) => void {
  const navigation = useNavigation();
  const dismissSheets = useDismissSheets();
  return useCallback(
    (action) => {
      dismissSheets();
      navigation.dispatch(action);
    },
    [dismissSheets, navigation],
  );
}
