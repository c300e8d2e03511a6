import { screen } from '@testing-library/react-native';

import { MIB } from '@/constants/limits';
import { DOWNLOAD } from '@/tests/utilities/operations';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

test('acceptance 1: Large files lists a 60 MB video in Downloads', async () => {
  const phone = await createTestPhone({
    [`${DOWNLOAD}/Concert.mp4`]: { sizeBytes: 60 * MIB },
    [`${DOWNLOAD}/Clip.mp4`]: { sizeBytes: 50 * MIB },
  });
  await renderApp(phone, { name: 'Tabs', params: { screen: 'Clean' } });

  await pressControl(/^Large files/);

  expect(await screen.findByRole('button', { name: 'Concert.mp4' })).toBeOnTheScreen();
  expect(screen.queryByText('Clip.mp4')).toBeNull();
});

test('acceptance 2: two identical files with different names are one group of two', async () => {
  const phone = await createTestPhone({
    [`${DOWNLOAD}/Ticket.txt`]: { content: 'same', ageDays: 2 },
    [`${INTERNAL_ROOT}/Documents/Train.txt`]: 'same',
  });
  await renderApp(phone, { name: 'Tabs', params: { screen: 'Clean' } });

  await pressControl(/^Duplicates/);

  expect(await screen.findByText('1 group')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Train.txt is kept. Change' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Ticket.txt' })).toBeChecked();
});

test('acceptance 3: files with one name and different content are not grouped', async () => {
  const phone = await createTestPhone({
    [`${DOWNLOAD}/Notes.txt`]: 'first',
    [`${INTERNAL_ROOT}/Documents/Notes.txt`]: 'other',
  });

  await renderApp(phone, { name: 'Duplicates' });

  expect(await screen.findByText('No duplicates')).toBeOnTheScreen();
});
