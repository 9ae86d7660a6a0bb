import { max, sum } from 'd3-array';

import { recordsOf, sidesOf, totalsOf } from '~/lib/days/totals';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '~/model/day';
import { isDescent, middleOf } from '~/model/run';
import { distanceM } from '~/util/geo';
import { DAY_MS, HOUR_MS, localDay } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { RECORDS, skiedStore } from '~test/firstRelease';
import { withoutPositions } from '~test/runFiles';
import { FIRST_DAY, makeRecord, MORNING, withFall } from '~test/storedRuns';

import { createArchive } from './archive';
import { noteKey, ROOT_KEY } from './keys';

const NO_NOTE = { name: '', note: '' };
const NOTE = { name: 'Ischgl', note: 'Fog' };
const at = (id, hours, changes = {}) =>
  makeRecord(id, 30, { startedAt: MORNING + hours * HOUR_MS, ...changes });
const detailIn = keys => keys.filter(key => key.includes('detail'));

async function holding(records, options) {
  const disk = faultyStore();
  const archive = createArchive(disk.store, options);
  for (const record of records) await archive.save(record);
  disk.reads = [];
  return { disk, archive };
}

describe('History', () => {
  test('has whole days, with lessons, held runs and names', async () => {
    const { archive } = await holding([at('a', 0), at('b', 1, { sessionId: 's' }), at('c', -24)]);
    await archive.setDayNote(FIRST_DAY, NOTE);
    archive.hold(at('held', 24));
    const page = await archive.history(2);
    expect(page).toMatchObject({
      days: [
        { day: FIRST_DAY + 1, name: '', runs: [{ id: 'held' }] },
        { day: FIRST_DAY, name: 'Ischgl', runs: [{ id: 'b' }, { id: 'a' }] },
      ],
      more: true,
      damagedIds: [],
    });
    await archive.saveHeld('held');
    expect(await archive.history(2)).toEqual(page);
    expect((await archive.history(3)).more).toBe(false);
  });

  test.each([180, 700, 10 * 3600])('sketches a run of %i s in few points', async seconds => {
    const record = makeRecord('a', seconds);
    const { archive, disk } = await holding([record]);
    const { a: sketch } = (await archive.history(1)).days[0].sketches;
    expect(detailIn(disk.reads)).toEqual([]);
    expect(sum(sketch, ({ points }) => points.length)).toBeLessThanOrEqual(150);
    expect(sketch.length).toBe(Math.min(50, record.segments.length));
    if (seconds < 3600) expect(sketch).toMatchObject(record.segments.map(({ kind }) => ({ kind })));
    const offM = ({ lat, lon }) =>
      Math.min(...record.points.map(point => distanceM(lat, lon, point.lat, point.lon)));
    expect(max(sketch[0].points, offM)).toBeLessThan(1);
  });

  test('a sketch keeps a bend, and is empty without positions', async () => {
    const record = makeRecord('a', 101);
    record.points.forEach((point, i) =>
      Object.assign(point, { lat: 47 - i / 1e4, lon: 10 + Math.abs(i - 30) / 1e4 }),
    );
    const { archive } = await holding([record, withoutPositions(at('hall', 1))]);
    const { a, hall } = (await archive.history(1)).days[0].sketches;
    expect(a[0].points.map(({ lon }) => lon)).toEqual([10.003, 10, 10.007]);
    expect(hall).toEqual([]);
  });
});

describe('a note', () => {
  test('is trimmed, cut between characters, and removed when empty', async () => {
    const { archive, disk } = await holding([at('a', 0)]);
    await archive.setDayNote(FIRST_DAY, { name: ` ${'🎿'.repeat(99)}`, note: 'a\n'.repeat(3000) });
    const { note } = await archive.day(FIRST_DAY);
    expect(note.name).toBe('🎿'.repeat(MAX_NAME_LENGTH));
    expect(note.note).toHaveLength(MAX_NOTE_LENGTH - 1);
    await archive.setDayNote(FIRST_DAY, { name: ' ', note: '\n' });
    expect(disk.values.has(noteKey(FIRST_DAY))).toBe(false);
  });

  test('outlasts a rebuild and a new save, and goes with the last run, held or not', async () => {
    const { archive, disk } = await holding([at('a', 0)]);
    await archive.setDayNote(FIRST_DAY, NOTE);
    disk.values.delete(ROOT_KEY);
    await archive.save(at('a', 1));
    archive.hold(at('held', 2));
    await archive.remove('a');
    expect((await archive.day(FIRST_DAY)).note).toEqual(NOTE);
    await archive.remove('held');
    expect(await archive.day(FIRST_DAY)).toEqual({ note: NO_NOTE, runs: [] });
  });

  test('is there exactly when its run is, wherever a kill comes', async () => {
    const outcomes = new Set();
    for (let changesLeft = 0; changesLeft < 15; changesLeft++) {
      const { archive, disk } = await holding([at('a', 0)]);
      await archive.setDayNote(FIRST_DAY, NOTE);
      disk.changesLeft = changesLeft;
      await archive.remove('a').catch(() => {});
      const { note, runs } = await createArchive(faultyStore(disk.values).store).day(FIRST_DAY);
      expect(note).toEqual(runs.length ? NOTE : NO_NOTE);
      outcomes.add(runs.length);
    }
    expect([...outcomes]).toEqual([1, 0]);
  });
});

describe('seasons', () => {
  const on = (date, lat, changes) => {
    const record = makeRecord(date, 30, { startedAt: Date.parse(`${date}T10:00Z`), ...changes });
    return { ...record, points: record.points.map(point => ({ ...point, lat })) };
  };

  test('hold each day once, and split no winter', async () => {
    const records = [
      on('2024-12-30', 47, { score: 90, scoreVersion: 1 }),
      on('2025-01-02', 47, { score: 60 }),
      on('2025-02-01', null, { score: 61 }),
      on('2025-07-30', null),
      on('2025-08-30', -44),
      on('2025-09-02', -44),
      on('2025-10-02', -44, { sessionId: 's' }),
      on('2025-12-20', 47),
    ];
    const { archive } = await holding(records);
    const seasons = await Promise.all((await archive.seasons()).map(archive.season));
    const dates = days => days.map(({ day }) => new Date(day * DAY_MS).toISOString().slice(0, 10));
    expect(seasons.map(({ hemisphere, year, days }) => [hemisphere, year, dates(days)])).toEqual([
      ['north', 2025, ['2025-12-20']],
      ['south', 2025, ['2025-07-30', '2025-08-30', '2025-09-02']],
      ['north', 2024, ['2024-12-30', '2025-01-02', '2025-02-01']],
    ]);
    expect(seasons[2]).toMatchObject({ descentCount: 3, verticalM: 3 * 412 });
    expect(seasons[2].records).toEqual(recordsOf(records.slice(0, 3)));
    expect(seasons[2].records.score.value).toBe(61);
  });

  test('follow the device where no day has positions', async () => {
    const { archive } = await holding([on('2025-07-30', null)], { hemisphere: 'south' });
    expect(await archive.seasons()).toEqual([{ hemisphere: 'south', year: 2025 }]);
  });
});

describe('a descent', () => {
  const DAY = withFall(makeRecord('a', 8 * 3600));
  const ref = s => ({ runId: 'a', t: MORNING + s * 1000 });

  test('comes in full detail from the chunks that hold it', async () => {
    const { archive, disk } = await holding([DAY]);
    const descent = DAY.segments[34];
    const within = t => t >= descent.startT && t <= descent.endT;
    expect(await archive.descent(ref(17 * 600))).toMatchObject({
      run: DAY.run,
      segments: DAY.segments,
      descent,
      points: DAY.points.filter(({ t }) => within(t)),
      turns: DAY.turns.filter(turn => within(middleOf(turn))),
      falls: [],
    });
    expect(detailIn(disk.reads)).toHaveLength(1 + 2 + 3);
    expect((await archive.descent(ref(300))).falls).toEqual(DAY.falls);
  });

  test('is null on a lift, and for a run that is gone', async () => {
    const { archive } = await holding([makeRecord('a', 700)]);
    expect(await archive.descent(ref(301))).toBeNull();
    await archive.remove('a');
    expect(await archive.descent(ref(10))).toBeNull();
  });

  test('is the same held, and lacks only what damage has cost', async () => {
    const record = makeRecord('a', 1500);
    const { archive, disk } = await holding([record]);
    const whole = await archive.descent(ref(700));
    disk.values.delete('ski/detail/1.turns.1/a');
    expect(await archive.descent(ref(700))).toEqual({ ...whole, turns: whole.turns.slice(106) });
    archive.hold(record);
    expect(await archive.descent(ref(700))).toEqual(whole);
  });

  test('points come for any stretch, with both its ends', async () => {
    const record = makeRecord('a', 2100);
    const { archive } = await holding([record]);
    for (const [from, to] of [
      [0, 5],
      [1023, 1024],
      [1024, 1024],
      [900, 2099],
    ]) {
      const [startT, endT] = [record.points[from].t, record.points[to].t];
      expect(await archive.points('a', startT, endT)).toEqual(record.points.slice(from, to + 1));
    }
    expect(await archive.points('a', 0, 1)).toEqual([]);
    expect(await archive.points('a', -Infinity, Infinity)).toEqual(record.points);
  });
});

describe('runs of format 1', () => {
  const SKIED_DAY = localDay(RECORDS.withLift.run.startedAt, 60);
  const views = archive =>
    Promise.all([archive.history(9), archive.days(0, Infinity), archive.day(SKIED_DAY)]);

  test('add to their day all that their rows give', async () => {
    const archive = createArchive(skiedStore().store);
    const [totals] = await archive.days(SKIED_DAY, SKIED_DAY);
    const own = (await archive.day(SKIED_DAY)).runs.filter(run => !run.sessionId);
    const records = await Promise.all(own.map(({ id }) => archive.read(id)));
    expect(totals).toMatchObject({
      ...totalsOf(own),
      sides: sidesOf(records.flatMap(({ turns }) => turns)),
      records: recordsOf(records),
    });
    const { run, segments } = records[0];
    const turns = [];
    for (const { startT } of segments.filter(isDescent)) {
      turns.push(...(await archive.descent({ runId: run.id, t: startT })).turns);
    }
    expect(turns).toEqual(RECORDS.withLift.turns);
  });

  test('are converted only as far as a query reaches, and let a checkpoint pass', async () => {
    const disk = skiedStore();
    const archive = createArchive(disk.store);
    const order = [];
    await Promise.all([
      archive.day(SKIED_DAY).then(() => order.push('day')),
      archive.checkpoint(makeRecord('live')).then(() => order.push('checkpoint')),
    ]);
    expect(order).toEqual(['checkpoint', 'day']);
    expect(detailIn(disk.reads).filter(key => key.endsWith(RECORDS.imported.run.id))).toEqual([]);
  });

  test('need no more reading once the archive is tidy', async () => {
    const disk = skiedStore();
    await createArchive(disk.store).tidy();
    Object.assign(disk, { reads: [], changes: 0 });
    await views(createArchive(disk.store));
    expect([detailIn(disk.reads), disk.changes]).toEqual([[], 0]);
  });

  test('give the same answers on a full disk, and are read once', async () => {
    const disk = Object.assign(skiedStore(), { capacity: 0 });
    const archive = createArchive(disk.store);
    const expected = await views(createArchive(skiedStore().store));
    expect(await views(archive)).toEqual(expected);
    disk.reads = [];
    expect(await views(archive)).toEqual(expected);
    expect(detailIn(disk.reads)).toEqual([]);
  });

  test('an import loses the edge angles that were never measured', async () => {
    const { run, turns } = RECORDS.imported;
    expect(turns.length).toBeGreaterThan(0);
    expect(await createArchive(skiedStore().store).turns(run.id, 0, Infinity)).toEqual(
      turns.map(turn => ({ ...turn, edgeAngleDeg: null, quality: null })),
    );
  });
});
