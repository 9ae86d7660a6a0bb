// The app's own wiring over the real adapters, with no screen, on a locked phone whose timers never fire.
import { SCENARIOS } from '~/sim/scenarios';
import tips from '../../assets/tips.json';
import { boot } from './boot';
import { START_T } from './fakePhone';

async function lockedApp(os, settings = {}) {
  const { phone, outputs } = boot({ os });
  jest.dontMock('~/lib/i18n');
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
  jest.doMock('~/lib/device/files', () => ({ files: { clearTemporary() {} } }));
  const services = jest.requireActual('~/services');
  await services.launch();
  jest.requireActual('~/store/settings').changeSettings(settings);
  await services.recorder.start({ facility: null, sessionId: null });
  await phone.setLocked(true);
  const press = async actionIdentifier => {
    phone.emit('response', { actionIdentifier, notification: { date: phone.t } });
    await phone.wait(1000);
  };
  return { phone, outputs, press, ...services };
}

describe.each(['ios', 'android'])('on a locked %s phone', os => {
  test('tips are spoken in the phone’s language, though speech never calls back', async () => {
    const { phone, outputs } = await lockedApp(os, { verbosity: 'detailed' });
    await phone.play(SCENARIOS.beginner(START_T));
    expect(outputs.spoken.length).toBeGreaterThan(1);
    for (const { text } of outputs.spoken) expect(tips.map(tip => tip.text.de)).toContain(text);
  });

  test('a fall sounds through the mute, and is answered from its notification', async () => {
    const { phone, outputs, press, recorder, archive } = await lockedApp(os);
    jest.requireActual('~/store/coaching').useCoachingStore.setState({ muted: true });
    await phone.play(SCENARIOS.fall(START_T));
    expect(outputs.tones.length).toBeGreaterThan(20);
    expect(outputs.notifications.get('fall')).toMatchObject({
      title: 'Sturz erkannt',
      body: expect.stringMatching(/\d+\.\d{5}° N, \d+\.\d{5}° E/),
    });

    await press('ok');
    expect(outputs.notifications.has('fall')).toBe(false);
    const [{ run }] = await recorder.stop();
    expect((await archive.read(run.id)).falls).toMatchObject([{ outcome: 'ok' }]);
  });

  test('only Call opens the dialler, with the saved number', async () => {
    const { phone, press, alerts } = await lockedApp(os, { emergencyNumber: '140' });
    const openURL = jest.spyOn(jest.requireMock('react-native').Linking, 'openURL');
    await phone.play(SCENARIOS.fall(START_T));
    expect(openURL).not.toHaveBeenCalled();
    await press('call');
    expect(openURL.mock.calls).toEqual([['tel:140']]);
    // This phone's dialler fails, and the alert stays with the number on it.
    expect(alerts.state.stage).toBe('called');
  });
});
