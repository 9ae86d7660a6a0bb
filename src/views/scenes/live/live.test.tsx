import { act, screen } from '@testing-library/react-native';

import { IDLE } from '~/lib/live/state';
import { useLiveStore } from '~/store/live';
import { useSettingsStore } from '~/store/settings';
import * as texts from '~/views/components/text';
import { renderView } from '~test/render';

import { FiguresCard } from './figuresCard';
import { NowBand } from './nowBand';
import { SpeedCard } from './speedCard';

jest.mock('~/lib/device/storage', () => ({
  keyValueStore: jest.requireActual('~/lib/storage/memoryStore').createMemoryStore(),
}));
jest.mock('~/views/components/text', () => {
  const real = jest.requireActual('~/views/components/text');
  return { ...real, AppText: jest.fn(real.AppText) };
});

const ALL = { speed: true, vertical: true, turns: true };
const sums = figures => ({ ...IDLE.totals, measured: ALL, ...figures });
const show = state => act(() => useLiveStore.setState(state));

beforeEach(() => {
  useSettingsStore.setState({ units: 'metric' });
  useLiveStore.setState({ ...IDLE, status: 'recording', doing: 'descent' });
  renderView(
    <>
      <NowBand earlier={0} />
      <SpeedCard />
      <FiguresCard earlier={0} />
    </>,
  );
});

test('a fix shows at once, and renders only the figures whose digits changed', () => {
  expect(screen.getByLabelText('Max: — km/h')).toBeTruthy();
  show({ descentCount: 1, speedMs: 8, totals: sums({ maxSpeedMs: 12, avgSpeedMs: 7 }) });
  texts.AppText.mockClear();
  show({ speedMs: 10, totals: sums({ maxSpeedMs: 12, avgSpeedMs: 7.01 }), elapsedS: 1 });
  expect(screen.getByLabelText('Speed: 36 km/h')).toBeTruthy();
  expect(texts.AppText.mock.calls.map(([{ children }]) => children)).toEqual([
    '0:01',
    '36',
    'km/h',
  ]);
});

test('a new max is marked for five seconds, and never in a vehicle', () => {
  show({ descentCount: 1 });
  show({ speedMs: 9, totals: sums({ maxSpeedMs: 12 }), recentSpeeds: [8, 12, 9, 9, 9, 9] });
  expect(screen.getByLabelText('New max: 43 km/h')).toBeTruthy();
  show({ recentSpeeds: [8, 12, 9, 9, 9, 9, 9] });
  expect(screen.getByLabelText('Max: 43 km/h')).toBeTruthy();
  show({ doing: 'vehicle', recentSpeeds: [9, 11, 14] });
  expect(screen.getByLabelText('Max: 43 km/h')).toBeTruthy();
});

test.each([
  [{ doing: 'descent' }, 'Descent 4'],
  [{ doing: 'lift' }, 'Lift'],
  [{ doing: 'walk' }, 'Walking'],
  [{ doing: 'vehicle' }, 'In a vehicle'],
  [{ doing: 'stop' }, 'At rest'],
  [{ doing: 'walk', status: 'waiting' }, 'Waiting'],
])('%j reads “%s”', (state, word) => {
  show({ ...state, descentCount: 4 });
  expect(screen.getByTestId('now').props.children).toBe(word);
});

test('the descent stands beside the run, and what was not measured is no zero', () => {
  const measured = { ...ALL, speed: false };
  show({
    descentCount: 2,
    descent: sums({ measured, turnCount: 0 }),
    totals: sums({ measured, turnCount: 40, score: 71 }),
  });
  const labels = screen.getAllByLabelText(/^(Score|Turns|Distance)/);
  expect(labels.map(cell => cell.props['aria-label'])).toEqual([
    'Score, Descent 2: —',
    'Score: 71',
    'Turns, Descent 2: 0',
    'Turns: 40',
    'Distance, Descent 2: —',
    'Distance: —',
  ]);
});
