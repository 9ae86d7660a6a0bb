import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Rows } from './rows';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Shortens a list, and gives the layout event of its last row, which was already on its way. */
async function lateLayout(List) {
  const list = data => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(list(['first', 'second', 'last']));
  let cell = await screen.findByText('last');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await act(async () => screen.rerender(list(['first'])));
  return () => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } });
}

test('FlashList throws when a row is measured after it has left, and Rows does not', async () => {
  expect(await lateLayout(FlashList)).toThrow('index out of bounds');
  expect(await lateLayout(Rows)).not.toThrow();
});
