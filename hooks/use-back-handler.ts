import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { BackHandler } from 'react-native';

/** Handles the system Back button while `isEnabled` and the screen is focused. The last one enabled goes first. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  // A restored screen mounts with NavigationContainer, whose handler would otherwise be the later one and go first.
  const [hasMounted, markMounted] = useReducer(() => true, false);
  useEffect(() => markMounted(), []);
  const isActive = isEnabled && isFocused && hasMounted;
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
