import { TECHNIQUES } from '~/sim/skiing';
import { FALL, INDOOR, LESSON, lie, lift, OUTDOOR, ski, stand } from '~test/recorderRig';
import { lockedApp, PLATFORMS } from './appOn';

const WEAK_LEFT = ski(24, { ...TECHNIQUES.skidded, faults: ['weakLeft'], dropM: 90 });
const lap = (skiing = WEAK_LEFT) => [stand(4), skiing, stand(6), lift(70, 90), stand(4)];
const debriefs = app => app.said().filter(text => text.startsWith('Wertung'));
const coach = app => app.useCoachingStore.getState();

describe.each(PLATFORMS)('on a locked %s phone', os => {
  test('each lift brings a debrief with the score, the focus and one thing for the next descent', async () => {
    const app = await lockedApp(os);
    await app.act([...lap(), ...lap()]);
    expect(debriefs(app)).toEqual([
      expect.stringMatching(/^Wertung \d+\. .*Deine Linkskurven.*\. \S.+\.$/),
      expect.stringMatching(
        /^Wertung \d+, etwa wie zuvor\. Deine Linkskurven: links \d+°, rechts \d+°\. \S.+\.$/,
      ),
    ]);
    expect(coach(app).remark.debrief.reviewed).toMatchObject({
      fault: 'weakLeft',
      progress: 'same',
    });
    await app.act([ski(8)]);
    expect(coach(app).remark?.debrief).toBeUndefined();
  });

  test('the focus and the mute outlast a relaunch', async () => {
    const first = await lockedApp(os, { muted: true });
    await first.act(lap());
    const app = await first.relaunch();
    expect(coach(app).owner.focus).toEqual(coach(first).owner.focus);
    expect(coach(app).owner.focus.fault).toBe('weakLeft');
    await app.recorder.start(OUTDOOR);
    await app.act(lap());
    expect(coach(app).remark.debrief.change).not.toBeNull();
    expect(app.said()).toEqual([]);
  });

  test.each([
    [{}, { tips: true, debriefs: 1 }],
    [{ liftsOnly: true }, { tips: false, debriefs: 1 }],
    [{ muted: true }, { tips: false, debriefs: 0 }],
    [{ verbosity: 'off' }, { tips: false, debriefs: 0 }],
  ])('with %j it says %j, and always shows the debrief', async (settings, expected) => {
    const app = await lockedApp(os, settings);
    await app.act(lap());
    const count = debriefs(app).length;
    expect({ tips: app.said().length > count, debriefs: count }).toEqual(expected);
    expect(coach(app).remark).toHaveProperty('debrief');
  });

  test('a tip goes when it is stale, or tips are switched off', async () => {
    for (const [change, seconds] of [
      [{}, 31],
      [{ verbosity: 'off' }, 2],
    ]) {
      const app = await lockedApp(os);
      await app.act([stand(4), { ...WEAK_LEFT, turns: 14 }, stand(2)]);
      expect(coach(app).remark).toHaveProperty('tip');
      app.changeSettings(change);
      await app.act([stand(seconds)]);
      expect(coach(app).remark).toBeNull();
    }
  });

  test.each([
    ['outdoors', OUTDOOR],
    ['in a hall', INDOOR],
  ])('a drill sounds for each good turn, and its result comes on the lift, %s', async (_, plan) => {
    const app = await lockedApp(os, {}, plan);
    app.coaching.owner.chooseDrill('shortTurns');
    await app.act(lap(ski(24, { ...TECHNIQUES.skidded, turnS: 1.3, dropM: 90 })));
    expect(app.outputs.tones.length).toBeGreaterThanOrEqual(18);
    expect(new Set(app.outputs.tones)).toEqual(new Set(['chime.wav']));
    expect(app.said()).toEqual([
      expect.stringMatching(/Übung bestanden: \d+ von \d+ Kurven gut\.$/),
    ]);
  });

  test('a pupil is coached, and the owner’s coach learns nothing from it', async () => {
    const app = await lockedApp(os, { proUnlocked: true }, LESSON);
    await app.act([...lap(), ...lap()]);
    expect(debriefs(app)).toHaveLength(2);
    expect(coach(app).lesson.pupil.focus.fault).toBe('weakLeft');
    expect(coach(app).owner).toMatchObject({ focus: null, recent: [], lastScore: null });
  });

  test('no debrief is spoken over the alarm', async () => {
    const app = await lockedApp(os, { liftsOnly: true });
    await app.act([stand(4), WEAK_LEFT, ...FALL, lie(5)]);
    await app.recorder.stop();
    expect(app.said()).toEqual([]);
  });

  test('"Delete all data" makes the coach forget', async () => {
    const app = await lockedApp(os);
    await app.act(lap());
    await app.deleteAllData();
    expect([...app.values.keys()]).toEqual([]);
    expect(coach(app).owner.focus).toBeNull();
  });
});
