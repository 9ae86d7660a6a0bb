// Reads turns from the positions of labelled runs, as an import does, and cross-validates the limits.
// npx tsx scripts/check-track-turns.mjs FOLDER, with the index of cross-validate-turns.mjs.
import { bisectRight, cross, greatest, groups, median, sum } from 'd3-array';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { atOnce } from '../src/engine/steps';
import { pointsFromFixes } from '../src/engine/track/fromFixes';
import { findTurns } from '../src/engine/turns/fromTrack';
import { readTrace } from '../src/formats/trace';
import { middleOf } from '../src/model/run';

/** The runs have no straights, on which fewer than 1.5 scatters would count noise as turns. */
const GRID = cross([0.25, 0.5, 0.75, 1, 1.5], [1.5, 2, 2.5], (m, scatters) => ({ m, scatters }));
/** How far these phones' positions trail their gyroscopes. */
const LAG_MS = 1300;

const [folder] = process.argv.slice(2);
const runs = [];
for (const line of readFileSync(join(folder, 'index.jsonl'), 'utf8').trim().split('\n')) {
  const { set, file, turns } = JSON.parse(line);
  if (set !== 'calf') continue;
  const samples = [...readTrace(readFileSync(join(folder, file)))];
  const places = new Map(samples.filter(([kind]) => kind === 'fix').map(fix => [fix[1], fix]));
  const unknown = { speedMs: null, accuracyM: null, bearingDeg: null };
  const fixes = [...places.values()].map(([, t, lat, lon, altM]) => ({
    t,
    lat,
    lon,
    altM,
    ...unknown,
  }));
  runs.push({
    session: /^.*?\d{4}-\d\d-\d\d/.exec(basename(file))[0],
    labels: turns,
    points: pointsFromFixes(fixes),
  });
}

/** A turn is right when its middle lies in a labelled turn to the same side, which counts once. */
function tally({ points, labels }, least) {
  const turns = atOnce(findTurns(points, [[0, points.length]], least)) ?? [];
  const starts = labels.map(([t]) => t);
  const hits = turns
    .map(turn => [bisectRight(starts, middleOf(turn) - LAG_MS) - 1, turn.side])
    .filter(([i, side]) => labels[i]?.[1] === side);
  const right = new Set(hits.map(([i]) => i)).size;
  return { labelled: starts.length, right, wrong: turns.length - right };
}

function print(name, tallies) {
  const [labelled, right, wrong] = ['labelled', 'right', 'wrong'].map(k => sum(tallies, t => t[k]));
  const error = median(tallies, t => (100 * Math.abs(t.right + t.wrong - t.labelled)) / t.labelled);
  console.log(
    `${name}: ${right + wrong} counted, ${right} of ${labelled} found, ${wrong} false;`,
    `median error of a run's count ${error.toFixed(0)}%`,
  );
}

const merit = (among, least) =>
  sum(
    among.map(run => tally(run, least)),
    t => t.right - t.wrong,
  );
print(
  'All runs',
  runs.map(run => tally(run)),
);
print(
  'Cross-validated',
  groups(runs, run => run.session).flatMap(([session, own]) => {
    const others = runs.filter(run => run.session !== session);
    const best = greatest(GRID, least => merit(others, least));
    return own.map(run => tally(run, best));
  }),
);
