import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Providers } from '@/app/providers';
import { Button } from '@/components/ui/button';
import { SheetHost } from '@/components/ui/sheet-host';
import type { OperationRequest } from '@/lib/operations/operation-request';
import { createEngineFixture, createTransferRequest, DOWNLOAD } from '@/tests/utilities/operations';
import { pressControl } from '@/tests/utilities/render-app';
import { SD_ROOT, type FileSpec } from '@/tests/utilities/test-phone';
import { testViews } from '@/tests/utilities/test-views';

import { useRunOperation, type RunOptions } from './use-run-operation';

const [A, B] = [`${DOWNLOAD}/a.txt`, `${DOWNLOAD}/Chat/b.txt`];
const TARGET = `${SD_ROOT}/To`;
const FILES = { [A]: 'aaa', [B]: 'bb' };
const MOVE = createTransferRequest('move', [A, B], TARGET);

function StartButton({ request, options }: { request: OperationRequest; options?: RunOptions }) {
  const runOperation = useRunOperation();
  return <Button label="Start" onPress={() => void runOperation(request, options)} />;
}

async function startFlow(files: Record<string, FileSpec>, request: OperationRequest, options?: RunOptions) {
  const fixture = await createEngineFixture(files);
  render(
    <Providers runtime={fixture.runtime} nativeViews={testViews}>
      <NavigationContainer>
        <SheetHost>
          <StartButton request={request} options={options} />
        </SheetHost>
      </NavigationContainer>
    </Providers>,
  );
  await pressControl('Start');
  return fixture;
}

test('Cancel on the Confirm sheet starts nothing', async () => {
  const { engine, runtime } = await startFlow(FILES, MOVE);
  await screen.findByText('Move 2 files?');

  await pressControl('Cancel');
  await act(runtime.lifecycle.waitUntilIdle);

  expect(engine.store.getState().operations).toEqual([]);
});

test('a file that is deselected in See all stays', async () => {
  const { readFiles } = await startFlow(FILES, MOVE);

  await pressControl('See all');
  await pressControl(/a\.txt/, 'checkbox');
  await pressControl('Done');
  await pressControl('Move');

  await screen.findByText('Moved b.txt');
  expect(readFiles(DOWNLOAD)).toEqual({ 'a.txt': 'aaa' });
});

test('a group can start deselected and be added with its chip', async () => {
  await startFlow(FILES, MOVE, {
    getGroup: ({ path }) => ({ label: path === B ? 'Chat' : 'Own', isSelected: path !== B }),
  });
  await screen.findByText('Move 1 file?');

  await pressControl('Chat · 1', 'checkbox');

  expect(await screen.findByText('5 B')).toBeOnTheScreen();
});

test('an added group cannot be confirmed before the sheet counts it', async () => {
  const { readFiles, runtime } = await startFlow(FILES, MOVE, {
    getGroup: ({ path }) => ({ label: path === B ? 'Chat' : 'Own', isSelected: path !== B }),
  });
  await screen.findByText('Move 1 file?');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Chat · 1' }));
  fireEvent.press(screen.getByRole('button', { name: 'Move' }));
  await screen.findByText(/^(Move 2 files\?|Moved 2 files)$/);
  await act(runtime.lifecycle.waitUntilIdle);

  expect(readFiles(SD_ROOT)).toEqual({});
});

test('a selection that does not fit cannot be confirmed', async () => {
  const { phone, runtime } = await startFlow(FILES, MOVE);
  await screen.findByText('Move 2 files?');

  await act(async () => {
    phone.storage.updateVolume(SD_ROOT, { freeBytes: 4 });
    await runtime.storageMonitor.refreshState();
  });

  expect(screen.getByText('This needs 5 B, but only 4 B is free.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
});

test('one choice can be applied to all conflicts', async () => {
  const files = { ...FILES, [`${TARGET}/a.txt`]: 'old', [`${TARGET}/b.txt`]: 'old' };
  const { readFiles } = await startFlow(files, MOVE, { skipsConfirmation: true });

  await pressControl('Do this for all 2', 'checkbox');
  await pressControl('Replace');

  await screen.findByText('Moved 2 files');
  expect(readFiles(TARGET)).toEqual({ 'a.txt': 'aaa', 'b.txt': 'bb' });
});

test('skipping every conflict is told apart from Cancel', async () => {
  const onSkipAll = jest.fn();
  await startFlow({ ...FILES, [`${TARGET}/a.txt`]: 'old' }, createTransferRequest('move', [A], TARGET), { onSkipAll });

  await pressControl('Skip');

  await waitFor(() => expect(onSkipAll).toHaveBeenCalled());
});

test('the valid name of a file is offered before it moves', async () => {
  await startFlow(
    { [`${DOWNLOAD}/rec 10:30.wav`]: 'sound' },
    createTransferRequest('move', [`${DOWNLOAD}/rec 10:30.wav`], TARGET),
  );

  expect(await screen.findByText(/will be saved as “rec 10_30.wav”/)).toBeOnTheScreen();
});

test('a source that vanished is named even when the caller skips the confirmation', async () => {
  await startFlow({ [A]: 'aaa' }, MOVE, { skipsConfirmation: true });

  expect(await screen.findByText('“b.txt” is no longer there and is left out.')).toBeOnTheScreen();
});

test('the confirmation for a directory says so and counts its files', async () => {
  await startFlow(FILES, { kind: 'trash', sourcePaths: [DOWNLOAD] });

  expect(await screen.findByText('Trash 1 folder?')).toBeOnTheScreen();
  expect(screen.getByText('5 B · 2 files')).toBeOnTheScreen();
});

test('a refused request names its cause', async () => {
  await startFlow(FILES, createTransferRequest('copy', [DOWNLOAD], `${DOWNLOAD}/Chat`));

  expect(await screen.findByText('“Download” cannot go inside itself. Choose another folder.')).toBeOnTheScreen();
});

test('Undo in the snackbar returns a trashed file to its original path', async () => {
  const { phone } = await startFlow(FILES, { kind: 'trash', sourcePaths: [A] });
  await pressControl('Move to trash');
  await screen.findByText('a.txt moved to the trash');

  await pressControl('Undo');

  await screen.findByText('Restored a.txt');
  expect(phone.readText(A)).toBe('aaa');
});
