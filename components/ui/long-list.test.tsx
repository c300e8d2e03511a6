import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LongList, PAGE_LENGTH } from './long-list';

const ROW_HEIGHT = 64;
const WINDOW = { width: 390, height: 2000 };

async function renderAndScrollTo(rowIndex, itemCount, onEndReached) {
  const names = Array.from({ length: itemCount }, (_, index) => `row ${index}`);
  render(
    <LongList
      testID="list"
      items={names}
      getKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      onEndReached={onEndReached}
    />,
  );
  await screen.findByText('row 0');
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { ...WINDOW, height: PAGE_LENGTH * ROW_HEIGHT },
      layoutMeasurement: WINDOW,
    },
  });
}

test('scrolling to the end of a page shows the next', async () => {
  await renderAndScrollTo(PAGE_LENGTH - 10, 3 * PAGE_LENGTH, undefined);
  expect(await screen.findByText(`row ${PAGE_LENGTH}`)).toBeOnTheScreen();
});

test('the end of a page is not reported as the end of the items', async () => {
  const onEndReached = jest.fn();
  await renderAndScrollTo(PAGE_LENGTH - 10, 3 * PAGE_LENGTH, onEndReached);
  await screen.findByText(`row ${PAGE_LENGTH}`);
  expect(onEndReached).not.toHaveBeenCalled();
});
