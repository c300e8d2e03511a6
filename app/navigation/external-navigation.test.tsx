import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

test('a link dismisses the sheet that would cover its screen', async () => {
  const phone = await createTestPhone({ [`${INTERNAL_ROOT}/DCIM/a.jpg`]: 'photo' });
  await renderApp(phone);
  await submitRequest('move photos to SD card');
  await screen.findByText('Move 1 photo?');

  phone.services.linkSource.openLink('almari://trash');

  await screen.findByText('The trash is empty');
  expect(screen.queryByText('Move 1 photo?')).not.toBeOnTheScreen();
});
