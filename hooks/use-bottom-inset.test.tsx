import { act, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from './use-bottom-inset';

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 250;

function InsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide'): void {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: KEYBOARD_HEIGHT } }));
}

// React Native loads Keyboard on first use, and it records events only from then on.
beforeAll(() => Keyboard.dismiss());

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.restoreAllMocks();
});

test('the inset follows the keyboard as it opens and closes', () => {
  const { result } = renderHook(useBottomInset, { wrapper: InsetsProvider });

  emitKeyboardEvent('keyboardDidShow');
  expect(result.current).toBe(INSETS.bottom + KEYBOARD_HEIGHT);
  emitKeyboardEvent('keyboardDidHide');
  expect(result.current).toBe(INSETS.bottom);
});

test('the inset includes a keyboard that was open before the component mounted', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({} as TextInput);
  emitKeyboardEvent('keyboardDidShow');

  const { result } = renderHook(useBottomInset, { wrapper: InsetsProvider });

  expect(result.current).toBe(INSETS.bottom + KEYBOARD_HEIGHT);
});

test('the inset ignores the keyboard of a destroyed activity, which has no focused input', () => {
  emitKeyboardEvent('keyboardDidShow');

  const { result } = renderHook(useBottomInset, { wrapper: InsetsProvider });

  expect(result.current).toBe(INSETS.bottom);
});
