// The whole app with React Native's own components, which refuse things that a browser accepts.
import 'react-native-gesture-handler/jestSetup';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { replay } from '~/lib/replay/replay';
import { Root } from '~/root';
import { archive, launch } from '~/services';
import { SCENARIOS } from '~/sim/scenarios';
import { DAY_MS } from '~/util/time';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = height => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(900),
    measureFirstChildLayout: size(900),
    measureItemLayout: size(100),
  };
});
jest.mock('~/lib/device/storage', () => ({
  keyValueStore: jest.requireActual('~/lib/storage/memoryStore').createMemoryStore(),
}));
jest.mock('~/lib/device/feed', () => ({
  feed: new (jest.requireActual('~/lib/replay/replayFeed').ReplayFeed)([]),
}));
// A phone has no Buffer. With Node's in sight, this library would take Expo's TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock('~/lib/device/alarm', () => ({ alarm: {} }));
jest.mock('~/lib/device/speaker', () => ({ speaker: { voices: async () => [] } }));
jest.mock('~/lib/device/notifier', () => ({
  notifier: jest.requireActual('~/lib/device/notifier.web').notifier,
}));
jest.mock('~/lib/device/vitals', () => jest.requireActual('~/lib/device/vitals.web'));
jest.mock('~/lib/device/permissions', () => ({ requestPermission: async () => false }));

configure({ asyncUtilTimeout: 30_000 });

async function press(text) {
  const target = (await screen.findAllByText(text)).at(-1);
  await act(async () => fireEvent.press(target));
}
const sees = async text => expect(await screen.findAllByText(text)).not.toHaveLength(0);
function layOutCharts() {
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
}

test('with every permission refused, each tab, a summary and Live Run render', async () => {
  for (const [name, daysAgo] of [
    ['fall', 2],
    ['carver', 1],
  ]) {
    const [record] = await replay(SCENARIOS[name](Date.now() - daysAgo * DAY_MS));
    await archive.save(record);
  }
  await launch();
  render(<Root />);
  await press('Continue');
  await sees('Notifications');
  await press('Continue');
  await sees('0/3');

  await press('Progress');
  await sees('Turns per run');
  layOutCharts();
  await press('Settings');
  await sees('Delete all data');
  await press('Check this phone');
  await sees('Start the check');
  fireEvent.press(screen.getByLabelText('Back'));
  await press('Stage, focus and drills');
  await press('Tap the tail');
  await sees('To pass');
  fireEvent.press(screen.getAllByLabelText('Back').at(-1));
  fireEvent.press(screen.getByLabelText('Back'));
  await press('History');
  await press(/1 fall/);
  await sees('No response');
  layOutCharts();
  expect(screen.getAllByTestId('fall-mark', { includeHiddenElements: true })).toHaveLength(3);

  fireEvent.press(screen.getByLabelText('Back'));
  await press('Home');
  await press('Start Run');
  expect(await screen.findByLabelText('Open Settings')).toBeTruthy();
  await sees('Hold to stop');
});
