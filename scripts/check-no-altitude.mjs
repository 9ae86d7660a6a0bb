// Divides real days with and without their heights, and compares the two.
// npx tsx scripts/check-no-altitude.mjs FILE…, where each is a trace or a GPX file.
import { mean, sum } from 'd3-array';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

/** Shorter descents are shuffles, on which the two need not agree. */
const LEAST_M = 150;

const isTrace = file => file.endsWith('.jsonl.gz');

function stripped(file) {
  if (!isTrace(file))
    return readFileSync(file, 'utf8').replace(/<(ele|geoidheight)>.*?<\/\1>/g, '');
  const lines = gunzipSync(readFileSync(file)).toString().trim().split('\n');
  const samples = lines.map(line => JSON.parse(line)).filter(([kind]) => kind !== 'baro');
  const blind = samples.map(sample => (sample[0] === 'fix' ? sample.with(4, null) : sample));
  return gzipSync(blind.map(sample => JSON.stringify(sample)).join('\n'));
}

function descentsIn(file) {
  const call = ['run', '-s', 'cli', '--', isTrace(file) ? 'replay' : 'import', file];
  const { runs } = JSON.parse(execFileSync('npm', call, { maxBuffer: 2 ** 28 }));
  return runs
    .flatMap(run => run.segments.filter(segment => segment.kind === 'descent'))
    .map(({ startT, endT, distanceM }) => [Date.parse(startT), Date.parse(endT), distanceM]);
}

const isSame = ([a, b], [u, v]) => Math.min(b, v) - Math.max(a, u) >= Math.min(b - a, v - u) / 2;

const folder = mkdtempSync(join(tmpdir(), 'no-altitude-'));
const days = process.argv.slice(2).map(file => {
  const copy = join(folder, basename(file));
  writeFileSync(copy, stripped(file));
  const both = [file, copy].map(descentsIn);
  const [wantedM, foundM] = both.map(descents => sum(descents, descent => descent[2]));
  const [wanted, found] = both.map(descents => descents.filter(descent => descent[2] >= LEAST_M));
  const matched = new Set(wanted.map(a => found.find(b => isSame(a, b))).filter(Boolean)).size;
  const error = (100 * (foundM - wantedM)) / wantedM;
  console.log(
    `${basename(file)}: ${found.length} descents, ${matched} of ${wanted.length} matched,`,
    `distance ${error.toFixed(1)}%`,
  );
  return { matched, total: wanted.length + found.length, error };
});
rmSync(folder, { recursive: true });

const f1 = (2 * sum(days, day => day.matched)) / sum(days, day => day.total);
const error = mean(days, day => Math.abs(day.error));
console.log(`F1 ${f1.toFixed(3)}, mean error of the distance ${error.toFixed(1)}%`);
