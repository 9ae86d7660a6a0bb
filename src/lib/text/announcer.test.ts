import { createAnnouncer } from './announcer';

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
  const notifier = { showFall: jest.fn(), dismissFall: jest.fn(), showInfo: jest.fn() };
  const narrator = { say: jest.fn(), silence: jest.fn() };
  return { notifier, narrator, announcer: createAnnouncer(notifier, narrator) };
}

test('a fall silences tips and posts once a stage, with both actions and the coordinates', () => {
  const { announcer, notifier, narrator } = setUp();
  announcer.alert(alert);
  announcer.alert({ ...alert, now: 1000 });
  expect(narrator.silence).toHaveBeenCalled();
  expect(notifier.showFall.mock.calls).toEqual([
    [
      'Fall detected',
      expect.stringMatching(/30 seconds[^]*47\.05962.*11\.66825/),
      { ok: "I'm OK", call: 'Call emergency' },
    ],
  ]);

  announcer.alert({ ...alert, stage: 'unanswered' });
  announcer.alert({ ...alert, stage: 'recovered' });
  expect(notifier.showFall).toHaveBeenCalledTimes(2);
  expect(notifier.dismissFall).not.toHaveBeenCalled();
  announcer.alert(null);
  expect(notifier.dismissFall).toHaveBeenCalledTimes(1);
});

test('indoors the notification names the hall', () => {
  const { announcer, notifier } = setUp();
  announcer.alert({ ...alert, position: null, facilityId: 'AE-DUB' });
  expect(notifier.showFall.mock.calls[0][1]).toContain('Ski Dubai');
});

test('a notice is posted and spoken, but not spoken over an alert', () => {
  const { announcer, notifier, narrator } = setUp();
  announcer.announce('autoStopped');
  announcer.alert(alert);
  announcer.announce('saveFailed');
  expect(notifier.showInfo).toHaveBeenCalledTimes(2);
  expect(narrator.say.mock.calls).toEqual([
    [expect.stringContaining('Fall detection stays on'), { urgent: true }],
  ]);
});
