import {
  FALL,
  freezeTimers,
  INDOOR,
  LESSON,
  lift,
  OUTDOOR,
  recording,
  rig,
  samplesOf,
  ski,
  stand,
} from '~test/recorderRig';

freezeTimers();

const OTHER = { ...LESSON, sessionId: '5e551000-0000-4000-8000-000000000001' };
const SLOW = { rates: { accel: 20, gyro: 20 } };
const DESCENT = [stand(3), ski(14), stand(5)];
const ROUND = [...DESCENT, lift(70, 70), stand(5)];
const PRO = { pro: true };

const stored = async (r, field) => (await r.stored()).map(({ run }) => run[field]);
const statuses = r => r.states.map(s => s.status).filter((s, i, all) => s !== all[i - 1]);

async function waiting(plan, options = PRO) {
  const r = await recording(plan, options);
  await r.act(DESCENT, SLOW);
  await r.wait(620, 10);
  expect(r.state.status).toBe('waiting');
  return r;
}

describe('a Start under another plan', () => {
  test.each([
    ['another lesson', LESSON],
    ["the owner's run", OUTDOOR],
  ])('closes %s, and takes the descents that follow', async (_, plan) => {
    const r = await recording(plan, PRO);
    await r.act(DESCENT, SLOW);
    expect(await r.recorder.start(OTHER)).toBe('started');
    expect(statuses(r).slice(-3)).toEqual(['recording', 'watching', 'recording']);
    expect(r.feed.calls.slice(1)).toEqual(['start']);
    await r.act([...ROUND, ...DESCENT], SLOW);
    const relaunched = r.relaunch();
    await relaunched.launch();
    expect(relaunched.state.plan).toEqual(OTHER);
    await r.recorder.stop();
    expect(await stored(r, 'sessionId')).toEqual([
      plan.sessionId,
      OTHER.sessionId,
      OTHER.sessionId,
    ]);
  });

  test('moves into a hall', async () => {
    const r = await recording(OUTDOOR);
    await r.act(DESCENT, SLOW);
    await r.recorder.start(INDOOR);
    expect(r.state).toMatchObject({ status: 'recording', plan: INDOOR, totals: { turnCount: 0 } });
    expect(r.feed.indoor).toBe(true);
    expect(await stored(r, 'mode')).toEqual(['outdoor']);
  });

  test('ends a wait', async () => {
    const r = await waiting(LESSON);
    await r.recorder.start(OTHER);
    await r.act(ROUND, SLOW);
    expect(await stored(r, 'sessionId')).toEqual([LESSON.sessionId, OTHER.sessionId]);
  });

  test('closes the old one at the free limit too, and watches', async () => {
    const r = await recording(LESSON);
    await r.act([...ROUND, ...ROUND, ...DESCENT], SLOW);
    expect(await r.recorder.start(OTHER)).toBe('limitReached');
    expect(r.state).toMatchObject({ status: 'watching', plan: null });
    expect(await stored(r, 'countsTowardLimit')).toEqual([true, true, true]);
  });

  test('is not one under an equal plan', async () => {
    const r = await recording(INDOOR);
    await r.act(DESCENT, SLOW);
    await r.recorder.start({ ...INDOOR, facility: { ...INDOOR.facility } });
    expect(r.eventTypes()).toEqual([]);
    expect(r.state.totals.turnCount).toBe(14);
  });
});

describe('ending the plan', () => {
  test('closes the run, and leaves nothing for the next launch', async () => {
    const r = await recording(LESSON);
    await r.act(DESCENT, SLOW);
    expect(await r.recorder.endPlan()).toMatchObject([
      { run: { sessionId: LESSON.sessionId, state: 'finished', turnCount: 14 } },
    ]);
    expect(r.feed.listener).toBeNull();
    const relaunched = r.relaunch();
    await relaunched.launch();
    expect(relaunched.state.status).toBe('idle');
  });

  test('ends a wait, also for the next launch', async () => {
    const r = await waiting(LESSON);
    expect(await r.recorder.endPlan()).toEqual([]);
    const relaunched = r.relaunch();
    await relaunched.launch();
    expect([r.state.status, relaunched.state.status]).toEqual(['idle', 'idle']);
  });

  test.each([
    ['recording', () => recording(LESSON)],
    ['waiting', () => waiting(LESSON)],
  ])('while %s keeps the watch, whose falls are no longer the pupil’s', async (_, begin) => {
    const r = await begin();
    await r.recorder.watch();
    await r.recorder.endPlan();
    expect(r.state).toMatchObject({ status: 'watching', plan: null });
    await r.act([ski(6), ...FALL]);
    expect((await r.stored()).at(-1).run).toMatchObject({ fallCount: 1, sessionId: null });
  });

  test('keeps the watch that followed the free limit', async () => {
    const r = await recording(LESSON);
    await r.act([...ROUND, ...ROUND, ...ROUND], SLOW);
    await r.recorder.endPlan();
    expect(r.state).toMatchObject({ status: 'watching', plan: null });
  });

  test('leaves an alert sounding', async () => {
    const r = await recording(LESSON);
    await r.act([ski(14), ...FALL]);
    await r.recorder.endPlan();
    expect(r.alarm.sounding).toBe(true);
    expect(r.feed.listener).not.toBeNull();
    expect(await stored(r, 'fallCount')).toEqual([1]);
  });

  test('does nothing when idle', async () => {
    const r = rig();
    expect(await r.recorder.endPlan()).toEqual([]);
    expect([r.feed.calls, r.states]).toEqual([[], []]);
  });
});

describe('Next run', () => {
  const plans = [
    ['a lesson', LESSON],
    ['a hall', INDOOR],
  ];

  test.each(plans)(
    'in %s loses no turn and counts none twice, whenever it is pressed',
    async (_, plan) => {
      const samples = samplesOf([stand(3), ski(30), stand(8)], SLOW);
      for (let afterMs = 25_000; afterMs < 29_000; afterMs += 700) {
        const r = await recording(plan, PRO);
        const pressT = r.feed.t + afterMs;
        await r.play(samples.filter(([, t]) => t <= pressT));
        await r.recorder.nextRun();
        expect(await r.stored()).toHaveLength(1);
        await r.play(samples.filter(([, t]) => t > pressT));
        await r.recorder.stop();
        const [first, second, ...others] = await r.stored();
        expect(others).toEqual([]);
        expect(first.run.endedAt).toBe(second.run.startedAt);
        expect(first.run.turnCount + second.run.turnCount).toBe(30);
        const gapMs = second.points[0].t - first.points.at(-1).t;
        expect(gapMs).toBeGreaterThanOrEqual(0);
        expect(gapMs).toBeLessThanOrEqual(1100);
        expect(r.feed.calls.slice(1)).toEqual(['start', 'stop']);
      }
    },
  );

  test.each(plans)('in %s closes nothing when nothing was skied since', async (_, plan) => {
    const r = await recording(plan, PRO);
    await r.recorder.nextRun();
    await r.act(DESCENT, SLOW);
    await r.recorder.nextRun();
    await r.recorder.nextRun();
    await r.act([stand(30), lift(70, 70)], SLOW);
    await r.recorder.nextRun();
    await r.recorder.stop();
    expect(await stored(r, 'turnCount')).toEqual([14]);
  });

  test('leaves a fall with the run that it happened in', async () => {
    const r = await recording(LESSON, PRO);
    await r.act([ski(14), ...FALL, stand(5)]);
    await r.recorder.nextRun();
    await r.act(DESCENT);
    await r.recorder.stop();
    expect(await stored(r, 'fallCount')).toEqual([1, 0]);
  });

  test('honours the free limit', async () => {
    const r = await recording(LESSON);
    for (let i = 0; i < 4; i++) {
      await r.act(DESCENT, SLOW);
      await r.recorder.nextRun();
    }
    expect(r.state.status).toBe('watching');
    expect(r.eventTypes()).toContain('limitReached');
    expect(await stored(r, 'turnCount')).toEqual([14, 14, 14]);
  });

  test('leaves the owner’s run whole', async () => {
    const r = await recording(OUTDOOR);
    await r.act(DESCENT, SLOW);
    await r.recorder.nextRun();
    expect(r.eventTypes()).toEqual([]);
  });
});

describe('the lower slope of a hall', () => {
  const LOW = [stand(5), ski(12, { dropM: 15 }), stand(8)];
  const TOW = lift(40, 15, { seated: false });
  const notices = r => r.eventTypes().filter(type => type === 'lowerSlope');

  test('is explained once a Start', async () => {
    const r = await recording(INDOOR);
    await r.act([...LOW, TOW, ...LOW, TOW], SLOW);
    expect(notices(r)).toHaveLength(1);
    await r.recorder.stop();
    await r.recorder.start(INDOOR);
    await r.act([...LOW, TOW], SLOW);
    expect(notices(r)).toHaveLength(2);
  });

  test('is not explained at Stop, nor is a lap', async () => {
    const r = await recording(INDOOR);
    await r.act([...ROUND, ...LOW], SLOW);
    await r.recorder.stop();
    expect(await stored(r, 'state')).toEqual(['finished', 'discarded']);
    expect(notices(r)).toEqual([]);
  });
});
