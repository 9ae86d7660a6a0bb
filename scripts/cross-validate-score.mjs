// npx tsx scripts/cross-validate-score.mjs FOLDER, as recordings.mjs describes it.
// Orderings: settings of the score's scales are drawn at random around the app's, which is not among
// them. Each pair of runs is ordered by the setting that does best without either run's session.
// Style: its two thresholds are chosen from a grid without each session in turn.
// The measures of a turn, the formulas and the middle of the draws were chosen with all runs in view.
import { cross, greatest, mean, range, sum } from 'd3-array';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { replay } from '../src/lib/replay/replay';
import { leaveOutSessions, recordingsOf, sessionOf, tunable } from './recordings.mjs';

/** The scales and flaws of src/engine/score/ that were set on these runs. */
const SCALES = [
  ...['EDGE_DEG', 'WAVER', 'CENTRE', 'CHANGE_S', 'STRAIGHT_SHARE', 'PIVOT', 'SHORT_ARC_DEG'],
  ...['GAIN_MPS2', 'DOWNHILL_ARC_DEG', 'FLAT_EDGE_DEG', 'JOLT', 'EVENNESS'],
];
const DRAWS = 2000;
/** Each end of a scale moves by up to this share of its length, and each flaw's cost by this share. */
const SPREAD = 0.4;
const STYLE_GRID = cross(range(0.35, 0.76, 0.025), range(12, 31), (CARVED, PARALLEL_EDGE_DEG) => ({
  CARVED,
  PARALLEL_EDGE_DEG,
}));

const LEVELS = { beginner: 0, intermediate: 1, advanced: 2, expert: 2 };
const STYLES = { snowplow: 'snowplough', skidded: 'skidded', carving: 'carved' };
/** Each ranks a run, or leaves it out as NaN or undefined. */
const ORDERINGS = {
  'advanced above beginner': ({ level }) => (level === 1 ? NaN : level),
  'three levels in order': ({ level }) => level,
  'carved, skidded, snowplough': ({ style }) => ({ snowplough: 0, skidded: 1, carved: 2 })[style],
};

const runs = [];
for (const recording of await recordingsOf('calf')) {
  const [{ run, turns }] = await replay(recording.samples);
  const [level, style] = [LEVELS[recording.level], STYLES[recording.style.split('_')[0]]];
  runs.push({ session: sessionOf(recording), level, style, state: run.state, turns });
}
const percent = (items, of) => `${(100 * mean(items, of)).toFixed(1)}%`;

const loadCard = tunable(['~/engine/score/scoreCard'], SCALES);
const counted = runs.filter(run => run.state === 'finished');
const pairs = Object.values(ORDERINGS).map(rank =>
  cross(counted, counted).filter(([better, worse]) => rank(better) > rank(worse)),
);

/** Says of a pair whether it is in order: 1 if so, and a half for a tie. */
function judgeWith({ ScoreCard }) {
  const scoreOf = ({ turns }) => {
    const card = new ScoreCard(false);
    turns.forEach(turn => card.add(turn));
    return card.scoring().score;
  };
  const scores = new Map(counted.map(run => [run, scoreOf(run)]));
  return ([better, worse]) => (Math.sign(scores.get(better) - scores.get(worse)) + 1) / 2;
}

const random = xoroshiro128plus(1);
const stray = () => SPREAD * (2 * uniformFloat32(random) - 1);
function varied(value) {
  if (value.scale) return { scale: varied(value.scale), cost: value.cost * (1 + stray()) };
  return value.map(end => end + stray() * (value[1] - value[0]));
}

const drawn = range(DRAWS).map(() => judgeWith(loadCard((_, value) => varied(value))));
const chosen = new Map();
function judgeUnseen(pair) {
  const sessions = pair.map(run => run.session).sort();
  if (!chosen.has(sessions.join())) {
    const isSeen = other => other.every(run => !sessions.includes(run.session));
    const seen = pairs.map(list => list.filter(isSeen));
    const merit = judge => sum(seen, list => mean(list, judge));
    chosen.set(sessions.join(), greatest(drawn, merit));
  }
  return chosen.get(sessions.join())(pair);
}

const shipped = judgeWith(loadCard());
const rows = Object.keys(ORDERINGS).map((name, i) => ({
  name,
  of: pairs[i].length,
  'as shipped': percent(pairs[i], shipped),
  'left out': percent(pairs[i], judgeUnseen),
}));

const loadStyle = tunable(['~/engine/score/style'], Object.keys(STYLE_GRID[0]));
const named = ({ styleOf }) =>
  runs
    .filter(run => run.style)
    .map(run => ({ ...run, right: +(styleOf(run.turns) === run.style) }));
const isRight = run => run.right;
const trials = STYLE_GRID.map(setting => ({ runs: named(loadStyle(name => setting[name])) }));
const unseen = leaveOutSessions(trials, some => sum(some, isRight)).flatMap(fold => fold.runs);
for (const [name, among] of [
  ['style named right', () => true],
  ['snowploughs named right', run => run.style === 'snowplough'],
]) {
  rows.push({
    name,
    of: unseen.filter(among).length,
    'as shipped': percent(named(loadStyle()).filter(among), isRight),
    'left out': percent(unseen.filter(among), isRight),
  });
}
console.table(rows);
