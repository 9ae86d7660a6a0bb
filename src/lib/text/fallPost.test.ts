import { FallPost } from './fallPost';

const position = { t: 0, lat: 47.05962, lon: 11.66825, altM: 3058, accuracyM: 4 };
const alert = {
  stage: 'countdown',
  raisedAt: 0,
  now: 0,
  position,
  facilityId: null,
  fall: { runId: 'r', id: 'f' },
};

function setUp() {
  const notifier = {
    showFall: jest.fn(),
    dismissFall: jest.fn(),
    ringIn: jest.fn(),
    stopRinging: jest.fn(),
  };
  const post = new FallPost(notifier, () => '140');
  const places = () => notifier.showFall.mock.calls.map(([{ place }]) => place);
  return { notifier, post, places };
}

test('a fall posts once a stage, with both actions and the coordinates', () => {
  const { post, notifier } = setUp();
  post.follow(alert);
  post.follow({ ...alert, now: 1000 });
  expect(notifier.showFall.mock.calls).toEqual([
    [
      {
        title: 'Fall detected',
        place: '47.05962° N, 11.66825° E',
        body: expect.stringContaining('30 seconds'),
        actions: { ok: "I'm OK", call: 'Call emergency' },
      },
    ],
  ]);

  post.follow({ ...alert, stage: 'unanswered' });
  expect(notifier.stopRinging).not.toHaveBeenCalled();
  post.follow({ ...alert, stage: 'recovered' });
  expect(notifier.showFall).toHaveBeenCalledTimes(2);
  expect(notifier.ringIn.mock.calls).toEqual([
    [30_000, expect.stringContaining('47.05962'), 'Close'],
  ]);
  expect(notifier.stopRinging).toHaveBeenCalled();
  expect(notifier.dismissFall).not.toHaveBeenCalled();
  post.follow(null);
  expect(notifier.dismissFall).toHaveBeenCalledTimes(1);
});

test('the hall gives way to a position, which is posted again when it has moved, and not when it creeps', () => {
  const { post, places } = setUp();
  post.follow({ ...alert, position: null, facilityId: 'AE-DUB' });
  for (const lat of [47, 47.0002, 47.0004, 47.0006]) {
    post.follow({ ...alert, facilityId: 'AE-DUB', position: { ...position, lat } });
  }
  expect(places()).toEqual(['Ski Dubai', '47.00000° N, 11.66825° E', '47.00060° N, 11.66825° E']);
});

test('a launch without an alert clears what the last one left', () => {
  const { post, notifier } = setUp();
  post.follow(null);
  expect(notifier.dismissFall).toHaveBeenCalled();
  expect(notifier.stopRinging).toHaveBeenCalled();
});
