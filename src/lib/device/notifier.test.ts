import { boot } from '~test/phone/boot';

const ACTIONS = { ok: 'I’m OK', call: 'Call' };
const press = (actionIdentifier, date = 1) => ({ actionIdentifier, notification: { date } });

function setUp() {
  const { phone, outputs } = boot({ os: 'android' });
  return { phone, outputs, notifier: jest.requireActual('./notifier').notifier };
}

test('a fall goes to an alarm channel, and only Call needs the phone unlocked', async () => {
  const { phone, outputs, notifier } = setUp();
  notifier.showFall('Fall', 'Counting down', ACTIONS);
  notifier.showFall('Fall', '47.0, 11.0', ACTIONS);
  await phone.settle();
  const [shown, ...others] = outputs.notifications.values();
  expect(others).toEqual([]);
  expect(shown).toMatchObject({ body: '47.0, 11.0', interruptionLevel: 'timeSensitive' });
  expect(outputs.channels.get(shown.channelId)).toMatchObject({
    audioAttributes: { usage: 'alarm' },
    lockscreenVisibility: 'public',
  });
  expect(outputs.buttons).toMatchObject([
    { identifier: 'ok', options: { opensAppToForeground: false } },
    { identifier: 'call', options: { opensAppToForeground: true } },
  ]);
});

test('a dismissal straight after a fall removes it, and nothing else', async () => {
  const { phone, outputs, notifier } = setUp();
  notifier.showInfo('Ski Coach', 'Run saved');
  notifier.showFall('Fall', 'Counting down', ACTIONS);
  notifier.dismissFall();
  await phone.settle();
  expect([...outputs.notifications.values()]).toMatchObject([{ body: 'Run saved' }]);
});

test('the press that launched the app is heard once, and later presses too', () => {
  const { phone, outputs, notifier } = setUp();
  const heard = [];
  outputs.lastResponse = press('call');
  notifier.onFallAction(action => heard.push(action));
  phone.emit('response', press('call'));
  expect(heard).toEqual(['call']);
  expect(outputs.lastResponse).toBeNull();
  phone.emit('response', press('expo.modules.notifications.actions.DEFAULT'));
  phone.emit('response', press('call'));
  phone.emit('response', press('ok'));
  expect(heard).toEqual(['call', 'call', 'ok']);
});
