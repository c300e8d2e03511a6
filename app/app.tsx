import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { FONT_ASSETS } from '@/constants/typography';
import type { NativeViews } from '@/contexts/native-views';
import type { Runtime } from '@/lib/runtime/runtime';

import { RootNavigator } from './navigation/root-navigator';
import { Providers } from './providers';
import { StartupFailure } from './startup-failure';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  runtimePromise: Promise<Runtime>;
  nativeViews: NativeViews;
  initialNavigationState?: InitialState;
}

export function App({ runtimePromise, nativeViews, initialNavigationState }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialIcons.font });
  const [startup, setStartup] = useState<{ runtime: Runtime } | { error: unknown }>();
  const isReady = startup !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    runtimePromise.then(
      (runtime) => setStartup({ runtime }),
      (error: unknown) => setStartup({ error }),
    );
  }, [runtimePromise]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if ('error' in startup) return <StartupFailure error={startup.error} />;
  return (
    <Providers runtime={startup.runtime} nativeViews={nativeViews}>
      <RootNavigator initialState={initialNavigationState} />
    </Providers>
  );
}
