// Counts reads and bytes. The times are in bench/storage.bench.ts.
import { downsample } from '~/engine/track/downsample';
import { DAY_MS, MINUTE_MS } from '~/util/time';
import { faultyStore, sizeOf } from '~test/faultyStore';
import { FIRST_DAY, makeRecord, MORNING } from '~test/storedRuns';

import { createArchive } from './archive';
import { MAX_VALUE_BYTES } from './values';

const RUNS_A_DAY = 10;
const EIGHT_HOURS_S = 8 * 3600;

/** What a launch and the tabs read when the newest day is FIRST_DAY. Only old runs have a score. */
async function readsWith(runs) {
  const disk = faultyStore();
  const seeding = createArchive(disk.store);
  for (let i = 0; i < runs; i++) {
    const startedAt = MORNING - Math.floor(i / RUNS_A_DAY) * DAY_MS + (i % RUNS_A_DAY) * MINUTE_MS;
    await seeding.save(makeRecord(`run${i}`, 2, { startedAt, score: i === runs - 1 ? 70 : null }));
  }
  await seeding.checkpoint(makeRecord('live', 10, { state: 'discarded' }));
  Object.assign(disk, { reads: [], listings: 0 });
  const archive = createArchive(disk.store);
  await archive.open();
  expect((await archive.lastScored(Infinity)).id).toBe(`run${runs - 1}`);
  expect(await archive.countedOn(FIRST_DAY)).toBe(RUNS_A_DAY);
  expect((await archive.newest(50)).runs).toHaveLength(50);
  expect((await archive.history(5)).days).toHaveLength(5);
  expect((await archive.day(FIRST_DAY)).runs).toHaveLength(RUNS_A_DAY);
  expect((await archive.seasons())[0]).toEqual({ hemisphere: 'north', year: 2025 });
  expect(await archive.days(FIRST_DAY - 6, Infinity)).toHaveLength(7);
  await archive.save(makeRecord('short', 10, { state: 'discarded' }));
  expect(disk.listings).toBe(0);
  return disk.reads;
}

test('launch, History and Progress read no detail, and no more of 2,000 runs than of 100', async () => {
  const many = await readsWith(2000);
  expect(many).toHaveLength((await readsWith(100)).length);
  expect(many.filter(key => key.includes('detail') && !key.endsWith('live'))).toEqual([]);
});

test.each([1800, 2100, 3600, EIGHT_HOURS_S])(
  'a run of %i points takes at most 30 bytes a point',
  async points => {
    const { store, values } = faultyStore();
    await createArchive(store).save(makeRecord('#run', points));
    // With its turns, segments, head and overview. The text is ASCII.
    const own = new Map([...values].filter(([key]) => key.endsWith('#run')));
    expect(sizeOf(own) / points).toBeLessThanOrEqual(30);
  },
);

test.each([180, 600, EIGHT_HOURS_S])(
  'the overview of %i points has all but the turns',
  async points => {
    const archive = createArchive(faultyStore().store);
    const { turns, ...record } = makeRecord('a', points);
    await archive.save({ ...record, turns });
    expect(await archive.overview('a')).toEqual({
      ...record,
      points: downsample(record.points),
      corrections: 0,
    });
  },
);

test('the summary of an 8-hour day reads none of its points, and one chunk of turns', async () => {
  const disk = faultyStore();
  const archive = createArchive(disk.store);
  await archive.save(makeRecord('a', EIGHT_HOURS_S));
  disk.reads = [];
  await archive.overview('a');
  await archive.turns('a', 0, 100);
  expect(disk.reads.filter(key => key.includes('detail'))).toEqual([
    'ski/detail/1.overview/a',
    'ski/detail/1.segments.0/a',
    'ski/detail/1.turns.0/a',
  ]);
});

test('every value is too long for the iOS manifest, and none passes 500 KB', async () => {
  const { store, values } = faultyStore();
  const archive = createArchive(store);
  const sixteenHours = makeRecord('a', 2 * EIGHT_HOURS_S);
  const segments = Array.from({ length: 5000 }, (_, i) => sixteenHours.segments[i % 2]);
  const day = { ...sixteenHours, segments };
  await archive.save(day);
  expect((await archive.overview('a')).segments).toEqual(segments);
  await archive.checkpoint({ ...day, run: { ...day.run, id: 'b' } });
  await expect(archive.saveAlert({ facilityId: '雪'.repeat(170_000) })).rejects.toThrow(
    'too large',
  );
  values.delete('ski/format');
  for (const { length } of values.values()) {
    expect(length).toBeGreaterThan(1024);
    expect(length).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  }
});
