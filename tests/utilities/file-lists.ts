import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressControl, renderApp } from './render-app';
import type { TestPhone } from './test-phone';

import type { Runtime } from '@/lib/runtime/runtime';

export function renderBrowse(phone: TestPhone, directoryPath: string, runtime?: Runtime): Promise<Runtime> {
  return renderApp(phone, { name: 'Tabs', params: { screen: 'Browse', params: { directoryPath } } }, runtime);
}

/** Starts a selection with the screen reader action that stands for a long press. */
export async function selectFile(name: string): Promise<void> {
  const row = await screen.findByRole('button', { name: new RegExp(`^${name}$`) });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
}

export async function chooseFileCommand(fileName: string, commandLabel: string): Promise<void> {
  await pressControl(`More actions for ${fileName}`);
  await pressControl(commandLabel);
}

export function pressSystemBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
