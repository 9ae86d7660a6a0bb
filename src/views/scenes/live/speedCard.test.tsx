import { act, screen } from '@testing-library/react-native';

import { IDLE } from '~/lib/recorder/types';
import { useLiveStore } from '~/store/live';
import { useSettingsStore } from '~/store/settings';
import * as figures from '~/views/components/figure';
import { renderView } from '~test/render';

import { SpeedCard } from './speedCard';
import { TechniqueCard } from './techniqueCard';

jest.mock('~/lib/device/storage', () => ({
  keyValueStore: jest.requireActual('~/lib/storage/memoryStore').createMemoryStore(),
}));
jest.mock('~/views/components/figure', () => {
  const real = jest.requireActual('~/views/components/figure');
  return { ...real, Figure: jest.fn(real.Figure) };
});

const show = state => act(() => useLiveStore.setState(state));

beforeEach(() => {
  useSettingsStore.setState({ units: 'metric' });
  useLiveStore.setState({ ...IDLE, status: 'recording' });
  renderView(
    <>
      <SpeedCard />
      <TechniqueCard />
    </>,
  );
});

test('a fix shows at once, and renders only the figures whose digits changed', () => {
  expect(screen.getByLabelText('Max: — km/h')).toBeTruthy();
  show({ speedMs: 8, maxSpeedMs: 12, avgSpeedMs: 7 });
  figures.Figure.mockClear();
  show({ speedMs: 10, avgSpeedMs: 7.01, elapsedS: 1 });
  expect(screen.getByLabelText('Speed: 36 km/h')).toBeTruthy();
  expect(figures.Figure.mock.calls.map(([{ label }]) => label)).toEqual(['Time']);
});

test('a new max is marked for five seconds', () => {
  show({ speedMs: 9, maxSpeedMs: 12, recentSpeeds: [8, 12, 9, 9, 9, 9] });
  expect(screen.getByLabelText('New max: 43 km/h')).toBeTruthy();
  show({ recentSpeeds: [8, 12, 9, 9, 9, 9, 9] });
  expect(screen.getByLabelText('Max: 43 km/h')).toBeTruthy();
});
