import { createDataUri } from '@/dev/stand-ins/data-uri';
import type { SystemUi } from '@/dev/stand-ins/system-ui';
import { AppError } from '@/lib/errors';
import type { ActivityLauncher, ActivityRequest } from '@/lib/services/assistant/activity-launcher';
import type { InstalledApps } from '@/lib/services/assistant/installed-apps';

import { SAMPLE_APPS, type SampleApp } from './sample-apps';

export interface AppStandIns {
  installedApps: InstalledApps & { apps: SampleApp[]; removeApp(packageName: string): void };
  activityLauncher: ActivityLauncher & { startedActivities: (ActivityRequest & { packageName: string })[] };
}

function createIconUri({ label, iconColor }: SampleApp): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
    <circle cx="24" cy="24" r="24" fill="${iconColor}"/>
    <text x="24" y="33" text-anchor="middle" font-family="sans-serif" font-size="25" font-weight="700" fill="white">
      ${label[0]}
    </text></svg>`;
  return createDataUri('image/svg+xml', Buffer.from(svg));
}

export function createAppStandIns(systemUi: SystemUi): AppStandIns {
  function findApp(packageName: string): SampleApp | undefined {
    return installedApps.apps.find((app) => app.packageName === packageName);
  }

  async function showApp(app: SampleApp | undefined, request: ActivityRequest): Promise<void> {
    if (!app) throw new AppError('activity_not_found');
    activityLauncher.startedActivities.push({ ...request, packageName: app.packageName });
    const extraLines = Object.entries(request.extras ?? {}).map(([key, value]) => `${key.split('.').pop()}: ${value}`);
    const message = [decodeURIComponent(request.data ?? request.action), ...extraLines].join('\n');
    void systemUi.showActivity({ title: app.label, message, choices: ['Back'] });
  }

  function startActivity(request: ActivityRequest): Promise<void> {
    const intentFilter = request.data?.split(':')[0] ?? request.action;
    return showApp(
      installedApps.apps.find((app) => app.intentFilters?.includes(intentFilter)),
      request,
    );
  }

  const installedApps: AppStandIns['installedApps'] = {
    apps: [...SAMPLE_APPS],
    removeApp(packageName) {
      installedApps.apps = installedApps.apps.filter((app) => app.packageName !== packageName);
    },
    listLaunchableApps: async () => installedApps.apps.map(({ packageName, label }) => ({ packageName, label })),
    async getAppIconUri(packageName) {
      const app = findApp(packageName);
      return app ? createIconUri(app) : null;
    },
    openApp: (packageName) => showApp(findApp(packageName), { action: 'android.intent.action.MAIN' }),
  };
  const activityLauncher: AppStandIns['activityLauncher'] = {
    startedActivities: [],
    startActivity,
    openLink: (url) => startActivity({ action: 'android.intent.action.VIEW', data: url }),
  };
  return { installedApps, activityLauncher };
}
