import * as fc from 'fast-check';

import { localDay } from '~/util/time';
import {
  freezeTimers,
  gate,
  INDOOR,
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

const SLOW = { rates: { accel: 20, gyro: 20 } };

describe('a failed write', () => {
  test('is shown, and retried from ticks', async () => {
    const r = await recording();
    r.fillDisk();
    await r.act([ski(14), stand(6)]);
    expect(r.state).toMatchObject({ status: 'recording', saveFailed: true });
    r.freeDisk();
    await r.wait(4);
    expect(r.state.saveFailed).toBe(false);
    expect(await r.relaunch().launch()).toMatchObject([{ state: 'finished', turnCount: 14 }]);
  });

  test('is retried after Stop for as long as it takes, and keeps the feed on until then', async () => {
    const r = await recording();
    await r.act([ski(12)]);
    r.fillDisk();
    const closed = await r.recorder.stop();
    const pass = async seconds => {
      for (let s = 0; s < seconds; s++, r.feed.t += 1000) await jest.advanceTimersByTimeAsync(1000);
    };
    await pass(60);
    expect(r.state).toMatchObject({ status: 'idle', saveFailed: true });
    expect(r.feed.listener).not.toBeNull();
    r.freeDisk();
    await pass(4);
    expect(r.feed.listener).toBeNull();
    expect(await r.stored()).toEqual(closed);
    expect(r.state.saveFailed).toBe(false);
    expect(r.events.map(event => event.type)).toEqual(['runClosed', 'stored', 'stored']);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('at any point loses nothing and counts the run once', async () => {
    const samples = samplesOf([ski(20)], SLOW);
    const failing = fc.uniqueArray(fc.nat(25), { minLength: 1, maxLength: 8 });
    const property = fc.asyncProperty(failing, async failures => {
      const r = await recording();
      let writes = 0;
      r.beforeWrite = async () => {
        if (failures.includes(writes++)) throw new Error('disk full');
      };
      await r.play(samples);
      const closed = await r.recorder.stop();
      await r.recorder.watch();
      await r.wait(30);
      expect(r.state.saveFailed).toBe(false);
      expect(await r.stored()).toEqual(closed);
      expect(await r.archive.countedOn(localDay(T0, 60))).toBe(1);
    });
    await fc.assert(property, { numRuns: 25 });
  });
});

describe('checkpoints', () => {
  test('do not pile up behind slow storage', async () => {
    let calls = 0;
    const slow = gate();
    const checkpoint = () => (calls++, slow.passed);
    const r = await recording(OUTDOOR, { archive: () => ({ checkpoint }) });
    await r.act([ski(40)], SLOW);
    slow.open();
    await r.keeper.tried();
    expect(calls).toBe(2);
  });

  test('write no more late in a run than early', async () => {
    const r = await recording();
    const bytes = [0, 0, 0, 0];
    r.beforeWrite = async (_, __, value = '') =>
      (bytes[Math.floor((r.feed.t - T0) / 900_000)] += value.length);
    const round = [{ kind: 'ski', seconds: 140 }, stand(10), lift(140, 200), stand(10)];
    await r.act(Array.from({ length: 12 }, () => round).flat(), { rates: { accel: 10, gyro: 10 } });
    expect(bytes[3]).toBeLessThan(1.5 * bytes[1]);
  });
});

describe('a kill', () => {
  /** Plays a day, and keeps what was stored before each write and at each second. */
  async function killPoints(plan, samples) {
    const r = await recording(plan, { pro: true });
    const points = [];
    const note = () =>
      points.push({
        values: new Map(r.values),
        t: r.feed.t,
        saved: r.events.filter(e => e.record).map(e => e.record),
      });
    r.beforeWrite = async () => note();
    const tick = r.feed.listener.tick.bind(r.feed.listener);
    r.feed.listener.tick = now => (note(), tick(now));
    await r.play(samples);
    const firstOfStop = points.length;
    await r.recorder.stop();
    note();
    const seeded = fc.sample(fc.nat(firstOfStop - 1), 100).map(i => points[i]);
    return { whole: await r.stored(), kills: [...seeded, ...points.slice(firstOfStop)] };
  }

  async function afterKill({ values, t }) {
    const r = rig({ values: new Map(values), t });
    await r.launch();
    const stored = await r.stored();
    const finished = stored.filter(({ run }) => run.state === 'finished');
    expect(await r.archive.countedOn(localDay(T0, 60))).toBe(finished.length);
    for (const { run, turns } of stored) expect(run.turnCount).toBe(turns.length);
    return stored;
  }

  test('while recording or saving loses at most 10 s', async () => {
    const samples = samplesOf([ski(30), stand(10), lift(100, 100), stand(5), ski(30)], SLOW);
    const { whole, kills } = await killPoints(OUTDOOR, samples);
    for (const kill of kills) {
      const stored = await afterKill(kill);
      // A run is checkpointed as soon as it has its 20 s.
      if (kill.t < T0 + 22_000 && stored.length === 0) continue;
      expect(stored).toHaveLength(1);
      const [{ points, turns }] = stored;
      expect(kill.t - points.at(-1).t).toBeLessThanOrEqual(10_000);
      const due = whole[0].turns.filter(turn => turn.endT < kill.t - 10_000);
      expect(turns.slice(0, due.length).map(turn => turn.startT)).toEqual(
        due.map(turn => turn.startT),
      );
    }
    expect(await afterKill(kills.at(-1))).toEqual(whole);
  });

  test.each([
    [15, 'discarded', 0],
    [23, 'finished', 1],
  ])('at %i s is reported at the next launch, as %s', async (seconds, state, kept) => {
    const r = await recording();
    await r.act([{ kind: 'ski', seconds }], SLOW);
    const next = r.relaunch();
    expect(await next.launch()).toMatchObject([{ state }]);
    expect(await next.stored()).toHaveLength(kept);
  });

  test('among indoor laps leaves each saved lap whole, and none twice', async () => {
    const lap = [stand(5), ski(12, { dropM: 80 }), stand(5), lift(60, 80, { seated: false })];
    const { whole, kills } = await killPoints(
      INDOOR,
      samplesOf([...lap, ...lap, ...lap.slice(0, 3)], SLOW),
    );
    expect(whole).toHaveLength(3);
    for (const kill of kills) {
      const stored = await afterKill(kill);
      expect(stored.slice(0, kill.saved.length)).toEqual(kill.saved);
      const ids = records => records.map(({ run }) => run.id);
      expect(ids(stored)).toEqual(ids(whole).slice(0, stored.length));
      expect(stored.length).toBeGreaterThanOrEqual(
        whole.filter(({ run }) => run.endedAt < kill.t).length,
      );
    }
  });
});

test('a run that closes again does not undo what the skier has done with it', async () => {
  const r = await recording();
  await r.act([ski(14), stand(6)]);
  const [record] = await r.recorder.stop();
  const { id, startedAt, endedAt } = record.run;
  const closeAgain = async () => {
    r.recorder.emit('runClosed', record);
    await r.keeper.tried();
  };
  await r.archive.correct(id, { type: 'trim', startT: startedAt, endT: endedAt - 9000 });
  await closeAgain();
  expect((await r.archive.overview(id)).run.endedAt).toBe(endedAt - 9000);
  await r.archive.remove(id);
  await closeAgain();
  expect(await r.archive.has(id)).toBe(false);
});
