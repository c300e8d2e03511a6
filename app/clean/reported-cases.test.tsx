import { screen } from '@testing-library/react-native';

import { GIB } from '@/constants/limits';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

test('the thumbnail of a duplicate opens its preview', async () => {
  const phone = await createTestPhone({
    [`${INTERNAL_ROOT}/Download/old.txt`]: { content: 'same content', ageDays: 9 },
    [`${INTERNAL_ROOT}/Download/new.txt`]: 'same content',
  });
  await renderApp(phone, { name: 'Duplicates' });

  await pressControl('Preview old.txt');

  expect(await screen.findByText('same content')).toBeOnTheScreen();
});

test('a card shows the size of its file system, of which the used space is what is not free', async () => {
  const phone = await createTestPhone();
  phone.storage.updateVolume(SD_ROOT, { totalBytes: 128 * GIB, freeBytes: 100 * GIB });
  await renderApp(phone, { name: 'Tabs', params: { screen: 'Clean' } });

  await pressControl('SD card', 'checkbox');

  expect(await screen.findAllByText(/^28\sGB$/)).not.toHaveLength(0);
  expect(screen.getByText(/^of 128\sGB used$/)).toBeOnTheScreen();
});
