import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import type { Runtime } from '@/lib/runtime/runtime';

import { renderApp } from './render-app';
import type { TestPhone } from './test-phone';

export function renderBrowse(phone: TestPhone, directoryPath: string, runtime?: Runtime): Promise<Runtime> {
  return renderApp(phone, { name: 'Tabs', params: { screen: 'Browse', params: { directoryPath } } }, runtime);
}

/** Presses the last match, which is the one in the topmost sheet, and flushes the updates that follow at once. */
export async function pressTopControl(name: string | RegExp, role: string | RegExp = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(controls.at(-1)!));
}

/** Starts a selection with the screen reader action that stands for a long press. */
export async function selectFile(name: string): Promise<void> {
  const row = await screen.findByRole('button', { name: new RegExp(`^${name}$`) });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
}

export async function chooseFileCommand(fileName: string, commandLabel: string): Promise<void> {
  await pressTopControl(`More actions for ${fileName}`);
  await pressTopControl(commandLabel);
}

export function pressSystemBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
