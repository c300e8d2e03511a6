import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
// A screen appears together with its content, so a test can read both once it has found one. The flows run the real ones.
jest.mock('@/components/ui/deferred-mount', () => ({ DeferredMount: ({ children }) => children }));
jest.mock('@/hooks/use-queued-value', () => ({ useQueuedValue: (value) => value }));
// Jest has no layout engine, so FlashList gets the sizes of a tall phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  // The rows start below a header, so a sticky row is not drawn a second time at the top.
  measureFirstChildLayout: () => ({ x: 0, y: 100, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// The first render of a test file includes a cold Babel transform.
configure({ asyncUtilTimeout: 30_000 });

// Real files and SQLite answer outside act(), so React renders those updates on its own scheduler, as on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Cache expiry timers would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeout) => clearTimeout(timeout as number),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (interval) => clearInterval(interval as number),
});
