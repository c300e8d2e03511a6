import { DAY_MS } from '@/constants/limits';
import type { UsageRecords } from '@/dev/stand-ins/device/sample-usage';
import type { AppStatistics } from '@/lib/services/device/app-usage';
import { createTestPhone } from '@/tests/utilities/test-phone';

const NOW = new Date('2026-03-10T12:00').getTime();
const CHAT = 'com.whatsapp';
const GAME = 'com.ludo.king';

function subtractDays(dayCount: number): number {
  return NOW - dayCount * DAY_MS;
}

function createStatistics(packageName: string, overrides: Partial<AppStatistics> = {}): AppStatistics {
  return {
    packageName,
    sizeBytes: 100,
    installedAt: subtractDays(400),
    lastUsedAt: NOW,
    isSystemApp: false,
    ...overrides,
  };
}

async function createPhoneStatus(records: Partial<UsageRecords>) {
  const phone = await createTestPhone();
  phone.services.appUsage.setUsageAccess(true);
  Object.assign(phone.services.appUsage.records, records);
  return (await phone.createTestRuntime()).phoneStatus;
}

test.each<[string, Partial<AppStatistics>, string[]]>([
  ['last used 90 days ago is unused', { lastUsedAt: subtractDays(90) }, [GAME]],
  ['last used 89 days ago is in use', { lastUsedAt: subtractDays(89) }, []],
  ['installed long ago and never opened is unused', { lastUsedAt: null }, [GAME]],
  ['installed last week and never opened is not unused yet', { lastUsedAt: null, installedAt: subtractDays(7) }, []],
  ['that cannot be uninstalled is not listed as unused', { lastUsedAt: subtractDays(300), isSystemApp: true }, []],
])('an app %s', async (_title, overrides, expectedPackageNames) => {
  const phoneStatus = await createPhoneStatus({
    statistics: [createStatistics(CHAT), createStatistics(GAME, overrides)],
  });
  expect((await phoneStatus.listUnusedApps(NOW)).map((app) => app.packageName)).toEqual(expectedPackageNames);
});

test('no app is called unused on a phone that records no use', async () => {
  const statistics = [CHAT, GAME].map((packageName) => createStatistics(packageName, { lastUsedAt: null }));
  expect(await (await createPhoneStatus({ statistics })).listUnusedApps(NOW)).toEqual([]);
});

test('apps are ranked by size, without those of unknown size', async () => {
  const statistics = [
    createStatistics(CHAT, { sizeBytes: 5 }),
    createStatistics('com.android.chrome', { sizeBytes: null }),
    createStatistics(GAME, { sizeBytes: 9 }),
  ];
  const apps = await (await createPhoneStatus({ statistics })).listAppsBySize();
  expect(apps.map((app) => app.label)).toEqual(['Ludo King', 'WhatsApp']);
});

test('mobile data of no app counts for its day but not in the ranking', async () => {
  const phoneStatus = await createPhoneStatus({
    dataTransfers: [
      { packageName: CHAT, sizeBytes: 10, timestamp: subtractDays(1) },
      { packageName: CHAT, sizeBytes: 20, timestamp: NOW - 1 },
      { packageName: null, sizeBytes: 500, timestamp: NOW - 1 },
    ],
  });
  const usage = await phoneStatus.getMobileData(NOW);
  expect(usage?.days.map((day) => day.amount)).toEqual([0, 0, 0, 0, 0, 10, 520]);
  expect(usage?.apps).toEqual([{ packageName: CHAT, label: 'WhatsApp', amount: 30 }]);
});

test('mobile data is absent, not zero, on a phone that does not report it', async () => {
  expect(await (await createPhoneStatus({ dataTransfers: null })).getMobileData(NOW)).toBeNull();
});
