import { IDLE } from '~/lib/live/state';
import {
  freezeTimers,
  gate,
  INDOOR,
  OUTDOOR,
  recording,
  rig,
  samplesOf,
  settle,
  ski,
  stand,
  T0,
} from '~test/recorderRig';

freezeTimers();

describe('Start and Stop', () => {
  test('record one run, store it and leave everything off', async () => {
    const r = await recording();
    await r.act([stand(2), ski(12), stand(3)]);
    const [record, ...others] = await r.recorder.stop();
    expect(others).toEqual([]);
    expect(record.run).toMatchObject({
      state: 'finished',
      mode: 'outdoor',
      startedAt: T0,
      endedAt: r.feed.t,
      utcOffsetMin: 60,
      turnCount: 12,
      countsTowardLimit: true,
      noScoreReason: null,
      sensorGapS: 0,
    });
    expect(record.run.score).toBeGreaterThan(0);
    expect(await r.stored()).toEqual([record]);
    expect(r.events.at(-1)).toEqual({ type: 'runClosed', record });
    expect(r.state).toEqual(IDLE);
    expect(r.feed.listener).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('launch switches off a feed that a crash left on', async () => {
    const r = rig();
    expect(await r.launch()).toEqual([]);
    expect(r.feed.calls).toEqual(['stop']);
  });

  test('double taps make one run', async () => {
    const r = rig();
    const starts = [r.recorder.start(OUTDOOR), r.recorder.start(OUTDOOR)];
    expect(await Promise.all(starts)).toEqual(['started', 'started']);
    await r.act([ski(12)]);
    const stops = await Promise.all([r.recorder.stop(), r.recorder.stop()]);
    expect(stops.map(closed => closed.length)).toEqual([1, 0]);
    expect(r.feed.calls).toEqual(['start', 'stop']);
    expect(await r.stored()).toHaveLength(1);
  });

  test('Stop while the feed is starting ends idle', async () => {
    const r = rig();
    const slow = gate();
    r.feed.beforeStart = () => slow.passed;
    const started = r.recorder.start(OUTDOOR);
    await settle();
    const stopped = r.recorder.stop();
    slow.open();
    await Promise.all([started, stopped]);
    expect(r.state).toEqual(IDLE);
    expect(r.feed.listener).toBeNull();
    expect(await r.stored()).toEqual([]);
  });

  test.each(['start', 'watch'])(
    'a feed that fails on %s is reported, and can be tried again',
    async call => {
      const r = rig();
      r.feed.beforeStart = () => Promise.reject(new Error('no service'));
      await expect(r.recorder[call](OUTDOOR)).rejects.toThrow('no service');
      expect(r.state).toEqual(IDLE);
      expect(r.feed.calls).toEqual(['start', 'stop']);
      expect(jest.getTimerCount()).toBe(0);
      r.feed.beforeStart = async () => {};
      await r.recorder[call](OUTDOOR);
      expect(r.state.status).not.toBe('idle');
    },
  );

  test('a feed that fails to stop is stopped later, and the run is kept', async () => {
    const r = await recording();
    await r.act([ski(12)]);
    jest.spyOn(r.feed, 'stop').mockRejectedValueOnce(new Error('busy'));
    expect(await r.recorder.stop()).toHaveLength(1);
    expect(r.feed.listener).not.toBeNull();
    await jest.advanceTimersByTimeAsync(1000);
    expect(r.feed.listener).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('the run is saved before the feed is stopped', async () => {
    const r = await recording();
    await r.act([ski(12)]);
    const slow = gate();
    r.beforeWrite = () => slow.passed;
    const stopped = r.recorder.stop();
    await settle();
    expect(r.feed.listener).not.toBeNull();
    slow.open();
    await stopped;
    expect(r.feed.listener).toBeNull();
  });

  test('Start from watching keeps the feed, also to go indoors', async () => {
    const r = rig();
    await r.recorder.watch();
    await r.recorder.start(OUTDOOR);
    expect(r.feed.calls).toEqual(['start']);
    await Promise.all([r.recorder.stop(), r.recorder.watch()]);
    expect(r.state.status).toBe('watching');
    await r.recorder.start(INDOOR);
    expect(r.feed.calls).toEqual(['start']);
    expect(r.feed.indoor).toBe(true);
  });

  test('reset drops the recording and every unsaved write', async () => {
    const r = await recording();
    r.fillDisk();
    await r.act([ski(12)]);
    await r.reset();
    r.freeDisk();
    await r.archive.clear();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(r.state).toEqual(IDLE);
    expect(r.feed.listener).toBeNull();
    expect(r.values.size).toBe(0);
  });
});

describe('the 20 s rule', () => {
  const stateAfter = async (samples, waitS = 0) => {
    const r = await recording();
    await r.play(samples);
    await r.wait(waitS);
    const [{ run }] = await r.recorder.stop();
    expect(await r.stored()).toHaveLength(run.countsTowardLimit ? 1 : 0);
    return run.state;
  };
  const skiing = samplesOf([ski(30)]);
  const between = (fromS, toS) =>
    skiing.filter(([, t]) => t >= T0 + fromS * 1000 && t <= T0 + toS * 1000);

  test('turns at 20 s of data', async () => {
    expect(await stateAfter(between(0, 19.9))).toBe('discarded');
    expect(await stateAfter(between(0, 20))).toBe('finished');
  });

  test('ticks and gaps are not data', async () => {
    expect(await stateAfter(between(0, 10), 25)).toBe('discarded');
    expect(await stateAfter(between(15, 25))).toBe('discarded');
    expect(await stateAfter([...between(0, 5), ...between(45, 50)])).toBe('discarded');
  });

  test('a discarded run still reports its turns', async () => {
    const r = await recording();
    await r.act([ski(4), stand(2)]);
    expect((await r.recorder.stop())[0].run).toMatchObject({ state: 'discarded', turnCount: 4 });
  });
});

describe('missing sensors', () => {
  test('without a gyroscope there is speed, and the reason for no score', async () => {
    const r = await recording();
    await r.act([ski(12)], { rates: { gyro: 0 } });
    const [{ run }] = await r.recorder.stop();
    expect(run).toMatchObject({ score: null, noScoreReason: 'noGyroscope', sensorGapS: 0 });
    expect(run.maxSpeedMs).toBeGreaterThan(5);
  });

  test('without location there are turns, a score and rows', async () => {
    const r = await recording();
    await r.act([ski(12), stand(2)], { rates: { fix: 0, baro: 0 } });
    expect(r.state.speedMs).toBeNull();
    const [{ run, points }] = await r.recorder.stop();
    expect(run).toMatchObject({ turnCount: 12, score: expect.any(Number) });
    expect(points.length).toBeGreaterThan(20);
  });

  test('a straight run has no turns to score', async () => {
    const r = await recording();
    await r.act([{ kind: 'straight', seconds: 25, speedMs: 8 }]);
    expect((await r.recorder.stop())[0].run.noScoreReason).toBe('noTurns');
  });

  test('silence of the motion sensors is added up, also at the end', async () => {
    const r = await recording();
    const silent = s => (s > 10 && s < 25) || s > 53;
    const samples = samplesOf([{ kind: 'ski', seconds: 62 }]).filter(([, t]) => t <= T0 + 60_000);
    await r.play(samples.filter(([kind, t]) => kind === 'fix' || !silent((t - T0) / 1000)));
    expect((await r.recorder.stop())[0].run.sensorGapS).toBe(22);
  });

  test('a phone without motion sensors has no gap, and says that it sees no falls', async () => {
    const r = rig();
    Object.assign(r.feed.status, { accelerometer: false, gyroscope: false });
    await r.recorder.start(OUTDOOR);
    await r.act([ski(12)], { rates: { accel: 0, gyro: 0 } });
    expect(r.state.fallWatch).toBe('noSensor');
    expect((await r.recorder.stop())[0].run.sensorGapS).toBe(0);
  });
});
