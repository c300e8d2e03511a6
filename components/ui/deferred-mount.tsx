import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a render that React splits into short tasks, and shows `placeholder` until then. Navigation,
 * query results and FlashList all render synchronously, which would mount a whole screen in one task.
 */
export function DeferredMount({ placeholder, children }: { placeholder?: ReactNode; children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
