import { AppState } from 'react-native';

import { offerUndo, showNotice, useNoticeStore } from './notice';

const leaveApp = (() => {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  return () => {
    AppState.currentState = 'background';
    for (const listener of listeners) listener('background');
    AppState.currentState = 'active';
  };
})();

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Undo', () => useNoticeStore.getState().notice.undo(), ['undone']],
  ['a few seconds', () => jest.advanceTimersByTime(7000), ['stands']],
  ['another notice', () => showNotice({ tone: 'info', text: 'Other' }), ['stands']],
  ['leaving the app', leaveApp, ['stands']],
])('an offer to undo ends once, by %s', (_, end, expected) => {
  const calls = [];
  offerUndo(
    { text: 'Deleted' },
    () => calls.push('undone'),
    () => calls.push('stands'),
  );
  jest.advanceTimersByTime(0);
  expect(calls).toEqual([]);
  end();
  expect(calls).toEqual(expected);
  jest.runAllTimers();
  showNotice(null);
  expect(calls).toEqual(expected);
});
