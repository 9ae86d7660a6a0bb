import { boot } from '~test/phone/boot';

const VOICE = { id: 'anna', language: 'de-DE', offline: null };

function setUp(options) {
  const { phone, outputs } = boot(options);
  const { alarm } = jest.requireActual('./alarm');
  const { speaker } = jest.requireActual('./speaker');
  return { outputs, alarm, speaker, settle: () => phone.settle() };
}

describe.each([{ os: 'ios' }, { os: 'android' }])('on %j', options => {
  test('every pulse sounds and vibrates, and the music comes back at the end', async () => {
    const { outputs, alarm, settle } = setUp(options);
    alarm.begin();
    for (const urgency of [0, 0, 1, 2]) {
      alarm.pulse(urgency);
      await settle();
    }
    expect(outputs.tones).toEqual(['alarm0.wav', 'alarm0.wav', 'alarm1.wav', 'alarm2.wav']);
    expect(outputs.vibrations).toHaveLength(4);
    expect(outputs.musicDucked).toBe(true);
    alarm.end();
    await settle();
    expect(outputs.musicDucked).toBe(false);
  });

  test('while audio is refused it still vibrates, and it sounds again afterwards', async () => {
    const { outputs, alarm, speaker, settle } = setUp(options);
    outputs.audioFails = true;
    alarm.begin();
    alarm.pulse(0);
    speaker.stop();
    expect(await speaker.voices()).toEqual([]);
    await settle();
    outputs.audioFails = false;
    alarm.pulse(1);
    await settle();
    expect(outputs.tones).toEqual(['alarm1.wav']);
    expect(outputs.vibrations).toHaveLength(2);
  });

  test('speech uses the voice that it is given, and reports its end', async () => {
    const { outputs, speaker, settle } = setUp(options);
    const onDone = jest.fn();
    const [voice] = await speaker.voices();
    speaker.speak('Früher kanten', voice, onDone);
    await settle();
    expect(outputs.spoken).toMatchObject([{ text: 'Früher kanten', voice: 'anna' }]);
    expect(onDone).not.toHaveBeenCalled();
    outputs.spoken[0].end();
    await settle();
    expect(onDone).toHaveBeenCalledTimes(1);
  });

  test('only Android has a page for voices, with the speech settings as second choice', async () => {
    const { outputs, speaker } = setUp(options);
    const android = options.os === 'android';
    expect(await speaker.openInstaller()).toBe(android);
    expect(outputs.intents).toEqual(android ? ['com.android.settings.TTS_SETTINGS'] : []);
  });
});

describe('the iOS audio session', () => {
  test('ducks music for a tip only, even one that never calls back', async () => {
    const { outputs, speaker, settle } = setUp({ os: 'ios' });
    for (const end of [() => outputs.spoken[0].end(), speaker.stop, jest.runAllTimers]) {
      speaker.speak('Tip', VOICE, () => {});
      await settle();
      expect(outputs.musicDucked).toBe(true);
      end();
      await settle();
      expect(outputs.musicDucked).toBe(false);
    }
  });

  test('is not given up by a tip that ends under the alarm, or under the next tip', async () => {
    const { outputs, alarm, speaker, settle } = setUp({ os: 'ios' });
    speaker.speak('First', VOICE, () => {});
    await settle();
    speaker.stop();
    speaker.speak('Second', VOICE, () => {});
    outputs.spoken[0].end();
    await settle();
    expect(outputs.musicDucked).toBe(true);
    alarm.begin();
    outputs.spoken[1].end();
    await settle();
    expect(outputs.musicDucked).toBe(true);
  });

  test('plays nothing that was stopped before the session came up', async () => {
    const { outputs, alarm, speaker, settle } = setUp({ os: 'ios' });
    speaker.speak('Tip', VOICE, () => {});
    speaker.stop();
    alarm.begin();
    alarm.pulse(0);
    alarm.end();
    await settle();
    expect(outputs).toMatchObject({ spoken: [], tones: [], musicDucked: false });
  });
});

test('Expo Go on Android names the bare language, and leaves the session switch alone', async () => {
  const { outputs, speaker, settle } = setUp({ os: 'android', expoGo: true });
  speaker.speak('Tip', VOICE, () => {});
  await settle();
  expect(outputs).toMatchObject({ spoken: [{ language: 'de' }], musicDucked: false });
});
