// Kills the whole app, or fills its disk, at any write of an outing, and checks what that has cost.
import { isSounding } from '~/lib/alert/fallAlert';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import { FREE_RUNS_PER_DAY } from '~/lib/tiers';
import { isKept } from '~/model/run';
import { simulate } from '~/sim/simulate';
import { deviceOffsetMin, localDay, SECOND_MS } from '~/util/time';
import { FALL, INDOOR, LESSON, lie, lift, OUTDOOR, ski, stand } from '~test/recorderRig';
import { appOn } from './appOn';
import { START_T } from './fakePhone';

/** What the guide says that a kill costs at most. */
const KILL_COSTS_MS = 10 * SECOND_MS;
const TODAY = localDay(START_T, deviceOffsetMin(START_T));
/** The slowest at which falls are still watched for. */
export const SLOW_RATES = { accel: 25, gyro: 12.5 };
const PUPIL = { id: 'b0b11000-0000-4000-8000-000000000000', name: 'A', notes: '' };

const descent = (turns, dropM) => [stand(3), ski(turns, { dropM })];
const lap = [...descent(9, 40), stand(4), lift(40, 40, { seated: false })];

/**
 * In each, the first fall is answered and any other is not. `runs` are the counted ones, and
 * `notices` what the recorder does by itself.
 */
const OUTINGS = {
  day: {
    os: 'ios',
    plan: OUTDOOR,
    acts: [
      ...[...descent(10, 60), ...FALL, ...descent(6, 30), stand(610)],
      ...[lift(70, 90), ...descent(8, 50), ...FALL, lie(30), ...descent(8, 40)],
    ],
    expected: { runs: 2, notices: ['autoStopped', 'resumed'], falls: ['ok', 'noResponse'] },
  },
  lesson: {
    os: 'android',
    pro: true,
    plan: LESSON,
    acts: [...lap, ...descent(5, 20), ...FALL, ...lap, ...descent(10, 40), stand(3)],
    expected: { runs: 3, notices: [], falls: ['ok'] },
  },
  hall: {
    os: 'android',
    plan: INDOOR,
    acts: [...lap, ...lap, ...lap, ...FALL, stand(5), ...FALL, lie(25)],
    expected: { runs: 3, notices: ['limitReached'], falls: ['ok', 'noResponse'] },
  },
};
export const OUTING_NAMES = Object.keys(OUTINGS);

async function storedRuns(archive) {
  const { runs } = await archive.newest(Infinity);
  return Promise.all(runs.reverse().map(({ id }) => archive.read(id)));
}

export const onDisk = values => storedRuns(createArchive(createMemoryStore(new Map(values))));

/** All that two goes at the same outing have in common, which is all but their ids. */
const gist = records => JSON.stringify(records, (key, value) => (key === 'id' ? undefined : value));

/** Notes what the app has announced, and when it first did. */
class Witness {
  runs = new Map();
  falls = new Map();
  notices = [];
  duty = { t: -Infinity, duty: null };

  constructor(readonly app) {
    const { recorder, alerts, phone } = app;
    const note = (id, read) => {
      const keptT = isKept(read().run) ? (this.runs.get(id)?.keptT ?? phone.t) : undefined;
      this.runs.set(id, { read, keptT, t: phone.t, ends: this.runs.get(id)?.ends ?? [] });
    };
    recorder.on('checkpoint', note);
    recorder.on('runClosed', record => {
      note(record.run.id, () => record);
      this.runs.get(record.run.id).closed = true;
    });
    recorder.on('runDropped', id => this.runs.delete(id));
    recorder.on('notice', notice => this.notices.push(notice));
    recorder.on('fall', ({ id }) => this.falls.set(id, { id, t: phone.t }));
    alerts.on('answered', ({ id }) => (this.falls.get(id).answeredT = phone.t));
    recorder.on('changed', ({ duty }) => {
      for (const { read, ends, closed } of this.runs.values()) {
        if (!closed) ends.push({ t: phone.t, endT: read().run.endedAt });
      }
      if (duty?.plan !== this.duty.duty?.plan) this.duty = { t: phone.t, duty };
    });
  }

  /** The disk, and what it owes. Only what came up within the last second may be missing. */
  snapshot() {
    const { phone, values, alerts } = this.app;
    const { t } = phone;
    // The fake phone lets writes run once a second.
    const dueT = t - SECOND_MS;
    const runs = [...this.runs.values()]
      .filter(({ keptT }) => keptT < dueT)
      .map(({ read, closed, ends, t: notedT }) => {
        const { run, points, turns } = read();
        // In a lesson or a hall a run ends at a halt, and reaches over it once the skier goes on.
        const since = ends.findLastIndex(end => end.t <= t - KILL_COSTS_MS);
        const owedT =
          since < 0
            ? run.startedAt
            : Math.min(...ends.slice(since).map(end => end.endT), run.endedAt);
        return { run, owedT, whole: closed && notedT < dueT && JSON.stringify([points, turns]) };
      });
    return {
      t,
      dueT,
      values: new Map(values),
      runs,
      falls: [...this.falls.values()].map(fall => ({ ...fall })),
      sounding: isSounding(alerts.state) ? alerts.state.fall.id : null,
      duty: this.duty.t < dueT ? this.duty.duty : null,
    };
  }
}

export class Outing {
  constructor(name) {
    Object.assign(this, OUTINGS[name]);
    this.samples = [...simulate({ startT: START_T, acts: this.acts, rates: SLOW_RATES })];
  }

  /** From Start to Stop, locked. `beforeWrite` is given the write's number and the witness. */
  async ski(beforeWrite) {
    const app = await appOn(this.os);
    const { phone, alerts, recorder, archive } = app;
    app.changeSettings({ proUnlocked: Boolean(this.pro) });
    if (this.plan.sessionId) {
      await archive.savePupil(PUPIL);
      await archive.beginSession({
        id: this.plan.sessionId,
        startedAt: phone.t,
        pupilId: PUPIL.id,
      });
    }
    await phone.settle();
    const witness = new Witness(app);
    let writes = 0;
    phone.beforeWrite = () => beforeWrite(writes++, witness);
    await recorder.start(this.plan);
    await phone.setLocked(true);
    let answered = false;
    alerts.on('changed', state => {
      if (answered || !state || state.now - state.raisedAt < 3 * SECOND_MS) return;
      answered = true;
      void Promise.resolve().then(() => alerts.answer('ok'));
    });
    await phone.play(this.samples);
    await phone.setLocked(false);
    await recorder.stop();
    await phone.settle();
    phone.beforeWrite = () => {};
    return witness;
  }

  /** With nothing going wrong. Gives the state of things at each write, and at the end. */
  async skiUndisturbed() {
    const snapshots = [];
    const witness = await this.ski((_, seen) => snapshots.push(seen.snapshot()));
    const { app, notices } = witness;
    const records = await onDisk(app.values);
    expect({
      runs: await app.archive.countedOn(TODAY),
      notices,
      falls: records.flatMap(({ falls }) => falls.map(({ outcome }) => outcome)),
    }).toEqual(this.expected);
    await app.phone.wait(SECOND_MS);
    this.undisturbed = { records: gist(records), tones: app.outputs.tones };
    return [...snapshots, witness.snapshot()];
  }

  /** Opens the app on what a kill has left, and skis on. Gives what kills during that launch leave. */
  async expectSurvivesKill(killed) {
    const again = [];
    const app = await appOn(this.os, ({ phone, values }) => {
      phone.jumpTo(killed.t + 5 * SECOND_MS);
      for (const [key, value] of killed.values) values.set(key, value);
      phone.beforeWrite = () => again.push({ ...killed, values: new Map(values) });
    });
    app.phone.beforeWrite = () => {};
    const records = await onDisk(app.values);
    expectRunsKept(killed, records);
    expectFallsKept(killed, records, app);
    const counted = records.filter(({ run }) => run.countsTowardLimit).length;
    expect(await app.archive.countedOn(TODAY)).toBe(counted);
    if (killed.duty) await this.expectGoesOn(app, killed.duty, records, counted);
    return again;
  }

  private async expectGoesOn(app, { plan }, records, counted) {
    const mayRecord = plan !== null && (this.pro || counted < FREE_RUNS_PER_DAY);
    expect(app.live()).toMatchObject(
      mayRecord ? { status: 'waiting', plan } : { status: 'watching' },
    );
    await app.phone.setLocked(true);
    const tones = app.outputs.tones.length;
    await app.act([...descent(11, 50), ...FALL], { rates: SLOW_RATES });
    expect(app.live().alert.stage).toMatch(/countdown|unanswered/);
    expect(app.live().alert.raisedAt).toBeGreaterThan(app.phone.t - 10 * SECOND_MS);
    expect(app.outputs.tones.length).toBeGreaterThan(tones);
    await app.recorder.stop();
    const after = await onDisk(app.values);
    expect(after.slice(0, -1)).toEqual(records);
    expect(after.at(-1).run).toMatchObject({ fallCount: 1, sessionId: plan?.sessionId ?? null });
    expect(await app.archive.countedOn(TODAY)).toBe(counted + Number(mayRecord));
  }

  /** The disk fills at one write. It has room again after `forMs`, or else only after Stop. */
  async expectSurvivesFullDisk(atWrite, forMs = Infinity) {
    let filled;
    const { app, notices } = await this.ski((write, witness) => {
      if (write === atWrite) filled = witness.snapshot();
      const { phone } = witness.app;
      phone.diskFull = filled !== undefined && phone.t < filled.t + forMs;
    });
    const { phone, archive, outputs, values } = app;
    expect(notices).toEqual(this.expected.notices);
    expect(outputs.tones).toEqual(this.undisturbed.tones);
    expect(await archive.countedOn(TODAY)).toBe(this.expected.runs);
    if (phone.diskFull) await this.expectNothingSpoilt(filled, values);

    phone.diskFull = false;
    jest.advanceTimersByTime(5 * SECOND_MS);
    await app.act([stand(5)], { rates: SLOW_RATES });
    expect(app.live().saveFailed).toBe(false);
    expect(gist(await onDisk(values))).toBe(this.undisturbed.records);
    expect(await createArchive(createMemoryStore(values)).countedOn(TODAY)).toBe(
      this.expected.runs,
    );
  }

  /** A kill on the full disk would cost nothing from before it filled. */
  private async expectNothingSpoilt(filled, values) {
    const archive = createArchive(createMemoryStore(new Map(values)));
    await archive.open();
    expectRunsKept(filled, await storedRuns(archive));
  }
}

function expectRunsKept({ runs }, records) {
  expect(records.filter(({ run, holes }) => holes || run.state === 'recording')).toEqual([]);
  for (const { run, owedT, whole } of runs) {
    const stored = records.find(record => record.run.id === run.id);
    expect(stored?.run.endedAt).toBeGreaterThanOrEqual(owedT);
    if (!whole) continue;
    expect(stored.run).toEqual(run);
    expect(JSON.stringify([stored.points, stored.turns])).toBe(whole);
  }
}

function expectFallsKept({ dueT, falls, sounding }, records, app) {
  const stored = records.flatMap(record => record.falls);
  for (const { id, t: fallT, answeredT } of falls) {
    const outcome = stored.find(fall => fall.id === id)?.outcome;
    if (answeredT < dueT) expect(outcome).toBe('ok');
    else if (fallT < dueT) expect(outcome).toBeDefined();
    // A fall that has reached the disk in any form must not be there without its alert.
    if (id === sounding && outcome) {
      expect(app.live().alert).toMatchObject({ fall: { id } });
      expect(app.outputs.tones).not.toEqual([]);
    }
    if (answeredT < dueT) expect(app.live().alert?.fall.id).not.toBe(id);
  }
}
