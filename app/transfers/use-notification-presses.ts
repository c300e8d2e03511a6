import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';

/** Opens the screen of a pressed notification, also when the press started the app. */
export function useNotificationPresses(): void {
  const { services, lifecycle } = useRuntime();
  const navigation = useStackNavigation();
  useEffect(() => {
    async function openPressedScreen(): Promise<void> {
      const screen = await services.notifications.takePressedScreen();
      if (screen) navigation.navigate(screen);
    }
    lifecycle.runInBackground(openPressedScreen);
    return services.notifications.subscribeToNotificationEvents(({ type }) => {
      if (type === 'press') lifecycle.runInBackground(openPressedScreen);
    });
  }, [lifecycle, navigation, services]);
}
