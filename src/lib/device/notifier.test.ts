import { boot } from '~test/phone/boot';

const fall = body => ({
  title: 'Fall',
  place: '47.0, 11.0',
  body,
  actions: { ok: 'I’m OK', call: 'Call' },
});
const press = (actionIdentifier, date = 1) => ({ actionIdentifier, notification: { date } });

function setUp(os) {
  return { ...boot({ os }), notifier: jest.requireActual('./notifier').notifier };
}

test('on Android a fall goes to an alarm channel, in place of the last', async () => {
  const { phone, notifications, notifier } = setUp('android');
  notifier.showFall(fall('Counting down'));
  notifier.showFall(fall('Hurt'));
  await phone.settle();
  const [shown, ...others] = notifications.shown.values();
  expect(others).toEqual([]);
  expect(shown.body).toBe('47.0, 11.0\nHurt');
  expect(notifications.channels.get(shown.channelId)).toMatchObject({
    audioAttributes: { usage: 'alarm' },
    lockscreenVisibility: 'public',
  });
});

test('on iOS only Call needs the phone unlocked', async () => {
  const { phone, notifications, notifier } = setUp('ios');
  notifier.showFall(fall('Hurt'));
  await phone.settle();
  expect(notifications.buttons).toMatchObject([
    { identifier: 'ok', options: { opensAppToForeground: false } },
    { identifier: 'call', options: { opensAppToForeground: true } },
  ]);
});

test.each(['ios', 'android'])(
  'a dismissal straight after a fall removes it, and nothing else (%s)',
  async os => {
    const { phone, notifications, notifier } = setUp(os);
    notifier.showInfo('Ski Coach', 'Run saved');
    notifier.showFall(fall('Counting down'));
    notifier.dismissFall();
    await phone.settle();
    expect([...notifications.shown.values()]).toMatchObject([{ body: 'Run saved' }]);
  },
);

test('the press that launched the app is heard once, and later presses too', () => {
  const { phone, notifications, notifier } = setUp('ios');
  const heard = [];
  notifications.lastResponse = press('call');
  notifier.onFallAction(action => heard.push(action));
  phone.emit('response', press('call'));
  expect(heard).toEqual(['call']);
  expect(notifications.lastResponse).toBeNull();
  phone.emit('response', press('expo.modules.notifications.actions.DEFAULT'));
  phone.emit('response', press('call'));
  phone.emit('response', press('ok'));
  expect(heard).toEqual(['call', 'call', 'ok']);
});
