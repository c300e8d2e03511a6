import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useNearbyEvents } from '@/app/nearby/use-nearby-events';
import { useWakePhraseEvents } from '@/app/recorder/use-wake-phrase-events';
import { useNotificationPresses } from '@/app/transfers/use-notification-presses';
import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useFormatters } from '@/hooks/use-locale';

import { useDeepLinks } from './use-deep-links';

function useBackgroundErrors(): void {
  const { store } = useRuntime().lifecycle;
  const { backgroundError } = useStore(store);
  const showSnackbar = useShowSnackbar();
  const { formatErrorDetails } = useFormatters();
  useEffect(() => {
    if (!backgroundError) return;
    showSnackbar({ text: formatErrorDetails(backgroundError) });
    store.setState({ backgroundError: null });
  }, [backgroundError, formatErrorDetails, showSnackbar, store]);
}

/** Reacts to events that can arrive on any screen. */
export function AppEvents(): null {
  useBackgroundErrors();
  useDeepLinks();
  useNearbyEvents();
  useNotificationPresses();
  useWakePhraseEvents();
  return null;
}
