// An import, a restore and a cancel, each killed at every write and out of room at every write.
import { range } from 'd3-array';

import { dayOf } from '~/lib/days/totals';
import { DAY_MS } from '~/util/time';
import { coached } from '~test/coachRig';
import { HARMS } from '~test/faultyStore';
import { begin } from '~test/lessons';
import { bytesOf, idOf, sampleRun } from '~test/runFiles';
import { gpxOf, later, skiedFixes, WRITERS, zipOf } from '~test/trackFiles';
import { cancelledAt, quietJob, recordingOf, transferRig } from '~test/transferRig';

/** Two laps and a last descent, with a fix every five seconds. */
const LAPS = skiedFixes(1450).filter((_, i) => i % 5 === 0);
const onDay = (day, fixes = LAPS.slice(0, 20)) => later(fixes, day * DAY_MS);
const middleLapOn = day => onDay(day, LAPS.slice(108, 228));
const PUPIL = { id: idOf(801), name: 'A', notes: 'Leans back' };

const { coach, ski } = coached();
ski({ faults: ['weakLeft'] });

/** A recording on day 1, and on day 2 an import of which both files bring a part as a recording. */
async function phoneBefore() {
  const rig = transferRig();
  await rig.archive.save(recordingOf(middleLapOn(1), 1));
  await rig.importBytes(gpxOf(onDay(2, LAPS), { name: 'Named before' }));
  return rig.disk.values;
}

const archiveOfAnotherApp = async () =>
  zipOf({
    'a.gpx': gpxOf(onDay(3), { name: 'Powder' }),
    'a-again.fit': WRITERS.FIT(onDay(3)),
    'around-a-recording.gpx': gpxOf(onDay(1, LAPS), { name: 'Fog' }),
    'recording.json': bytesOf(recordingOf(middleLapOn(2), 2), 'json'),
    'b.tcx': WRITERS.TCX(onDay(4)),
    'c.slopes': WRITERS.Slopes(onDay(5)),
    'd.skiz': WRITERS['Ski Tracks'](onDay(6)),
  });

async function anotherPhone() {
  const rig = transferRig();
  const { archive } = rig;
  await begin(archive, idOf(901), PUPIL, 0);
  for (const n of [10, 11]) await archive.save(sampleRun(n, 30, { sessionId: idOf(901) }));
  await archive.endSession(idOf(901));
  await archive.saveLearner(PUPIL.id, coach.learner);
  await archive.savePupil({ id: idOf(802), name: 'B', notes: 'Starts on Monday' });
  await archive.save(recordingOf(middleLapOn(2), 2));
  const corrected = recordingOf(onDay(3, LAPS.slice(0, 130)), 3);
  const { id, startedAt } = corrected.run;
  await archive.save(corrected);
  await archive.correct(id, { type: 'trim', startT: startedAt, endT: startedAt + 400_000 });
  await archive.setDayNote(dayOf(corrected.run), { name: 'Powder', note: 'Cold' });
  await archive.namePiste({ runId: id, t: startedAt + 100_000 }, 'Red 7');
  return rig;
}

/** All that a skier can see of a store, after a launch. */
async function launched(values) {
  const rig = transferRig(values);
  const { archive } = rig;
  await archive.open();
  const records = await rig.records();
  const all = (items, read) => Promise.all(items.map(read));
  return {
    records,
    damagedIds: (await archive.newest(Infinity)).damagedIds,
    notes: await all(records, async ({ run }) => (await archive.day(dayOf(run))).note),
    pistes: await all(records, ({ run }) => archive.pisteNames(run.id)),
    pupils: await all(await archive.pupils(), ({ id }) => archive.pupil(id)),
  };
}

/** After so many more writes there is no room. Every other time a refused value is cached, as on iOS. */
function fillAt(disk, count) {
  const first = disk.writes + count;
  Object.assign(disk, { isFullAt: write => write >= first, caches: count % 2 === 1 });
}

describe.each([
  ['an archive', archiveOfAnotherApp],
  ['a backup', async () => (await anotherPhone()).zipOfAll('json')],
])('%s', (_, make) => {
  let file, stored, before, whole, changes;

  async function attempt(harm, job = quietJob()) {
    const rig = transferRig(new Map(stored));
    harm(rig.disk);
    const outcome = await rig.importBytes(file, job).catch(error => error);
    return { outcome, disk: rig.disk, left: await launched(rig.disk.values) };
  }

  async function expectRetryToComplete({ values }) {
    expect((await transferRig(values).importBytes(file)).failures).toEqual([]);
    expect(await launched(values)).toEqual(whole);
  }

  /** Each run is whole, and one that was there before has gone only once all the new ones are in. */
  function expectNothingLost(left) {
    expect(left.damagedIds).toEqual([]);
    const idsOf = ({ records }) => records.map(({ run }) => run.id);
    const known = [...before.records, ...whole.records];
    for (const record of left.records) {
      expect(record).toEqual(known.find(({ run }) => run.id === record.run.id));
    }
    const hasAll = state => idsOf(state).every(id => idsOf(left).includes(id));
    expect(hasAll(before) || hasAll(whole)).toBe(true);
    expect(left.notes).toContainEqual({ name: 'Named before', note: '' });
  }

  beforeAll(async () => {
    [file, stored] = [await make(), await phoneBefore()];
    before = await launched(new Map(stored));
    const done = await attempt(() => {});
    [whole, changes] = [done.left, done.disk.changes];
    expect(done.outcome.failures).toEqual([]);
    expect(whole.records).not.toContainEqual(before.records[1]);
    expect(whole.notes.map(({ name }) => name)).toContain('Powder');
  });

  test('killed at any write loses nothing, and a second try completes it', async () => {
    for (const count of range(changes)) {
      const { left, disk } = await attempt(disk => (disk.changesLeft = count));
      expectNothingLost(left);
      await expectRetryToComplete(disk);
    }
  });

  test('out of room at any write says so and is taken back, and a second try completes it', async () => {
    let refusals = 0;
    for (const count of range(changes)) {
      const { outcome, left, disk } = await attempt(disk => fillAt(disk, count));
      // The last writes are the catalog's, which is made anew without them.
      if (outcome.status === 'imported') {
        expect(left).toEqual(whole);
        break;
      }
      refusals++;
      expect(outcome).toMatchObject({ reason: 'diskFull' });
      expect(left.records).toEqual(before.records);
      expect(left.pupils).toEqual([]);
      expectNothingLost(left);
      await expectRetryToComplete(disk);
    }
    expect(refusals).toBeGreaterThan(changes / 3);
  });

  test('cancelled at its end, and killed or out of room while that is taken back', async () => {
    const cancelled = await attempt(() => {}, cancelledAt(1));
    expect(cancelled.outcome.status).toBe('cancelled');
    // A restored name of a piste that the phone's own runs have skied stays.
    const asBefore = { ...before, pistes: expect.anything() };
    expect(cancelled.left).toEqual(asBefore);

    for (const count of range(changes)) {
      let disk;
      const job = cancelledAt(1);
      const harm =
        count % 2 ? () => (disk.changesLeft = count >> 1) : () => fillAt(disk, count >> 1);
      job.signal.addEventListener('abort', harm);
      const { left } = await attempt(own => (disk = own), job);
      expectNothingLost(left);
      if (count % 2 === 0) expect(left).toEqual(asBefore);
      await expectRetryToComplete(disk);
    }
  });
});

test('a backup of all runs is made and restores, whichever value is damaged, also on a full disk', async () => {
  const { values } = (await anotherPhone()).disk;
  for (const key of values.keys()) {
    for (const [name, harm] of Object.entries(HARMS)) {
      const rig = transferRig(new Map(values));
      harm(rig.disk, key);
      fillAt(rig.disk, 0);
      const { added, failures } = await transferRig().importBytes(await rig.zipOfAll('json'));
      expect([key, name, added.length, failures]).toEqual([key, name, 4, []]);
    }
  }
});
