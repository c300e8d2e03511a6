import fs from 'node:fs';

import { DAY_MS } from '@/constants/limits';
import { createEngineFixture, DOWNLOAD } from '@/tests/utilities/operations';
import { SD_ROOT, USB_ROOT } from '@/tests/utilities/test-phone';

const A = `${DOWNLOAD}/a.jpg`;
const NOW = new Date(2027, 0, 10).getTime();

afterEach(() => jest.restoreAllMocks());

function setClock(timestamp: number): void {
  jest.spyOn(Date, 'now').mockReturnValue(timestamp);
}

async function trashFile(path: string, timestamp = NOW) {
  setClock(timestamp);
  const fixture = await createEngineFixture({ [path]: 'a' });
  await fixture.runRequest({ kind: 'trash', sourcePaths: [path] });
  const { trash } = fixture.runtime;

  async function countItemsAfterPurge(purgedAt: number): Promise<number> {
    setClock(purgedAt);
    await trash.purgeExpiredItems();
    return (await trash.listItems()).length;
  }
  return { ...fixture, trash, countItemsAfterPurge };
}

test('an item that was trashed while the clock showed 1970 gets 30 days from its correction', async () => {
  const { countItemsAfterPurge } = await trashFile(A, DAY_MS);

  expect(await countItemsAfterPurge(NOW)).toBe(1);
  expect(await countItemsAfterPurge(NOW + 29 * DAY_MS)).toBe(1);
  expect(await countItemsAfterPurge(NOW + 31 * DAY_MS)).toBe(0);
});

test('an item outlasts a clock that is a year ahead, and expires 30 days after its correction', async () => {
  const { countItemsAfterPurge } = await trashFile(A);

  expect(await countItemsAfterPurge(NOW + 365 * DAY_MS)).toBe(1);
  expect(await countItemsAfterPurge(NOW)).toBe(1);
  expect(await countItemsAfterPurge(NOW + 31 * DAY_MS)).toBe(0);
});

describe('when the date is changed', () => {
  async function trashBeforeChange() {
    const fixture = await trashFile(A);
    const { uptimeClock } = fixture.phone.services;

    /** Moves the date, while no time passes. */
    function changeDate(dayCount: number): void {
      uptimeClock.bootedAt += dayCount * DAY_MS;
      setClock(Date.now() + dayCount * DAY_MS);
    }

    function restartPhone(timestamp: number): void {
      Object.assign(uptimeClock, { bootCount: uptimeClock.bootCount + 1, bootedAt: timestamp });
    }
    return { ...fixture, changeDate, restartPhone };
  }

  test.each([45, -45])('by %d days, an item still gets its 30 days', async (dayCount) => {
    const { changeDate, countItemsAfterPurge } = await trashBeforeChange();
    changeDate(dayCount);

    expect(await countItemsAfterPurge(NOW + (dayCount + 29) * DAY_MS)).toBe(1);
    expect(await countItemsAfterPurge(NOW + (dayCount + 31) * DAY_MS)).toBe(0);
  });

  test('an item that is trashed while the date is 45 days behind outlasts the correction', async () => {
    const { phone, runRequest, changeDate, countItemsAfterPurge } = await trashBeforeChange();
    phone.writeFiles({ [`${DOWNLOAD}/b.jpg`]: 'b' });
    changeDate(-45);
    await runRequest({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/b.jpg`] });
    changeDate(45);

    expect(await countItemsAfterPurge(NOW)).toBe(2);
  });

  test.each([45, -200])('by %d days during a purge, an item stays', async (dayCount) => {
    const { phone, trash, changeDate, countItemsAfterPurge } = await trashBeforeChange();
    const { directoryScanner } = phone.services;
    const { scanDirectory } = directoryScanner;
    jest.spyOn(directoryScanner, 'scanDirectory').mockImplementationOnce((...scanArguments) => {
      changeDate(dayCount);
      return scanDirectory(...scanArguments);
    });

    await trash.purgeExpiredItems();

    expect(await countItemsAfterPurge(Date.now())).toBe(1);
  });

  test('by -45 days while a trash operation waits, its item stays', async () => {
    const { phone, engine, changeDate, countItemsAfterPurge } = await trashBeforeChange();
    phone.writeFiles({ [`${DOWNLOAD}/b.jpg`]: 'b' });
    async function verifySources(sourcePaths: string[]): Promise<string[]> {
      changeDate(-45);
      return sourcePaths;
    }

    await engine.runOperation({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/b.jpg`], verifySources });

    expect(await countItemsAfterPurge(Date.now())).toBe(2);
  });

  test('by 45 days while a trashed directory is measured again, it stays', async () => {
    const { phone, engine, trash, runRequest, changeDate, countItemsAfterPurge } = await trashBeforeChange();
    phone.writeFiles({ [`${DOWNLOAD}/Trip/b.jpg`]: 'b', [`${DOWNLOAD}/Trip/c.jpg`]: 'c' });
    const { id } = await runRequest({ kind: 'trash', sourcePaths: [`${DOWNLOAD}/Trip`] });
    const [{ trashPath }] = await trash.listItems(id);
    const { fileWriter } = phone.services;
    const { listTree } = fileWriter;
    jest.spyOn(fileWriter, 'listTree').mockImplementationOnce(async (path) => {
      changeDate(45);
      await engine.prepareRun();
      return listTree(path);
    });

    await runRequest({ kind: 'delete', sourcePaths: [`${trashPath}/b.jpg`] });

    expect(await countItemsAfterPurge(Date.now())).toBe(2);
  });

  test('an item outlasts a restart with the date 45 days ahead', async () => {
    const { restartPhone, countItemsAfterPurge } = await trashBeforeChange();
    restartPhone(NOW + 45 * DAY_MS);

    expect(await countItemsAfterPurge(NOW + 45 * DAY_MS)).toBe(1);
  });

  test('a daily restart is not taken for a change', async () => {
    const { trash, restartPhone, countItemsAfterPurge } = await trashBeforeChange();
    restartPhone(NOW + 0.9 * DAY_MS);
    await countItemsAfterPurge(NOW + DAY_MS);

    expect(await trash.listItems()).toMatchObject([{ expiresAt: NOW + 30 * DAY_MS }]);
  });
});

test('an expired item whose restore failed stays for Retry', async () => {
  const { phone, trash, runRequest, countItemsAfterPurge } = await trashFile(A);
  jest.spyOn(phone.services.fileWriter, 'renamePaths').mockResolvedValueOnce([{ code: 'io_error', parameters: {} }]);
  await runRequest({ kind: 'restore', items: await trash.listItems() });

  expect(await countItemsAfterPurge(NOW + 31 * DAY_MS)).toBe(1);
});

test('the items of a card that was copied to a new one are listed on the new one', async () => {
  const { phone, trash } = await trashFile(`${SD_ROOT}/a.jpg`);
  const newDirectory = `${phone.rootDirectory}/new-card`;
  fs.cpSync(phone.storage.resolveHostPath(SD_ROOT), newDirectory, { recursive: true });
  phone.storage.updateVolume(SD_ROOT, { mounted: false });
  phone.storage.addVolume('usb', newDirectory);

  await trash.purgeExpiredItems();

  expect(await trash.listItems()).toMatchObject([{ originalPath: `${USB_ROOT}/a.jpg` }]);
});
