import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone } from '@/tests/utilities/test-phone';

test('pressing a tab selects it', async () => {
  await renderApp(await createTestPhone());
  await pressControl('More', 'tab');
  expect(await screen.findByRole('tab', { name: 'More', selected: true })).toBeOnTheScreen();
});

test('tabs are labelled in the system language', async () => {
  const phone = await createTestPhone();
  phone.services.appEnvironment.languageTags = ['ta-IN', 'hi-IN'];
  await renderApp(phone);
  expect(screen.getByRole('tab', { name: 'पूछें' })).toBeOnTheScreen();
});
