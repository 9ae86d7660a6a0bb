// How far a score moves from one run to the next when nothing has changed: same skier, style and day.
// npx tsx scripts/check-noise.mjs FOLDER, where FOLDER has index.jsonl and its traces.
import { greatest, group, median, pairs } from 'd3-array';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readTrace } from '../src/formats/trace';
import { isClearChange } from '../src/lib/days/noise';
import { dayOf } from '../src/lib/days/totals';
import { replay } from '../src/lib/replay/replay';
import { SUBSCORES } from '../src/model/run';

const [folder] = process.argv.slice(2);
const lines = readFileSync(join(folder, 'index.jsonl'), 'utf8').trim().split('\n');
const skied = [];
for (const { file, level, style, turns } of lines.map(line => JSON.parse(line))) {
  if (!level || !style || !turns) continue;
  const records = await replay(readTrace(readFileSync(join(folder, file))));
  const { run } = greatest(records, record => record.run.turnCount);
  skied.push({
    series: `${level} ${style} ${dayOf(run)}`,
    run,
    ...run.subscores,
    score: run.score,
  });
}
skied.sort((a, b) => a.run.startedAt - b.run.startedAt);
const neighbours = [...group(skied, ({ series }) => series).values()].flatMap(runs => pairs(runs));

for (const name of ['score', ...SUBSCORES]) {
  const changes = neighbours
    .filter(pair => pair.every(scores => Number.isFinite(scores[name])))
    .map(([a, b]) => Math.abs(b[name] - a[name]));
  if (changes.length === 0) continue;
  const clear = changes.filter(change => isClearChange(name, change, 1)).length;
  console.log(`${name}: median ${median(changes)}; ${clear} of ${changes.length} count as clear`);
}
