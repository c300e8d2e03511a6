import { fork } from 'node:child_process';
import { once } from 'node:events';

import { MIB } from '@/constants/limits';
import { setOnboarded } from '@/dev/scenarios/scenario';
import { createSimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { createRuntime } from '@/lib/runtime/runtime';
import { DOWNLOAD } from '@/tests/utilities/operations';
import { createTestPhone, SD_ROOT } from '@/tests/utilities/test-phone';

const FILM_BYTES = 100 * MIB;

test('after SIGKILL during a move, the next start removes the partial file and Retry finishes', async () => {
  const phone = await createTestPhone({
    [`${DOWNLOAD}/a.txt`]: 'a',
    [`${DOWNLOAD}/film.mp4`]: { sizeBytes: FILM_BYTES },
  });
  const { rootDirectory } = phone;
  // Closes the database, which the child opens.
  await phone.disposePhone();
  const child = fork(`${__dirname}/run-slow-move.ts`, [rootDirectory], { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  await Promise.race([once(child, 'message'), exit]);
  child.kill('SIGKILL');
  await exit;
  expect(phone.listFiles(SD_ROOT)).toEqual(['Download/a.txt', 'Download/film.mp4.partial']);

  const restartedPhone = createSimulatedPhone({
    stateDirectory: `${rootDirectory}/state`,
    internalDirectory: `${rootDirectory}/internal`,
    sdDirectory: `${rootDirectory}/sd`,
  });
  await setOnboarded(restartedPhone, true);
  const { lifecycle, operationEngine } = await createRuntime(restartedPhone.services);
  try {
    lifecycle.startRuntime();
    await lifecycle.waitUntilIdle();
    const [operation] = operationEngine.store.getState().operations;
    expect(operation).toMatchObject({ state: 'failed', error: { code: 'interrupted' }, doneFileCount: 1 });
    expect([phone.listFiles(DOWNLOAD), phone.listFiles(SD_ROOT)]).toEqual([['film.mp4'], ['Download/a.txt']]);

    operationEngine.retryOperation(operation.id);

    expect(await operationEngine.waitForOperation(operation.id)).toMatchObject({
      state: 'done',
      doneBytes: FILM_BYTES + 1,
    });
    expect(phone.listFiles(SD_ROOT)).toEqual(['Download/a.txt', 'Download/film.mp4']);
  } finally {
    await lifecycle.stopRuntime();
    await restartedPhone.disposePhone();
  }
});
