import * as fc from 'fast-check';

import { dayTotalsOf, tallyOf } from '~/lib/days/totals';
import { DECIMALS, PHASES, SIDES } from '~/model/run';
import { round } from '~/util/math';
import { HOUR_MS, localDay } from '~/util/time';
import { faultyStore } from '~test/faultyStore';
import { anyMeasures, anyRunFile } from '~test/runFiles';
import { begin, pupilNamed } from '~test/lessons';
import { FIRST_DAY, makeRecord, makeRun, MORNING } from '~test/storedRuns';

import { createArchive } from './archive';
import { ROOT_KEY } from './keys';
import { createMemoryStore } from './memoryStore';
import { pack, unpack } from './rows/packing';

const number = (max, decimals) =>
  fc.double({ min: -max, max, noNaN: true }).map(value => round(value, decimals));
const maybe = (max, decimals) => fc.option(number(max, decimals));
const time = fc.integer({ min: -1e12, max: 253e12 });

const point = fc.record({
  t: time,
  lat: maybe(90, DECIMALS.lat),
  lon: maybe(180, DECIMALS.lon),
  altM: maybe(1e5, DECIMALS.altM),
  speedMs: maybe(1e3, DECIMALS.speedMs),
  pressureHpa: maybe(2e3, DECIMALS.pressureHpa),
  phase: fc.constantFrom(...PHASES),
  afterGap: fc.boolean(),
});
const turn = fc.record({
  side: fc.constantFrom(...SIDES),
  startT: time,
  endT: time,
  edgeAngleDeg: number(90, DECIMALS.edgeAngleDeg),
  radiusM: maybe(1e4, DECIMALS.radiusM),
  quality: fc.nat(100),
  measures: anyMeasures,
});

test('any run comes back exactly, whatever its id', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary' }),
      fc.array(point, { maxLength: 40, size: 'max' }),
      fc.array(turn, { maxLength: 40, size: 'max' }),
      anyRunFile,
      async (id, points, turns, { record: { segments } }) => {
        const store = createMemoryStore();
        const record = { run: makeRun(`../${id}`), segments, points, turns, falls: [] };
        await createArchive(store).save(record);
        await store.removeItem(ROOT_KEY);
        const archive = createArchive(store);
        expect((await archive.newest(1)).runs).toEqual([record.run]);
        expect(await archive.read(record.run.id)).toEqual(record);
      },
    ),
  ));

test('a column turns what it cannot hold into unknowns, and keeps its neighbours', () =>
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.double(), number(1e6, 2))), values => {
      const expected = values.map(value =>
        Math.abs(value) <= 2 ** 50 / 100 ? round(value, 2) : null,
      );
      expect(unpack(pack(values, 2), 2)).toEqual(expected);
    }),
  ));

const id = fc.constantFrom(...'abcdefgh');
const saved = fc
  .record({
    id,
    hours: fc.oneof(fc.nat(40), fc.integer({ min: -3000, max: 3000 })),
    utcOffsetMin: fc.constantFrom(60, -420),
    score: fc.option(fc.nat(100), { freq: 2 }),
    scoreVersion: fc.constantFrom(1, 2),
    turnCount: fc.nat(50),
    maxSpeedMs: fc.nat(30),
    measured: fc.record({ speed: fc.boolean(), vertical: fc.boolean(), turns: fc.boolean() }),
    descentCount: fc.nat(2),
    sessionId: fc.constantFrom(null, null, 's'),
    countsTowardLimit: fc.boolean(),
  })
  .map(({ hours, ...run }) =>
    makeRecord(run.id, 4, { ...run, startedAt: MORNING + hours * HOUR_MS }),
  );
const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ save: saved }) },
  { weight: 2, arbitrary: fc.record({ remove: id }) },
  { weight: 1, arbitrary: fc.constant({ rebuild: true }) },
);

const dayOf = run => localDay(run.startedAt, run.utcOffsetMin);
const byStart = (a, b) => a.startedAt - b.startedAt || a.id.localeCompare(b.id);
const dayTotals = (day, records) =>
  dayTotalsOf(
    day,
    records.map(record => ({ run: record.run, tally: tallyOf(record) })),
  );

test('after any saves, deletions and rebuilds, every list agrees with a plain array', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 25, size: 'max' }),
      fc.nat(8),
      async (steps, count) => {
        const { store, values } = faultyStore();
        const archive = createArchive(store);
        await begin(archive, 's', pupilNamed('A'));
        const model = new Map();
        const counted = new Set();
        for (const { save, remove } of steps) {
          if (save) {
            await archive.save(save);
            model.set(save.run.id, save);
            if (save.run.countsTowardLimit && dayOf(save.run) === FIRST_DAY)
              counted.add(save.run.id);
          } else if (remove) {
            await archive.remove(remove);
            model.delete(remove);
          } else {
            values.delete(ROOT_KEY);
          }
        }

        const newest = [...model.values()]
          .map(({ run }) => run)
          .sort((a, b) => dayOf(b) - dayOf(a) || byStart(b, a));
        const own = newest.filter(run => run.sessionId === null);
        const days = [...new Set(own.map(dayOf))].filter(day => day >= FIRST_DAY).reverse();
        expect(await archive.newest(count)).toMatchObject({
          runs: newest.slice(0, count),
          more: newest.length > count,
          damagedIds: [],
        });
        expect(await archive.lastScored(Infinity)).toEqual(
          own.find(run => run.score !== null) ?? null,
        );
        expect(await archive.days(FIRST_DAY, Infinity)).toEqual(
          days.map(day =>
            dayTotals(
              day,
              own.filter(run => dayOf(run) === day).map(run => model.get(run.id)),
            ),
          ),
        );
        const listedDays = [...new Set(newest.map(dayOf))];
        expect(await archive.history(count)).toMatchObject({
          days: listedDays
            .slice(0, count)
            .map(day => ({ day, runs: newest.filter(run => dayOf(run) === day) })),
          more: listedDays.length > count,
        });
        expect((await archive.day(FIRST_DAY)).runs).toEqual(
          newest.filter(run => dayOf(run) === FIRST_DAY).reverse(),
        );
        expect(await archive.countedOn(FIRST_DAY)).toBe(counted.size);
        expect((await archive.session('s')).runs).toEqual(
          newest.filter(run => run.sessionId).sort(byStart),
        );
        expect([...values.keys()].filter(key => key.includes('detail'))).toHaveLength(
          3 * model.size,
        );
      },
    ),
  ));
