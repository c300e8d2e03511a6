import type { Page } from '@playwright/test';

import { INTERNAL_ROOT, SD_ROOT, USB_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import type { OperationRequest } from '@/lib/operations/operation-request';
import { longPressFile, openDirectory } from '@/tests/e2e/file-lists';
import { callPhone, expect, openApp, openFromMore, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState, type Translate } from './capture-state';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;
const FILM = `${DOWNLOAD}/Himalaya documentary.mp4`;

function startRequest(page: Page, request: OperationRequest): Promise<string> {
  return page.evaluate(async (serialisedRequest) => {
    const { operationEngine } = globalThis.almari.runtime;
    return operationEngine.executePlan(await operationEngine.planOperation(JSON.parse(serialisedRequest)));
  }, JSON.stringify(request));
}

async function runRequest(page: Page, request: OperationRequest): Promise<void> {
  await page.evaluate(
    (id) => globalThis.almari.runtime.operationEngine.waitForOperation(id),
    await startRequest(page, request),
  );
}

function restoreAll(page: Page): Promise<unknown> {
  return page.evaluate(async () => {
    const { operationEngine, trash } = globalThis.almari.runtime;
    await operationEngine.runOperation({ kind: 'restore', items: await trash.listItems() });
  });
}

test('transfers', async ({ page }) => {
  await openApp(page, 'usb', 'slow-copies');
  await openFromMore(page, 'Transfers');
  await expect(page.getByText('No transfers yet')).toBeVisible();
  await captureState(page, 'transfers-empty');

  await startRequest(page, { kind: 'copy', sourcePaths: [FILM], destinationDirectory: SD_ROOT });
  await pressControl(page, 'Cancel');
  await runRequest(page, {
    kind: 'trash',
    sourcePaths: [`${DOWNLOAD}/Stromrechnung.pdf`, `${DOWNLOAD}/Lab report.pdf`],
  });
  await runRequest(page, { kind: 'copy', sourcePaths: [`${DOWNLOAD}/Goa trip.zip`], destinationDirectory: SD_ROOT });
  const sourcePaths = [`${DOWNLOAD}/Tax papers.zip`, FILM, `${DOWNLOAD}/Wedding album.zip`];
  await startRequest(page, { kind: 'move', sourcePaths, destinationDirectory: USB_ROOT });
  await expect(page.getByText(/ left$/)).toBeVisible();
  await callPhone(page, 'storage.updateVolume', USB_ROOT, { mounted: false });
  await pressControl(page, 'Details');
  await captureState(page, 'transfers-failure-details');
  await page.keyboard.press('Escape');

  await startRequest(page, { kind: 'copy', sourcePaths: [FILM], destinationDirectory: `${SD_ROOT}/Movies` });
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'transfers-running');
});

test('paused and queued transfers without notifications', async ({ page }) => {
  await openApp(page, 'slow-copies', 'notifications-denied');
  await openFromMore(page, 'Transfers');
  await startRequest(page, { kind: 'copy', sourcePaths: [`${SD_ROOT}/Movies`], destinationDirectory: DOWNLOAD });
  await expect(page.getByText(/ left$/)).toBeVisible();
  await pressControl(page, 'Pause');
  await startRequest(page, { kind: 'copy', sourcePaths: [FILM], destinationDirectory: SD_ROOT });
  await startRequest(page, { kind: 'move', sourcePaths: [`${INTERNAL_ROOT}/DCIM`], destinationDirectory: SD_ROOT });
  await captureState(page, 'transfers-paused-and-queued');
});

test('trash', async ({ page }) => {
  await openApp(page, 'filled-trash');
  await openFromMore(page, 'Trash');
  await expect(page.getByText('2 days left')).toBeVisible();
  await captureState(page, 'trash-items');

  await callPhone(page, 'services.fileSystem.writeTextFile', `${INTERNAL_ROOT}/Pictures/Goa/Goa beach 7.jpg`, 'edited');
  await captureSheet(page, 'trash-item-menu', { open: () => pressControl(page, 'Goa beach 7.jpg') });
  await pressControl(page, /^Restore/);
  await expect(page.getByText('That name is taken')).toBeVisible();
  await captureState(page, 'trash-restore-conflict');
  await pressControl(page, 'Cancel');

  await longPressFile(page, 'Novel');
  await captureState(page, 'trash-selection');
  await captureSheet(page, 'trash-delete-forever', {
    open: (translate) => pressControl(page, translate('Delete forever')),
  });
  await pressControl(page, 'Delete forever');
  await captureSheet(page, 'trash-confirm-emptying', {
    open: (translate) => pressControl(page, translate('Empty trash')),
  });
  await pressControl(page, 'Delete forever');
  await expect(page.getByText('The trash is empty')).toBeVisible();
  await captureState(page, 'trash-empty');
});

test('Confirm sheet and Undo', async ({ page }) => {
  const pressMessage = (translate: Translate, englishText: string) => pressControl(page, translate(englishText));
  const moveRequest = {
    async open(translate: Translate) {
      await submitRequest(page, 'move photos to SD card');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: translate('See all') })
        .waitFor();
    },
    async close(translate: Translate) {
      await pressMessage(translate, 'Cancel');
      await pressMessage(translate, 'Back');
    },
  };
  await openApp(page);
  await captureSheet(page, 'confirm-move', moveRequest);
  await pressControl(page, 'See all');
  await captureState(page, 'confirm-see-all');
  await pressControl(page, 'Done');
  await moveRequest.close((text) => new RegExp(`^${text}$`));
  await callPhone(page, 'storage.updateVolume', SD_ROOT, { freeBytes: 1024 });
  await captureSheet(page, 'confirm-not-enough-space', moveRequest);
  await moveRequest.close((text) => new RegExp(`^${text}$`));

  async function chooseTrash(translate: Translate): Promise<void> {
    await pressControl(page, new RegExp(`(?=.*Novel)(?:${translate('More actions for Novel').source})`));
    await pressMessage(translate, 'Trash');
    await page.getByRole('button', { name: translate('Move to trash') }).waitFor();
  }
  await openDirectory(page, 'Documents');
  await captureSheet(page, 'confirm-trash-directory', { open: chooseTrash });
  await pressControl(page, 'Cancel');
  await captureSheet(page, 'trash-undo-snackbar', {
    async open(translate) {
      await chooseTrash(translate);
      await pressMessage(translate, 'Move to trash');
      await page.getByRole('button', { name: translate('Undo') }).waitFor();
    },
    // The snackbar can time out during the capture.
    close: () => restoreAll(page),
  });
});
