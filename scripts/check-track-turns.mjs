// Reads turns from the positions of labelled runs, as an import does, and cross-validates the limits.
// npx tsx scripts/check-track-turns.mjs FOLDER, as recordings.mjs describes it.
// Each session is left out in turn. The other constants and the lag were chosen with all runs in view.
import { bisectRight, cross, median, sum } from 'd3-array';

import { atOnce } from '../src/engine/steps';
import { pointsFromFixes } from '../src/engine/track/fromFixes';
import { findTurns } from '../src/engine/turns/fromTrack';
import { middleOf } from '../src/model/run';
import { leaveOutSessions, recordingsOf, sessionOf } from './recordings.mjs';

/** The runs have no straights, on which fewer than 1.5 scatters would count noise as turns. */
const GRID = cross([0.25, 0.5, 0.75, 1, 1.5], [1.5, 2, 2.5], (m, scatters) => ({ m, scatters }));
/** How far these phones' positions trail their gyroscopes. */
const LAG_MS = 1300;

const runs = [];
for (const recording of await recordingsOf('calf')) {
  const { samples, turns } = recording;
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
    session: sessionOf(recording),
    labels: turns,
    points: pointsFromFixes(fixes),
  });
}

/** A turn is right when its middle lies in a labelled turn to the same side, which counts once. */
function tally({ session, points, labels }, least) {
  const turns = atOnce(findTurns(points, [[0, points.length]], least)) ?? [];
  const starts = labels.map(([t]) => t);
  const hits = turns
    .map(turn => [bisectRight(starts, middleOf(turn) - LAG_MS) - 1, turn.side])
    .filter(([i, side]) => labels[i]?.[1] === side);
  const right = new Set(hits.map(([i]) => i)).size;
  return { session, labelled: starts.length, right, wrong: turns.length - right };
}

function print(name, tallies) {
  const [labelled, right, wrong] = ['labelled', 'right', 'wrong'].map(k => sum(tallies, t => t[k]));
  const error = median(tallies, t => (100 * Math.abs(t.right + t.wrong - t.labelled)) / t.labelled);
  console.log(
    `${name}: ${right + wrong} counted, ${right} of ${labelled} found, ${wrong} false;`,
    `median error of a run's count ${error.toFixed(0)}%`,
  );
}

print(
  'All runs',
  runs.map(run => tally(run)),
);
const trials = GRID.map(least => ({ runs: runs.map(run => tally(run, least)) }));
const folds = leaveOutSessions(trials, tallies => sum(tallies, t => t.right - t.wrong));
print(
  'Cross-validated',
  folds.flatMap(fold => fold.runs),
);
