// The whole app with React Native's own components, which refuse things that a browser accepts.
import 'react-native-gesture-handler/jestSetup';

import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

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
async function pressRow(id, index = -1) {
  const target = (await screen.findAllByTestId(id)).at(index);
  await act(async () => fireEvent.press(target));
}
const back = () => fireEvent.press(screen.getAllByLabelText('Back').at(-1));
function layOutCharts() {
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
}

test('with every permission refused, each tab, the evening’s screens and Live Run render', async () => {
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
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Continue' }).at(-1)).toBeEnabled(),
  );
  await press('Continue');
  await sees('0/3');

  await press('Progress');
  await sees('Turns per run');
  layOutCharts();
  await press(/^Season/);
  await sees('Records');
  back();
  await press('Settings');
  await sees('Delete all data');
  await press('Check this phone');
  await sees('Start the check');
  back();
  await press('Stage, focus and drills');
  await press('Tap the tail');
  await sees('To pass');
  back();
  back();
  await press('History');
  await press(/1 fall/);
  await sees('Runs');
  layOutCharts();
  expect(screen.getAllByTestId('fall-mark', { includeHiddenElements: true })).toHaveLength(3);
  await pressRow('descent-row');
  await sees(/Best turn/);
  layOutCharts();
  await press('Compare');
  await pressRow('day-row', 0);
  await pressRow('descent-row');
  await sees('Speed from top to bottom');
  layOutCharts();
  back();
  await press('Share a picture');
  await sees(/It has no coordinates/);
  fireEvent.press(screen.getByLabelText('Close'));
  back();
  await pressRow('run-row');
  await sees('No response');
  await press('Put it right');
  await sees('Tap what is wrong');
  layOutCharts();
  for (let screens = 3; screens > 0; screens--) back();

  await press('Home');
  await press('Start Run');
  expect(await screen.findByLabelText('Open Settings')).toBeTruthy();
  await sees('Hold to stop');
});
