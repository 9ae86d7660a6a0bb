// Does a piece of work under every kill and every full disk that can come between its writes.
import { range } from 'd3-array';

import { createArchive } from '~/lib/storage/archive';
import { ROOT_KEY, withoutSpare } from '~/lib/storage/keys';
import { isDescent } from '~/model/run';

import { faultyStore } from './faultyStore';

/** What the app does at launch. */
export async function launch(disk) {
  const archive = createArchive(disk.store);
  await archive.open();
  await archive.tidy();
  return archive;
}

/** Each is a name, and the settings of a `faultyStore`. `rehearsal` is one that the work has run on. */
export function mishapsOf(rehearsal) {
  const full = range(rehearsal.writes).flatMap(at => [
    [`full from write ${at}`, { isFullAt: n => n >= at }],
    [`full at write ${at}`, { isFullAt: n => n === at }],
    [`full from write ${at}, as on iOS`, { isFullAt: n => n >= at, caches: true }],
    [`full at write ${at}, as on iOS`, { isFullAt: n => n === at, caches: true }],
  ]);
  const kills = range(rehearsal.changes).map(at => [`killed at change ${at}`, { changesLeft: at }]);
  return [...kills, ...full];
}

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** All that the screens can ask for, having checked that days add up to their runs' descents. */
async function contentsOf(archive) {
  const { runs, damagedIds } = await archive.newest(Infinity);
  const records = await Promise.all(runs.map(({ id }) => archive.read(id)));
  const totals = await archive.days(-Infinity, Infinity);
  const { days } = await archive.history(Infinity);
  for (const total of totals) {
    const ids = days.find(({ day }) => day === total.day).runs.map(({ id }) => id);
    const descents = records
      .filter(({ run }) => ids.includes(run.id) && run.state === 'finished' && !run.sessionId)
      .flatMap(({ segments }) => segments.filter(isDescent));
    expect(total.descentCount).toBe(descents.length);
    for (const name of ['distanceM', 'verticalM', 'turnCount']) {
      expect(total[name]).toBeCloseTo(sumOf(descents, name), 6);
    }
  }
  const pistes = records.flatMap(({ run, segments }) =>
    segments.filter(isDescent).map(({ startT }) => archive.piste({ runId: run.id, t: startT + 1 })),
  );
  return {
    damagedIds,
    records,
    totals,
    days,
    notes: await Promise.all(days.map(async ({ day }) => (await archive.day(day)).note)),
    counts: await Promise.all(days.map(({ day }) => archive.countedOn(day))),
    seasons: await archive.seasons(),
    pistes: await Promise.all(pistes),
    pupils: await Promise.all((await archive.pupils()).map(({ id }) => archive.pupil(id))),
    alert: await archive.alert(),
  };
}

/** What the store is made of. Generations differ after a retry, and a copy may be left out. */
const partsOf = values =>
  [...values.keys()]
    .filter(key => !/^ski\/(catalog|spare)\//.test(key))
    .map(key => withoutNewIds(key.replace(/detail\/\d+/, 'detail')))
    .sort();

/** A move makes up the id of a new lesson. */
function withoutNewIds(text) {
  return text.replaceAll(/[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}/g, 'ID');
}

/** What the next launch finds in `values`, as text, so that states are quick to compare. */
export async function found(values, isOptional = _key => false) {
  const disk = faultyStore(new Map(values));
  const contents = await contentsOf(await launch(disk));
  const stale = [...disk.values].filter(
    ([key, text]) => text.slice(8) !== disk.values.get(withoutSpare(key))?.slice(8),
  );
  expect(stale).toEqual([]);
  const parts = partsOf(disk.values).filter(key => !isOptional(key));
  return withoutNewIds(JSON.stringify({ ...contents, parts }));
}

/** The catalog must say nothing that the runs do not. */
export function foundAfterRebuild(values, isOptional) {
  return found(
    [...values].filter(([key]) => key !== ROOT_KEY),
    isOptional,
  );
}

export function expectAmong(states, state, name) {
  if (states.includes(state)) return;
  const [nearest] = states.toSorted(
    (a, b) => Math.abs(a.length - state.length) - Math.abs(b.length - state.length),
  );
  expect({ name, ...JSON.parse(state) }).toEqual({ name, ...JSON.parse(nearest) });
}
