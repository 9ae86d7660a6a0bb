// How far a score moves from one run to the next when nothing has changed: same skier, style and day.
// npx tsx scripts/check-noise.mjs FOLDER, as recordings.mjs describes it.
import { greatest, group, median, pairs } from 'd3-array';

import { isClearChange } from '../src/lib/days/noise';
import { dayOf } from '../src/lib/days/totals';
import { replay } from '../src/lib/replay/replay';
import { SUBSCORES } from '../src/model/run';
import { recordingsOf } from './recordings.mjs';

const skied = [];
for (const { level, style, samples } of await recordingsOf('calf')) {
  const records = await replay(samples);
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
