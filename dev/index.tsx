import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/app/app';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';

import { connectToPhone } from './browser/connect-to-phone';
import { keepHiddenScreensLaidOut } from './browser/keep-hidden-screens-laid-out';
import { showSystemDialog } from './browser/show-system-dialog';
import { browserViews } from './browser/views';

async function createPreviewRuntime(): Promise<Runtime> {
  const { services, callPhone, hasPendingCalls } = await connectToPhone();
  await callPhone('systemUi.setDialogHandler', showSystemDialog);
  const runtime = await createRuntime(services);
  // Playwright and the browser console drive the simulated phone through this global.
  Object.assign(globalThis, { almari: { callPhone, hasPendingCalls, runtime } });
  return runtime;
}

const runtimePromise = createPreviewRuntime();

keepHiddenScreensLaidOut();
registerRootComponent(() => <App runtimePromise={runtimePromise} nativeViews={browserViews} />);
