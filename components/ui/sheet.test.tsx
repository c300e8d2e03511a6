import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone } from '@/tests/utilities/test-phone';

test('a sheet omits its subtitle when the keyboard leaves little height', async () => {
  await renderApp(await createTestPhone(), { name: 'Privacy' });
  await pressControl('Erase recognised text');
  const subtitle = await screen.findByText(/^Almari forgets/);

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: Dimensions.get('window').height - 300 } }),
  );

  expect(subtitle).not.toBeOnTheScreen();
});
