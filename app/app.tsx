import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { InitialState } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { DeferredMount } from '@/components/ui/deferred-mount';
import { FONT_ASSETS } from '@/constants/typography';
import type { NativeViews } from '@/contexts/native-views';
import type { Runtime } from '@/lib/runtime/runtime';

import { FailureScreen } from './failure-screen';
import { RootNavigator } from './navigation/root-navigator';
import { parseNavigationState } from './navigation/saved-state';
import { Providers } from './providers';

// RootNavigator or FailureScreen hides it.
void SplashScreen.preventAutoHideAsync();

/** An uncaught rendering error would end the process, and with it a running transfer. */
function renderFailure({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen error={error} onRetry={resetErrorBoundary} />;
}

interface Startup {
  runtime: Runtime;
  /** Set when Android has recreated the activity. */
  restoredState?: InitialState;
}

async function loadStartup(runtimePromise: Promise<Runtime>): Promise<Startup> {
  const runtime = await runtimePromise;
  return { runtime, restoredState: parseNavigationState(await runtime.services.instanceState.readState()) };
}

interface AppProps {
  runtimePromise: Promise<Runtime>;
  nativeViews: NativeViews;
  initialNavigationState?: InitialState;
}

export function App({ runtimePromise, nativeViews, initialNavigationState }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialIcons.font });
  const [startup, setStartup] = useState<Startup | { error: unknown }>();

  useEffect(() => {
    loadStartup(runtimePromise).then(setStartup, (error: unknown) => setStartup({ error }));
  }, [runtimePromise]);

  if (!startup || !(areFontsLoaded || fontError)) return null;
  // The runtime is created once per JavaScript instance, so another attempt needs a new instance.
  if ('error' in startup) return <FailureScreen error={startup.error} onRetry={() => void reloadAppAsync()} />;
  const { runtime, restoredState } = startup;
  return (
    // The restored screen may be the one that failed, so a retry starts on Ask.
    <ErrorBoundary fallbackRender={renderFailure} onError={() => setStartup({ runtime })}>
      <Providers runtime={runtime} nativeViews={nativeViews}>
        <DeferredMount>
          <RootNavigator initialState={restoredState ?? initialNavigationState} />
        </DeferredMount>
      </Providers>
    </ErrorBoundary>
  );
}
