import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetRepresentation } from 'react-native-android-widget';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import type { Runtime } from '@/lib/runtime/runtime';
import { WIDGET_NAMES, type WidgetName } from '@/lib/services/system-entry/system-shortcuts';
import { createWidgetLayout } from '@/lib/system-entry/widget-layouts';

import { renderWidgetNode } from './render-widget-node';

/** Android chooses between the two pictures, so a widget follows the system theme while the app is closed. */
function renderWidget(widgetName: WidgetName, { localization, storageMonitor }: Runtime): WidgetRepresentation {
  const { locale, formatters } = localization.store.getState();
  const t = localization.i18n.getFixedT(locale, 'widgets');
  const [internalVolume] = storageMonitor.store.getState().volumes;
  const [light, dark] = [LIGHT_THEME, DARK_THEME].map(({ colors }) =>
    renderWidgetNode(createWidgetLayout(widgetName, { t, formatters, colors, internalVolume })),
  );
  return { light, dark };
}

async function updateWidgets(runtime: Runtime): Promise<void> {
  await runtime.storageMonitor.refreshState();
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({ widgetName, renderWidget: () => renderWidget(widgetName, runtime) });
  }
}

/** Draws a widget when the launcher asks for it, and all widgets when the user leaves the app. */
export function registerSystemEntryTasks(runtimePromise: Promise<Runtime>): void {
  registerWidgetTaskHandler(async (task) => {
    const runtime = await runtimePromise;
    await runtime.storageMonitor.refreshState();
    task.renderWidget(renderWidget(task.widgetInfo.widgetName as WidgetName, runtime));
  });

  runtimePromise.then(
    (runtime) =>
      runtime.services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
        if (!isInForeground) runtime.lifecycle.runInBackground(() => updateWidgets(runtime));
      }),
    // App shows the start-up failure.
    () => undefined,
  );
}
