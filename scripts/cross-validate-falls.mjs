// npx tsx scripts/cross-validate-falls.mjs FOLDER
// Leaves out one subject at a time, fits the slump's thresholds to the rest, and scores that subject.
// FOLDER holds traces, and an index.jsonl with a line {"set", "file": "SET/SUBJECT_…", "fall"} each.
import { cross, greatest, group, mean } from 'd3-array';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { require } from 'tsx/cjs/api';

const { SLUMP_NEEDS } = require('../src/engine/falls/rules.ts', import.meta.url);
const { readTrace } = require('../src/formats/trace.ts', import.meta.url);
const { replay } = require('../src/lib/replay/replay.ts', import.meta.url);

const GRID = cross(
  [1.5, 1.8, 2.1, 2.4, 2.7],
  [0.5, 0.8, 1.1, 1.4, 1.7],
  [30, 50, 70],
  (peakG, landingMps, tiltDeg) => ({ peakG, landingMps, tiltDeg }),
);
const CANDIDATES = [{ ...SLUMP_NEEDS }, ...GRID];

const folder = process.argv[2];
const lines = readFileSync(join(folder, 'index.jsonl'), 'utf8').trim().split('\n');
const clips = lines.map(line => JSON.parse(line)).filter(clip => 'fall' in clip);
for (const clip of clips) {
  // Sets that differ only in where the sensor was worn share their subjects.
  clip.subject = clip.file.replace(/(-\w+)?\/([^_]+)_.*/, ' $2');
  clip.right = [];
  const samples = readTrace(readFileSync(join(folder, clip.file)));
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
