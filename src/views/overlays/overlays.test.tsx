import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';

import { IDLE } from '~/lib/live/state';
import { useLiveStore } from '~/store/live';
import { renderView } from '~test/render';

import { FallAlertLayer } from './fallAlert';
import { TouchGuard } from './touchGuard';

jest.mock('~/services', () => ({}));
jest.mock('~/lib/device/storage', () => ({}));

const alert = {
  stage: 'countdown',
  raisedAt: 0,
  now: 12_000,
  position: null,
  facilityId: null,
  fall: { runId: 'r', id: 'f' },
};
const show = state => act(() => useLiveStore.setState(state));

beforeEach(() => {
  jest.useFakeTimers();
  useLiveStore.setState(IDLE);
});

test('the alert is announced, hides the screen under it, and swallows Back', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  renderView(
    <FallAlertLayer>
      <Text>under</Text>
    </FallAlertLayer>,
  );
  show({ alert });
  expect(screen.getByText('18')).toBeTruthy();
  expect(screen.queryByText('under')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Fall detected. I'm OK. Call emergency.",
  );
  expect(listen.mock.calls.at(-1)[1]()).toBe(true);
});

test.each([
  [null, 'No position is known.'],
  ['AE-DUB', 'Ski Dubai'],
])('without a position, in hall %s, it says “%s”', (facilityId, text) => {
  renderView(<FallAlertLayer />);
  show({ alert: { ...alert, stage: 'unanswered', facilityId } });
  expect(screen.getByText(text)).toBeTruthy();
});

test('the touch guard comes only where the screen must stay on, and comes back after use', () => {
  const guard = () => screen.queryByLabelText('Hold to use the screen');
  const wait = () => act(() => jest.advanceTimersByTime(15_000));
  renderView(<TouchGuard />);
  show({ status: 'recording', feed: { survivesLock: true } });
  wait();
  expect(guard()).toBeNull();
  show({ status: 'waiting', feed: { survivesLock: false } });
  wait();
  fireEvent.press(guard());
  fireEvent(guard(), 'longPress');
  expect(guard()).toBeNull();
  wait();
  expect(guard()).not.toBeNull();
});
