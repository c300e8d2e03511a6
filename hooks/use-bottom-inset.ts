import { useEffect, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function getOpenKeyboardHeight(): number {
  // isVisible stays true after an activity is destroyed with its keyboard open.
  const isOpen = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput() !== null;
  return isOpen ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * Returns the height that the navigation bar and the keyboard cover, since an edge-to-edge window is not resized for
 * either. KeyboardAvoidingView would miss a keyboard that is already open when it mounts.
 */
export function useBottomInset(): number {
  const [keyboardHeight, setKeyboardHeight] = useState(getOpenKeyboardHeight);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboardHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android reports the keyboard's height above the navigation bar.
  return useSafeAreaInsets().bottom + keyboardHeight;
}
