// npx tsx scripts/cross-validate-falls.mjs FOLDER, as recordings.mjs describes it.
// Leaves out one subject at a time, fits the slump's thresholds to the rest, and scores that subject.
// The rules and their other thresholds were chosen with every subject in view. Most folds take a higher
// peak and a lower landing speed than the app, whose landing speed stays above an ordinary sit's.
import { cross, greatest, group, mean } from 'd3-array';
import { require } from 'tsx/cjs/api';

import { recordings } from './recordings.mjs';

// Both by `require`, so that the replay reads the very thresholds that are changed here.
const { SLUMP_NEEDS } = require('../src/engine/falls/rules.ts', import.meta.url);
const { replay } = require('../src/lib/replay/replay.ts', import.meta.url);

const GRID = cross(
  [1.5, 1.8, 2.1, 2.4, 2.7],
  [0.5, 0.8, 1.1, 1.4, 1.7],
  [30, 50, 70],
  (peakG, landingMps, tiltDeg) => ({ peakG, landingMps, tiltDeg }),
);
const CANDIDATES = [{ ...SLUMP_NEEDS }, ...GRID];

const clips = [];
for await (const { samples, ...clip } of recordings(labels => 'fall' in labels)) {
  clips.push(clip);
  // Sets that differ only in where the sensor was worn share their subjects.
  clip.subject = clip.file.replace(/(-\w+)?\/([^_]+)_.*/, ' $2');
  clip.right = [];
  for (const candidate of CANDIDATES) {
    Object.assign(SLUMP_NEEDS, candidate);
    const records = await replay(samples);
    clip.right.push(records.some(record => record.falls.length > 0) === clip.fall);
  }
}

const rowsOf = some => [...group(some, ({ set, fall }) => `${set} ${fall ? 'caught' : 'alone'}`)];
for (const [subject, own] of group(clips, clip => clip.subject)) {
  const rows = rowsOf(clips.filter(clip => clip.subject !== subject));
  const meanRate = i => mean(rows, ([, row]) => mean(row, clip => +clip.right[i]));
  const best = greatest(GRID, candidate => meanRate(CANDIDATES.indexOf(candidate)));
  for (const clip of own) clip.rightUnseen = clip.right[CANDIDATES.indexOf(best)];
  console.log(subject, best);
}
const percent = (row, isRight) => (100 * mean(row, clip => +isRight(clip))).toFixed(1);
console.table(
  rowsOf(clips).map(([name, row]) => ({
    name,
    clips: row.length,
    'as shipped': percent(row, clip => clip.right[0]),
    'left out': percent(row, clip => clip.rightUnseen),
  })),
);
