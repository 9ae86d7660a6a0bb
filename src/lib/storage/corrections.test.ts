import { range } from 'd3-array';

import { withCorrection } from '~/engine/run/correct';
import { recordsOf } from '~/lib/days/totals';
import { HOUR_MS, MINUTE_MS } from '~/util/time';
import { faultyStore, sizeOf } from '~test/faultyStore';
import { RECORDS, skiedStore } from '~test/firstRelease';
import { textOf } from '~test/runFiles';
import { FIRST_DAY, withFall } from '~test/storedRuns';
import { shifted, skiDay } from '~test/winters';

import { createArchive } from './archive';
import { ROOT_KEY } from './keys';

const DAY = withFall(skiDay('#a', [0, 1, 2]));
const fromSecond = ({ segments, run }) => ({
  type: 'trim',
  startT: segments[2].startT,
  endT: run.endedAt,
});
const TRIM = fromSecond(DAY);
const TRIMMED = withCorrection(DAY, TRIM);
const keysOf = values => [...values.keys()].filter(key => key.endsWith('#a'));

async function holding(record = DAY) {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await archive.save(record);
  return { disk, archive, relaunch: () => createArchive(faultyStore(disk.values).store) };
}

test('totals, records, visits and files follow a correction, and its undoing', async () => {
  const { archive, relaunch } = await holding();
  const first = { runId: '#a', t: DAY.run.startedAt };
  const views = () =>
    Promise.all([archive.days(0, Infinity), archive.history(1), archive.piste(first)]);
  const before = await views();

  await archive.correct('#a', TRIM);
  expect(await relaunch().read('#a')).toEqual(TRIMMED);
  const [[totals], history, piste] = await views();
  expect(totals).toMatchObject({ descentCount: 2, records: recordsOf([TRIMMED]) });
  expect([history.days[0].sketches['#a'].length, piste]).toEqual([3, null]);
  expect((await archive.overview('#a')).corrections).toBe(1);
  expect((await archive.descent({ runId: '#a', t: TRIM.startT })).corrections).toBe(1);
  expect(textOf(TRIMMED, 'gpx').match(/<trkpt/g)).toHaveLength(TRIMMED.points.length);

  await archive.undoCorrection('#a');
  expect(await relaunch().read('#a')).toEqual(DAY);
  expect(await views()).toEqual(before);
  expect((await archive.overview('#a')).corrections).toBe(0);
});

test("a fall's answer reaches the original", async () => {
  const { archive } = await holding(TRIMMED);
  await archive.setFallOutcome('#a', '#a-fall', 'ok');
  expect((await archive.read('#a')).corrected.original.falls).toMatchObject([{ outcome: 'ok' }]);
  await archive.undoCorrection('#a');
  expect((await archive.read('#a')).falls).toMatchObject([{ outcome: 'ok' }]);
});

test('a restored run does not begin to count when a correction is undone', async () => {
  const { archive } = await holding({
    ...TRIMMED,
    run: { ...TRIMMED.run, countsTowardLimit: false },
  });
  await archive.undoCorrection('#a');
  expect(await archive.countedOn(FIRST_DAY)).toBe(0);
});

test('a trim past midnight moves the run, and neither gives nor takes a free run', async () => {
  const late = shifted(DAY, '#a', 15 * HOUR_MS - MINUTE_MS);
  const { archive, disk } = await holding(late);
  await archive.setDayNote(FIRST_DAY, { name: 'Night', note: '' });
  await archive.correct('#a', fromSecond(late));
  for (const rebuilt of [false, true]) {
    if (rebuilt) disk.values.delete(ROOT_KEY);
    expect((await archive.history(9)).days).toMatchObject([{ day: FIRST_DAY + 1 }]);
    expect(await Promise.all([FIRST_DAY, FIRST_DAY + 1].map(archive.countedOn))).toEqual([1, 0]);
  }
  await archive.undoCorrection('#a');
  expect((await archive.history(9)).days).toMatchObject([{ day: FIRST_DAY, name: 'Night' }]);
});

test('a held run and one of format 1 can be corrected', async () => {
  const archive = createArchive(skiedStore().store);
  archive.hold(DAY);
  await archive.correct('#a', TRIM);
  expect([archive.isHeld('#a'), await archive.read('#a')]).toEqual([false, TRIMMED]);

  const { id, startedAt, endedAt, score } = RECORDS.withLift.run;
  await archive.correct(id, { type: 'trim', startT: startedAt + 30_000, endT: endedAt });
  expect((await archive.overview(id)).run.score).toBeNull();
  await archive.undoCorrection(id);
  expect(await archive.read(id)).toMatchObject({ ...RECORDS.withLift, run: { score } });
});

test.each([
  ['outside', async () => ({ ...TRIM, endT: TRIM.endT + 1 })],
  ['damaged', async ({ disk }) => void disk.values.delete('ski/detail/1.turns.0/#a')],
  ['recording', ({ archive }) => archive.checkpoint(DAY)],
])('a refusal as %s changes nothing', async (reason, prepare) => {
  const rig = await holding();
  const correction = (await prepare(rig)) ?? TRIM;
  const before = new Map(rig.disk.values);
  await expect(rig.archive.correct('#a', correction)).rejects.toMatchObject({ reason });
  expect(rig.disk.values).toEqual(before);
});

test('damage to the original costs the undoing, and nothing of the run', async () => {
  const { archive, disk } = await holding(TRIMMED);
  disk.values.set('ski/detail/1.original.points.0/#a', 'x');
  const { corrected, ...rest } = TRIMMED;
  expect(await archive.read('#a')).toMatchObject({ ...rest, holes: [] });
  expect((await archive.inspect('#a')).holes).toEqual([]);
  await expect(archive.undoCorrection('#a')).rejects.toMatchObject({ reason: 'damaged' });
  await archive.remove('#a');
  expect(keysOf(disk.values)).toEqual([]);
});

test('a kill or a full disk leaves the run as it was, or corrected', async () => {
  const faults = [
    ...range(30).map(changesLeft => () => ({ changesLeft })),
    ...range(0, 30_000, 2000).map(room => values => ({ capacity: sizeOf(values) + room })),
  ];
  const outcomes = new Set();
  for (const fault of faults) {
    const { archive, disk, relaunch } = await holding();
    Object.assign(disk, fault(disk.values));
    await archive.correct('#a', TRIM).catch(() => {});
    const next = relaunch();
    const [totals] = await next.days(0, Infinity);
    const record = await next.read('#a');
    expect(record).toEqual(record.corrected ? TRIMMED : DAY);
    expect(totals.descentCount).toBe(record.run.descentCount);
    outcomes.add(totals.descentCount);
    await next.remove('#a');
    expect(keysOf(disk.values)).toEqual([]);
  }
  expect([...outcomes]).toEqual([3, 2]);
});
