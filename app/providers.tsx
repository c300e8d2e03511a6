import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarHost } from '@/components/ui/snackbar-host';
import { NativeViewsContext, type NativeViews } from '@/contexts/native-views';
import { RuntimeContext } from '@/contexts/runtime';
import type { Runtime } from '@/lib/runtime/runtime';

import { ThemeProvider } from './theme-provider';
import { VolumesProvider } from './volumes-provider';

function createQueryClient(): QueryClient {
  // Every query is local, so none waits for a network and a retry would only repeat its failure.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });
}

interface ProvidersProps {
  runtime: Runtime;
  nativeViews: NativeViews;
  children: ReactNode;
}

export function Providers({ runtime, nativeViews, children }: ProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      runtime.services.appEnvironment.subscribeToForegroundChanges((isInForeground) =>
        focusManager.setFocused(isInForeground),
      ),
    [runtime],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <NativeViewsContext value={nativeViews}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={runtime.localization.i18n}>
                <ThemeProvider>
                  <VolumesProvider>
                    <SnackbarHost>{children}</SnackbarHost>
                  </VolumesProvider>
                </ThemeProvider>
              </I18nextProvider>
            </QueryClientProvider>
          </NativeViewsContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
