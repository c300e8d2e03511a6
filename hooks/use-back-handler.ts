import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the system Back button while `isEnabled` and the screen is focused. The last one enabled goes first. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
