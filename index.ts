import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createRuntime } from '@/lib/runtime/runtime';
import { createAndroidServices } from '@/platform/create-android-services';
import { registerOperationsTasks } from '@/platform/operations/register-tasks';
import { androidViews } from '@/platform/preview/native-views';
import { registerSystemEntryTasks } from '@/platform/system-entry/register-tasks';

const runtimePromise = createRuntime(createAndroidServices());

registerOperationsTasks(runtimePromise);
registerSystemEntryTasks(runtimePromise);
registerRootComponent(() => createElement(App, { runtimePromise, nativeViews: androidViews }));
