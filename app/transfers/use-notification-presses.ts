import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useDispatchExternalAction } from '@/hooks/use-navigation';

/** Opens the screen of a pressed notification, also when the press started the app. */
export function useNotificationPresses(): void {
  const { services, lifecycle } = useRuntime();
  const dispatchAction = useDispatchExternalAction();
  useEffect(() => {
    async function openPressedScreen(): Promise<void> {
      const screen = await services.notifications.takePressedScreen();
      if (screen) dispatchAction(CommonActions.navigate(screen));
    }
    lifecycle.runInBackground(openPressedScreen);
    return services.notifications.subscribeToNotificationEvents(({ type }) => {
      if (type === 'press') lifecycle.runInBackground(openPressedScreen);
    });
  }, [dispatchAction, lifecycle, services]);
}
