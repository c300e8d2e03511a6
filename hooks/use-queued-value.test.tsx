import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { useQueuedValue } from './use-queued-value';

jest.unmock('./use-queued-value');

const NAMES = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

function Cell({ name }) {
  const isUrgent = (_previous, next) => next.endsWith('!');
  return <Text>{useQueuedValue(name, { areEqual: Object.is, isUrgent }) ?? 'waiting'}</Text>;
}

test('commits three values at a time', async () => {
  const onCommit = jest.fn();
  render(
    <Profiler id="cells" onRender={onCommit}>
      {NAMES.map((name) => (
        <Cell key={name} name={name} />
      ))}
    </Profiler>,
  );
  await screen.findByText('g');
  // The first commit shows the placeholders.
  expect(onCommit).toHaveBeenCalledTimes(1 + Math.ceil(NAMES.length / 3));
});

test('keeps the previous value while a change waits', async () => {
  render(<Cell name="a" />);
  await screen.findByText('a');
  screen.rerender(<Cell name="b" />);
  expect(screen.getByText('a')).toBeOnTheScreen();
});

test('ends on the latest of several changes', async () => {
  render(<Cell name="a" />);
  for (const name of NAMES) screen.rerender(<Cell name={name} />);
  expect(await screen.findByText('g')).toBeOnTheScreen();
});

test('shows an urgent change at once', async () => {
  render(<Cell name="a" />);
  await screen.findByText('a');
  screen.rerender(<Cell name="b!" />);
  expect(screen.getByText('b!')).toBeOnTheScreen();
});
