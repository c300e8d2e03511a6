import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AiModelsScreen } from '@/app/ai-models';
import { ArchiveScreen } from '@/app/archive';
import { cleanScreens } from '@/app/clean/screens';
import { nearbyScreens } from '@/app/nearby/screens';
import { OnboardingScreen } from '@/app/onboarding';
import { phoneStatusScreens } from '@/app/phone-status/screens';
import { PreviewScreen } from '@/app/preview';
import { RecorderScreen } from '@/app/recorder';
import { RemindersScreen } from '@/app/reminders';
import { ResultScreen } from '@/app/result';
import { settingsScreens } from '@/app/settings/screens';
import { TransfersScreen } from '@/app/transfers';
import { TrashScreen } from '@/app/trash';
import { DeferredMount } from '@/components/ui/deferred-mount';
import { SheetHost } from '@/components/ui/sheet-host';
import { useRuntime } from '@/contexts/runtime';
import { useTheme } from '@/contexts/theme';
import { useSettings } from '@/hooks/use-settings';

import { AppEvents } from './app-events';
import { serializeNavigationState } from './saved-state';
import { Stack } from './stack';
import { TabNavigator } from './tab-navigator';

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { services, lifecycle } = useRuntime();
  const { isDark, colors } = useTheme();
  const { isOnboarded } = useSettings();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  function saveState(state: NavigationState | undefined): void {
    if (state) lifecycle.runInBackground(() => services.instanceState.writeState(serializeNavigationState(state)));
  }

  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onStateChange={saveState}
      onReady={() => {
        SplashScreen.hide();
        lifecycle.startRuntime();
      }}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
          screenLayout={({ children }) => <DeferredMount>{children}</DeferredMount>}
        >
          {isOnboarded ? (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Result" component={ResultScreen} />
              <Stack.Screen name="Preview" component={PreviewScreen} />
              <Stack.Screen name="Archive" component={ArchiveScreen} />
              <Stack.Screen name="Transfers" component={TransfersScreen} />
              <Stack.Screen name="Trash" component={TrashScreen} />
              <Stack.Screen name="Recorder" component={RecorderScreen} />
              <Stack.Screen name="Reminders" component={RemindersScreen} />
              <Stack.Screen name="AiModels" component={AiModelsScreen} />
              {cleanScreens}
              {nearbyScreens}
              {phoneStatusScreens}
              {settingsScreens}
            </>
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
        </Stack.Navigator>
        {isOnboarded && <AppEvents />}
      </SheetHost>
    </NavigationContainer>
  );
}
