import { localDay } from '~/util/time';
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
  T0,
} from '~test/recorderRig';

freezeTimers();

const HALL = { origin: { lat: 51.2, lon: 6.6, altM: 50 }, rates: { accel: 20, gyro: 20 } };
const LAP = [stand(5), ski(16, { dropM: 80 }), stand(8)];
const HALL_LIFT = lift(90, 80, { speedMs: 2.5, seated: false });
const laps = count => Array.from({ length: count }, () => [...LAP, HALL_LIFT]).flat();

const SLOW = { rates: { accel: 20, gyro: 20 } };
const RIDE = [stand(10), { kind: 'walk', seconds: 12 }, stand(15), lift(200, 200), stand(10)];
const DESCENT = [ski(20), stand(5)];

describe('indoors', () => {
  test('each lap is a run, with no speed, distance or position', async () => {
    const r = await recording(INDOOR, { pro: true });
    await r.act([...laps(2), ...LAP], HALL);
    expect(r.state).toMatchObject({
      runCount: 3,
      speedMs: null,
      totals: { maxSpeedMs: 0, distanceM: 0, measured: { speed: false, vertical: true } },
    });
    expect(r.state.totals.verticalM).toBeCloseTo(240, -1.3);
    expect(await r.recorder.stop()).toHaveLength(1);
    const stored = await r.stored();
    expect(stored).toHaveLength(3);
    for (const { run, points, turns } of stored) {
      expect(run).toMatchObject({
        mode: 'indoor',
        facilityId: 'HALL80',
        state: 'finished',
        distanceM: 0,
        maxSpeedMs: 0,
        avgSpeedMs: 0,
      });
      expect(run.verticalM).toBeCloseTo(80, -1);
      expect(Math.abs(run.turnCount - 16)).toBeLessThanOrEqual(1);
      const { edgeControl, turnQuality } = run.subscores;
      expect(Math.abs(run.score - (edgeControl + turnQuality) / 2)).toBeLessThanOrEqual(0.5);
      expect(points.length).toBeGreaterThan(20);
      expect(points.filter(p => p.lat !== null || p.lon !== null || p.speedMs !== null)).toEqual(
        [],
      );
      expect(turns.filter(turn => turn.radiusM !== null)).toEqual([]);
    }
  });

  test('a lap is counted on the way down, and survives a kill from then on', async () => {
    const r = await recording(INDOOR);
    await r.act([stand(5), ski(10, { dropM: 45 })], HALL);
    expect(r.state.runCount).toBe(1);
    expect(await r.relaunch().launch()).toMatchObject([{ state: 'finished', mode: 'indoor' }]);
  });

  test('a lap of under 20 s counts', async () => {
    const r = await recording(INDOOR);
    await r.act([stand(2), ski(4, { dropM: 30 }), stand(6)], HALL);
    const [{ run }] = await r.recorder.stop();
    expect(run.endedAt - run.startedAt).toBeLessThan(20_000);
    expect(run).toMatchObject({ state: 'finished', countsTowardLimit: true });
  });

  test('the lower slope is no counted lap, but keeps its turns and score', async () => {
    const r = await recording(INDOOR);
    const round = [stand(5), ski(12, { dropM: 20 }), stand(8), lift(50, 20, { seated: false })];
    await r.act([...round, ...round, ...round, ...round], HALL);
    expect(r.state).toMatchObject({ status: 'recording', runCount: 0, totals: { turnCount: 48 } });
    const uncounted = { state: 'discarded', countsTowardLimit: false, verticalM: 20 };
    expect(await r.stored()).toMatchObject(
      Array(4).fill({ run: { ...uncounted, turnCount: 12, score: expect.any(Number) } }),
    );
  });

  test('no descent is no run', async () => {
    const r = await recording(INDOOR);
    await r.act([stand(10), HALL_LIFT], HALL);
    expect(await r.recorder.stop()).toEqual([]);
    expect(await r.stored()).toEqual([]);
  });
});

describe('in a lesson', () => {
  const lesson = async (options = { pro: true }) => {
    const r = await recording(LESSON, options);
    await r.archive.saveSession({ id: LESSON.sessionId, startedAt: T0, pupilLabel: null });
    return r;
  };

  test('each ride closes a run, and neither a ride nor its queue is one', async () => {
    const r = await lesson();
    await r.act([...RIDE, ...DESCENT, ...RIDE, ...DESCENT, ...RIDE, stand(30)], SLOW);
    expect(r.state).toMatchObject({ runCount: 2, totals: { turnCount: 40 } });
    expect(await r.recorder.stop()).toEqual([]);
    const { runs } = await r.archive.session(LESSON.sessionId);
    expect(runs.map(run => run.turnCount)).toEqual([20, 20]);
    expect(r.eventTypes()).toEqual(['runClosed', 'runClosed']);
    for (const { points } of await r.stored()) {
      expect(points.filter(point => point.phase === 'lift')).toEqual([]);
    }
    expect(await r.relaunch().launch()).toEqual([]);
  });

  test('the run closes in the first minute of the ride', async () => {
    const r = await lesson();
    await r.act([...DESCENT, stand(10), lift(60, 60)], SLOW);
    expect(r.state.runCount).toBe(1);
    expect(await r.stored()).toHaveLength(1);
  });

  test('the descent after a ride survives a kill', async () => {
    const r = await lesson();
    await r.act([...RIDE, ...DESCENT], SLOW);
    const [run] = await r.relaunch().launch();
    expect(run.state).toBe('finished');
    expect(run.turnCount).toBeGreaterThanOrEqual(16);
  });

  test('a fall in the queue is kept, on a run that does not count', async () => {
    const r = await lesson();
    await r.act([stand(20), ...FALL, stand(5), ...RIDE]);
    await r.recorder.stop();
    expect(await r.stored()).toMatchObject([{ run: { countsTowardLimit: false, fallCount: 1 } }]);
  });

  test('a run closed at its lift is completed by the fixes that come after', async () => {
    const samples = samplesOf([...DESCENT, stand(10), lift(400, 400)], SLOW);
    const dueT = ([kind, t]) => (kind === 'fix' ? t + 120_000 : t);
    const distanceOf = async list => {
      const r = await lesson();
      await r.play(list);
      return (await r.stored()).map(({ run }) => run.distanceM);
    };
    const late = samples
      .filter(s => dueT(s) <= samples.at(-1)[1])
      .sort((a, b) => dueT(a) - dueT(b));
    const [onTimeM] = await distanceOf(samples);
    expect(await distanceOf(late)).toEqual([expect.closeTo(onTimeM, -1.5)]);
  });

  test('no skiing is lost when late fixes undo the lift that closed a run', async () => {
    const rise = { kind: 'straight', seconds: 45, speedMs: 5, slopeDeg: -2 };
    const samples = samplesOf([ski(20), rise, ski(60), stand(70)], { rates: { accel: 0 } });
    const dueT = ([kind, t]) => (kind === 'fix' ? t + 60_000 : t);
    const r = await lesson();
    await r.play(samples.sort((a, b) => dueT(a) - dueT(b)));
    await r.recorder.stop();
    const turnCounts = (await r.stored()).map(({ run }) => run.turnCount);
    // Without an accelerometer, the finder adds a turn where the skiing ends.
    expect(turnCounts).toEqual([expect.closeTo(20, -0.5), expect.closeTo(60, -0.5)]);
  });

  test('outside a lesson the same day is one run', async () => {
    const r = await recording();
    await r.act([...DESCENT, ...RIDE, ...DESCENT], SLOW);
    expect(await r.recorder.stop()).toMatchObject([{ run: { turnCount: 40 } }]);
  });

  test('the free limit ends it on the lift', async () => {
    const r = await lesson({ pro: false });
    const round = [...DESCENT, stand(10), lift(100, 100), stand(5)];
    await r.act([...round, ...round, ...round, ...DESCENT], SLOW);
    expect(r.state.status).toBe('watching');
    expect(await r.stored()).toHaveLength(3);
  });
});

describe('the daily limit', () => {
  const RUN = samplesOf([ski(12)], SLOW);
  async function skiOnce(r) {
    const result = await r.recorder.start(OUTDOOR);
    const shiftMs = r.feed.t + 1 - T0;
    await r.play(RUN.map(([kind, t, ...values]) => [kind, t + shiftMs, ...values]));
    await r.recorder.stop();
    return result;
  }
  async function usedUp(options) {
    const r = rig(options);
    for (let i = 0; i < 3; i++) expect(await skiOnce(r)).toBe('started');
    return r;
  }

  test('refuses the fourth run, also after a relaunch, but not watching or Pro', async () => {
    const r = (await usedUp()).relaunch();
    expect(await r.recorder.start(OUTDOOR)).toBe('limitReached');
    expect(r.feed.calls).toEqual([]);
    await r.recorder.watch();
    expect(await r.recorder.start(OUTDOOR)).toBe('limitReached');
    expect(r.state.status).toBe('watching');
    r.pro = true;
    expect(await r.recorder.start(OUTDOOR)).toBe('started');
  });

  test('leaves out discarded runs, and counts those not yet saved', async () => {
    const r = rig();
    r.fillDisk();
    await r.recorder.start(OUTDOOR);
    await r.recorder.stop();
    const results = [await skiOnce(r), await skiOnce(r), await skiOnce(r), await skiOnce(r)];
    expect(results).toEqual(['started', 'started', 'started', 'limitReached']);
  });

  test('goes by the local day on which a run started', async () => {
    const localMidnight = Date.UTC(2027, 0, 9, 23);
    const r = await usedUp({ t: localMidnight - 2.5 * (RUN.at(-1)[1] - T0) });
    expect(await r.archive.countedOn(localDay(localMidnight - 1, 60))).toBe(3);
    for (let i = 0; i < 3; i++) expect(await skiOnce(r)).toBe('started');
    expect(await skiOnce(r)).toBe('limitReached');
  });

  test('does not stop a skier whose storage cannot be read', async () => {
    const r = rig({ archive: () => ({ countedOn: () => Promise.reject(new Error('locked')) }) });
    expect(await r.recorder.start(OUTDOOR)).toBe('started');
  });

  test('leaves laps past it unrecorded, says so, and goes on watching', async () => {
    const r = await recording(INDOOR);
    await r.act([...laps(4), stand(3)], HALL);
    expect(r.eventTypes().sort()).toEqual(['limitReached', 'runClosed', 'runClosed', 'runClosed']);
    expect(r.state).toMatchObject({ status: 'watching', plan: INDOOR });
    expect(await r.stored()).toHaveLength(3);
    await r.act(FALL, { origin: HALL.origin });
    expect(r.alarm.sounding).toBe(true);
  });

  test('starts over at midnight in mid-recording', async () => {
    const r = await recording(INDOOR, { t: Date.UTC(2027, 0, 9, 22, 56) });
    await r.act(laps(4), HALL);
    expect(r.state).toMatchObject({ status: 'recording', runCount: 4 });
  });
});
