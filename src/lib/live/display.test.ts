import { deliver } from '~/model/sample';
import {
  drive,
  freezeTimers,
  gate,
  lift,
  recording,
  rig,
  samplesOf,
  ski,
  stand,
  T0,
} from '~test/recorderRig';

freezeTimers();

const DAY = samplesOf([ski(14), stand(10), lift(150, 150), stand(8), ski(14), stand(6)], {
  rates: { accel: 20, gyro: 20 },
});
const STEADY = [{ kind: 'straight', seconds: 70, speedMs: 10, slopeDeg: 0 }];

async function runOf(samples, options) {
  const r = await recording(undefined, options);
  await r.play(samples);
  const live = r.state;
  const [record] = await r.recorder.stop();
  return { ...r, ...record, live };
}

describe('the live state', () => {
  test('shows speed, time and the last minute', async () => {
    const { live } = await runOf(samplesOf(STEADY, { gps: { noiseM: 0 } }));
    expect(live).toMatchObject({ status: 'recording', gps: 'good', fallWatch: 'on' });
    expect(live.elapsedS).toBeGreaterThanOrEqual(69);
    expect(live.recentSpeeds).toHaveLength(60);
    for (const speed of [
      live.speedMs,
      live.totals.maxSpeedMs,
      live.totals.avgSpeedMs,
      live.recentSpeeds[30],
    ]) {
      expect(speed).toBeCloseTo(10, 0);
    }
  });

  test('has the best score of the descents that have ended', async () => {
    const { states, segments } = await runOf(DAY);
    const [first] = segments.filter(({ kind }) => kind === 'descent');
    const during = (kind, count) =>
      states.filter(s => s.doing === kind && s.descentCount === count);
    expect(during('descent', 1)[0].bestScore).toBeNull();
    expect(first.score).toBeGreaterThan(0);
    expect(during('descent', 2).at(-1).bestScore).toBe(first.score);
  });

  test('is sent at once for a fix, and never for a motion sample', async () => {
    const r = await recording();
    let changedByFix = 0;
    for (const sample of samplesOf([ski(12)])) {
      const sent = r.states.length;
      r.feed.t = sample[1];
      deliver(sample, r.feed.listener);
      if (sample[0] === 'fix') changedByFix += r.states.length - sent;
      else expect(r.states.length).toBe(sent);
    }
    expect(changedByFix).toBeGreaterThan(20);
    expect(r.state.speedMs).toBeGreaterThan(5);
  });

  test('is sent only with a change, and what has not changed stays identical', async () => {
    const { states } = await runOf([...DAY, ['baro', T0 + 400_000, 800]]);
    const pairs = states.slice(1).map((state, i) => [states[i], state]);
    const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
    expect(pairs.filter(([a, b]) => same(a, b))).toEqual([]);
    const copied = ([a, b]) =>
      Object.keys(a).filter(key => a[key] !== b[key] && same(a[key], b[key]));
    // Under way, the totals are new each second.
    expect(pairs.filter(([a]) => a.doing === 'lift').flatMap(copied).length).toBeLessThan(3);
    expect(new Set(pairs.flatMap(copied))).toEqual(new Set(['totals']));
  });

  test('is not sent while watching a still phone', async () => {
    const r = rig();
    await r.recorder.watch();
    await r.act([stand(10)]);
    const sent = r.states.length;
    await r.act([stand(1300)], { rates: { accel: 50, gyro: 0 } });
    expect(r.states.slice(sent)).toEqual([]);
  });

  test('follows the feed when a permission changes', async () => {
    const r = await recording();
    r.feed.listener.status({ ...r.feed.status, location: 'denied' });
    expect(r.state.feed.location).toBe('denied');
  });

  test('tells what is going on, and ends on the figures of the run', async () => {
    const { states, live, run, segments } = await runOf(DAY);
    const at = seconds => states.findLast(state => state.elapsedS === seconds);
    expect([20, 38, 60, 150, 215].map(s => [at(s).doing, at(s).descentCount])).toEqual([
      ['descent', 1],
      ['stop', 1],
      ['lift', 1],
      ['lift', 1],
      ['descent', 2],
    ]);
    expect(at(150).descent).toEqual(segments.find(({ kind }) => kind === 'descent'));
    expect(at(215).totals.turnCount).toBe(14 + at(215).descent.turnCount);
    expect(run).toMatchObject(live.totals);
  });

  test('takes back the max and average of a drive', async () => {
    const acts = [ski(14), stand(10), drive(200, 25, { bends: 'straight' }), stand(5)];
    const { states, live, run } = await runOf(samplesOf(acts, { rates: { accel: 0, gyro: 0 } }));
    expect(Math.max(...states.map(state => state.totals.maxSpeedMs))).toBeGreaterThan(20);
    expect(live.totals).toMatchObject({ maxSpeedMs: run.maxSpeedMs, avgSpeedMs: run.avgSpeedMs });
    expect(run.maxSpeedMs).toBeLessThan(10);
  });
});

describe('turns', () => {
  test('reach the coach as they end', async () => {
    const r = await recording();
    await r.play(DAY);
    // The first turns after the lift come before the track has seen the ride end.
    expect(r.turns.length).toBeGreaterThanOrEqual(24);
    // The turn finder may hold back the first two of a descent until they prove to be a series.
    expect(r.turns.filter(turn => turn.heardT - turn.endT >= 2500).length).toBeLessThanOrEqual(4);
  });

  test('of a swinging chair are neither heard nor counted', async () => {
    const r = await recording();
    const ride = samplesOf([lift(200, 200)], { rates: { gyro: 0 } });
    const swings = samplesOf([ski(30)], {
      startT: T0 + 100_000,
      rates: { accel: 0, baro: 0, fix: 0 },
    });
    await r.play([...ride, ...swings].sort((a, b) => a[1] - b[1]));
    expect(r.turns).toEqual([]);
    expect((await r.recorder.stop())[0].turns).toEqual([]);
  });

  test('and figures are the same when fixes come late, in batches, twice and out of order', async () => {
    const dueT = ([kind, t]) =>
      kind === 'fix' ? Math.min(DAY.at(-1)[1], Math.ceil(t / 15_000) * 15_000) : t;
    const fixes = DAY.filter(([kind]) => kind === 'fix');
    const late = [...DAY.filter(([kind]) => kind !== 'fix'), ...fixes.reverse(), ...fixes];
    const [a, b] = [await runOf(DAY), await runOf(late.sort((x, y) => dueT(x) - dueT(y)))];
    expect({ ...b.run, id: a.run.id }).toEqual(a.run);
    expect(b.turns).toEqual(a.turns);
    expect(b.points).toEqual(a.points);
  });
});

describe('tempo', () => {
  const SKIING = samplesOf([ski(16, { turnS: 2 })]);
  const rhythmWith = async tempo => (await runOf(SKIING, { tempo })).run.subscores.rhythm;

  test('gives a rhythm subscore', async () => {
    expect(await rhythmWith(async () => 60)).toEqual(expect.any(Number));
  });

  test.each([
    ['null', async () => null],
    ['NaN', async () => NaN],
    ['a rejection', () => Promise.reject(new Error('refused'))],
    [
      'a throw',
      () => {
        throw new Error('refused');
      },
    ],
    ['no answer', () => new Promise(() => {})],
  ])('is left out on %s', async (_, tempo) => {
    expect(await rhythmWith(tempo)).toBeNull();
  });

  test('is left out when each answer comes too late', async () => {
    let pending = gate();
    const tempo = () => {
      pending.open(60);
      pending = gate();
      return pending.passed;
    };
    expect(await rhythmWith(tempo)).toBeNull();
  });
});
