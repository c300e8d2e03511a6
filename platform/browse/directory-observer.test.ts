import { directoryObserver } from './directory-observer';

const mockWatchedPaths = new Set<string>();

jest.mock('expo', () => ({
  requireNativeModule: () => ({
    addListener: () => ({ remove: () => undefined }),
    startWatching: (path: string) => mockWatchedPaths.add(path),
    stopWatching: (path: string) => mockWatchedPaths.delete(path),
  }),
}));

test('a directory stays watched until its last subscriber leaves', () => {
  const unsubscribeBrowse = directoryObserver.subscribeToDirectoryChanges('/Download', jest.fn());
  const unsubscribePicker = directoryObserver.subscribeToDirectoryChanges('/Download', jest.fn());
  unsubscribePicker();
  expect([...mockWatchedPaths]).toEqual(['/Download']);
  unsubscribeBrowse();
  expect([...mockWatchedPaths]).toEqual([]);
});
