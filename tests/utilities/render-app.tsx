import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import type { StackRoutes } from '@/hooks/use-navigation';
import type { Runtime } from '@/lib/runtime/runtime';

import type { TestPhone } from './test-phone';
import { testViews } from './test-views';

type Route = { [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] } }[keyof StackRoutes];

/** Renders the whole app on `phone` after its start-up tasks, with `route` above the tabs. */
export async function renderApp(phone: TestPhone, route?: Route, startedRuntime?: Runtime): Promise<Runtime> {
  const runtime = startedRuntime ?? (await phone.startTestRuntime());
  const routes = route?.name === 'Tabs' ? [route] : route && [{ name: 'Tabs' }, route];
  render(
    <App
      runtimePromise={Promise.resolve(runtime)}
      nativeViews={testViews}
      initialNavigationState={routes && { routes }}
    />,
  );
  await screen.findAllByRole(/button|tab/);
  return runtime;
}

/** Waits for the enabled control with this role and accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role: string | RegExp = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
