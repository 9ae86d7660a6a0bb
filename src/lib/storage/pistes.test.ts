import { range } from 'd3-array';

import { NO_LABELS } from '~/formats/labels';
import { isDescent } from '~/model/run';
import { DAY_MS } from '~/util/time';
import { faultyStore, HARMS } from '~test/faultyStore';
import { RECORDS, skiedStore } from '~test/firstRelease';
import { withoutPositions } from '~test/runFiles';
import { FIRST_DAY, MORNING } from '~test/storedRuns';
import { shifted, skiDay, winterRunId, winters } from '~test/winters';

import { createArchive } from './archive';
import { ROOT_KEY } from './keys';

function dayOn(id, days, pistes, changes) {
  const record = shifted(skiDay('', pistes, Math.abs(days) % 5), id, days * DAY_MS);
  return { ...record, run: { ...record.run, ...changes } };
}
const A = dayOn('a', 0, [0, 1, 0]);
const B = dayOn('b', -400, [1, 0], { mode: 'imported' });
const LESSON = dayOn('lesson', 3, [0], { sessionId: 's' });
const descentOf = ({ segments }, i) => segments.filter(isDescent)[i];
const ref = (record, i) => ({ runId: record.run.id, t: descentOf(record, i).startT });
const runsOf = ({ visits }) => visits.map(({ runId }) => runId);
const mentions = (values, text) => [...values].some(([key, value]) => (key + value).includes(text));

async function holding(...records) {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  for (const record of records) await archive.save(record);
  return { disk, archive };
}

test("a piste has the owner's descents down it, oldest first, and not its neighbour's", async () => {
  const { archive } = await holding(A, B, LESSON);
  archive.hold(dayOn('held', 9, [0, 2]));
  const piste = await archive.piste(ref(A, 2));
  expect(runsOf(piste)).toEqual(['b', 'a', 'a', 'held']);
  const { startT, endT, score, maxSpeedMs, verticalM, distanceM } = descentOf(A, 0);
  expect(piste.visits[1]).toEqual({
    ...{ runId: 'a', t: (startT + endT) / 2, day: FIRST_DAY, startT, endT, utcOffsetMin: 60 },
    ...{ score, scoreVersion: 2, maxSpeedMs, verticalM, distanceM },
  });
  expect(await archive.piste(ref(LESSON, 0))).toEqual(piste);
  expect(runsOf(await archive.piste(ref(A, 1)))).toEqual(['b', 'a']);
});

test('a lift, a descent without positions and a run that is gone have none', async () => {
  const { archive } = await holding(A, withoutPositions(B));
  const lift = { runId: 'a', t: A.segments[1].startT + 1 };
  for (const none of [lift, ref(B, 0), ref(LESSON, 0)]) {
    await archive.namePiste(none, 'Nothing');
    expect(await archive.piste(none)).toBeNull();
  }
  expect([await archive.pisteNames('a'), await archive.pisteNames('gone')]).toEqual([{}, {}]);
});

test('a name holds for every descent of its piste, and can be changed from any', async () => {
  const { archive, disk } = await holding(A, B);
  await archive.namePiste(ref(B, 1), '  Red 7 ');
  expect(await archive.pisteNames('a')).toEqual({ [ref(A, 0).t]: 'Red 7', [ref(A, 2).t]: 'Red 7' });
  await archive.namePiste(ref(A, 0), 'Red 8');
  expect((await archive.piste(ref(B, 1))).name).toBe('Red 8');
  await archive.namePiste(ref(A, 2), '');
  expect(await archive.pisteNames('b')).toEqual({});
  expect(mentions(disk.values, 'Red')).toBe(false);
});

test('a name lasts until its last descent is deleted, and then nothing is left of the piste', async () => {
  const { archive, disk } = await holding(A, B, LESSON);
  await archive.namePiste(ref(A, 0), 'Red 7');
  await archive.remove('a');
  await archive.remove('b');
  expect(await archive.piste(ref(LESSON, 0))).toEqual({ name: 'Red 7', visits: [] });
  await archive.remove('lesson');
  expect(['Red 7', 'piste', 'cells'].filter(text => mentions(disk.values, text))).toEqual([]);
});

test('what a kill leaves of a name goes when the archive is tidied', async () => {
  const outcomes = new Set();
  for (const changesLeft of range(25)) {
    const { archive, disk } = await holding(A);
    await archive.namePiste(ref(A, 0), 'Red 7');
    disk.changesLeft = changesLeft;
    await archive.remove('a').catch(() => {});
    const next = createArchive(faultyStore(disk.values).store);
    await next.tidy();
    expect(mentions(disk.values, 'Red 7')).toBe(await next.has('a'));
    outcomes.add(await next.has('a'));
  }
  expect([...outcomes]).toEqual([true, false]);
});

test.each(Object.keys(HARMS))(
  'any one value but rows, %s, costs no visit and no name',
  async harm => {
    const { archive, disk } = await holding(A, B);
    await archive.namePiste(ref(B, 1), 'Red 7');
    const whole = await archive.piste(ref(A, 0));
    for (const key of [...disk.values.keys()].filter(key => !/points|turns|segments/.test(key))) {
      const harmed = faultyStore(new Map(disk.values));
      HARMS[harm](harmed, key);
      expect(await createArchive(harmed.store).piste(ref(A, 0))).toEqual(whole);
      harmed.values.delete(ROOT_KEY);
      expect(await createArchive(harmed.store).piste(ref(A, 0))).toEqual(whole);
    }
  },
);

test.each([Infinity, 0])('runs of format 1 are matched, with room for %d', async capacity => {
  const archive = createArchive(Object.assign(skiedStore(), { capacity }).store);
  const { id } = RECORDS.withLift.run;
  const record = await createArchive(skiedStore().store).read(id);
  archive.hold(shifted(record, 'again', 30 * DAY_MS));
  const { visits } = await archive.piste({ runId: 'again', t: ref(record, 0).t + 30 * DAY_MS });
  expect(visits).toContainEqual(expect.objectContaining({ runId: id, startT: ref(record, 0).t }));
});

test('a save reads and writes as much with 300 days stored as with 100, and a search lets it pass', async () => {
  const costWith = async days => {
    const disk = faultyStore(await winters(days));
    const archive = createArchive(disk.store);
    await archive.save(dayOn('new', 0, [0]));
    const cost = [disk.reads.length, disk.changes, disk.listings];
    let saved = false;
    const search = archive.piste({ runId: winterRunId(0), t: MORNING });
    void archive.checkpoint(A).then(() => (saved = true));
    expect((await search).visits.length).toBeGreaterThan(1.4 * days);
    expect(saved).toBe(true);
    return cost;
  };
  expect(await costWith(300)).toEqual(await costWith(100));
});

test('labels restore what the phone lacks, and leave what it has', async () => {
  const { archive: old } = await holding(A, dayOn('other', 1, [2]));
  expect(await old.labelsOf(A)).toEqual(NO_LABELS);
  await old.setDayNote(FIRST_DAY, { name: 'Ischgl', note: 'Fog' });
  await old.namePiste(ref(A, 0), 'Red 7');
  await old.namePiste(ref(A, 1), 'Blue 1');
  await old.namePiste({ runId: 'other', t: MORNING + DAY_MS }, 'Elsewhere');
  const labels = await old.labelsOf(A);
  expect(labels.pistes.map(({ name }) => name)).toEqual(['Red 7', 'Blue 1']);

  const { archive, disk } = await holding(A, B);
  await archive.setDayNote(FIRST_DAY, { name: 'Samnaun', note: '' });
  await archive.namePiste(ref(B, 0), 'Home run');
  await archive.restoreLabels(A, labels);
  expect((await archive.day(FIRST_DAY)).note).toEqual({ name: 'Samnaun', note: 'Fog' });
  expect(Object.values(await archive.pisteNames('a'))).toEqual(['Red 7', 'Home run', 'Red 7']);
  disk.changes = 0;
  await archive.restoreLabels(A, labels);
  expect(disk.changes).toBe(0);
});
