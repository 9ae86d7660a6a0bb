// What release 1.0 made of its own simulator's skiing. Frozen: never make these files anew.
// storageFormat1Skied.json is its store, less the padding, as a kill left it during an unanswered
// alert. backupVersion1.zip is its export of all runs after the next launch.
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { faultyStore } from './faultyStore';
import STORE from './storageFormat1Skied.json';

export const BACKUP = new Uint8Array(readFileSync('test/backupVersion1.zip'));

const NAMES = [
  'imported',
  'withLift',
  'noLocation',
  'noGyroscope',
  'indoor',
  'firstOfLesson',
  'secondOfLesson',
  'onlyBarometer',
  'shortWithFall',
  'cutOff',
];

/** Each run's JSON file, oldest first. */
export const FILES = Object.fromEntries(
  Object.entries(unzipSync(BACKUP))
    .filter(([name]) => name.endsWith('.json'))
    .map(([, bytes], i) => [NAMES[i], bytes]),
);

/** A run as release 1.0 held it, worked out from its JSON file without the reader under test. */
export function recordOfFile(text) {
  const isTime = key => /^(t|startT|endT|startedAt|endedAt)$/.test(key);
  const json = JSON.parse(text, (key, value) => {
    if (key === 'runId') return undefined;
    return isTime(key) ? Date.parse(value) : value;
  });
  const { points, turns, falls, ...run } = json.run;
  const unmeasured = turns.map(({ id, index, ...turn }) => ({ ...turn, measures: null }));
  return { run, points, turns: unmeasured, falls };
}

export const RECORDS = Object.fromEntries(
  Object.entries(FILES).map(([name, bytes]) => [name, recordOfFile(strFromU8(bytes))]),
);

export const skiedStore = () =>
  faultyStore(
    new Map(
      Object.entries(STORE).map(([key, text]) => [
        key,
        key === 'ski/format' ? text : text.padEnd(1025),
      ]),
    ),
  );

/** Checks that `record` has all that `original` measured, and segments that cover it and add up to it. */
export function expectUpgraded(record, original) {
  const guessed = original.run.mode === 'imported' && { edgeAngleDeg: null, quality: null };
  expect(record).toMatchObject({
    ...original,
    turns: original.turns.map(turn => ({ ...turn, ...guessed })),
  });
  const { run, segments } = record;
  const descents = segments.filter(({ kind }) => kind === 'descent');
  expect([...segments.map(({ startT }) => startT), run.endedAt]).toEqual([
    run.startedAt,
    ...segments.map(({ endT }) => endT),
  ]);
  expect(run.descentCount).toBe(descents.length);
  for (const name of ['distanceM', 'verticalM', 'movingS', 'turnCount']) {
    expect(descents.reduce((total, descent) => total + descent[name], 0)).toBeCloseTo(run[name], 6);
  }
}
