import { screen } from '@testing-library/react-native';

import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { INTERNAL_ROOT, SD_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

const MUSIC_PATH = `${INTERNAL_ROOT}/Music`;
const STEPS = [
  { action: 'copy', files: { types: ['audio'] }, destination: 'sd_card' },
  { action: 'trash', files: 'same' },
];

async function showPlan(steps: object[] = STEPS): Promise<TestPhone> {
  const phone = await createPhoneWithTiers(['basic', 'standard'], {
    [`${MUSIC_PATH}/a.mp3`]: { content: 'a', ageDays: 5 },
    [`${MUSIC_PATH}/b.mp3`]: { content: 'b', ageDays: 5 },
  });
  phone.services.languageModel.createReply = () => JSON.stringify({ steps });
  await renderApp(phone);
  await submitRequest('copy my songs to the sd card and then delete them');
  return phone;
}

test('a cancelled step changes nothing and stays the next one', async () => {
  const phone = await showPlan();

  await pressControl('Start step 1');
  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Start step 1', disabled: false })).toBeVisible();
  expect(phone.listFiles(SD_ROOT)).toEqual([]);
});

test('each step runs after its own confirmation', async () => {
  const phone = await showPlan();

  await pressControl('Start step 1');
  await pressControl('Copy');
  await pressControl('Start step 2');
  expect(phone.listFiles(MUSIC_PATH)).toEqual(['a.mp3', 'b.mp3']);
  await pressControl('Move to trash');

  await screen.findByText('All steps are done.');
  expect([phone.listFiles(MUSIC_PATH), phone.listFiles(SD_ROOT)]).toEqual([[], ['Music/a.mp3', 'Music/b.mp3']]);
});

test('a file that the user leaves out of one step is not passed to the next', async () => {
  const phone = await showPlan();

  await pressControl('Start step 1');
  await pressControl('See all');
  await pressControl(/b\.mp3/, 'checkbox');
  await pressControl('Done');
  await pressControl('Copy');
  await pressControl('Start step 2');
  await pressControl('Move to trash');

  await screen.findByText('All steps are done.');
  expect(phone.listFiles(MUSIC_PATH)).toEqual(['b.mp3']);
});

test('the ZIP that one step makes is what the next step sends', async () => {
  await showPlan([
    { action: 'zip', files: { types: ['audio'] } },
    { action: 'share', files: 'result' },
  ]);

  await pressControl('Start step 1');
  await pressControl('Zip');
  await pressControl('Create ZIP');
  await pressControl('Start step 2');

  expect(await screen.findByRole('heading', { name: /Share 1 file/ })).toBeVisible();
});
