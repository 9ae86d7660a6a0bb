// Checks the matching of descents against piste-labels.json, and cross-validates it by resort.
// npx tsx scripts/check-pistes.mjs FOLDER [--verbose], where FOLDER has the files that it names.
// A resort there has its `days`, other files of the same days as `copies`, and its `pistes`: each
// is the descents that went down it, by an epoch second within them. Any other was skied once.
// The labels are model-made: descents with tops within 350 m and feet within 450 m were drawn together,
// without the matcher's verdicts. One piste is one corridor from one top to one foot. Another entrance
// or a short swerve is the same, and a way that parts for longer or goes on to another lift is not.
import { cross, greatest, sum } from 'd3-array';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { lineOf } from '../src/engine/pistes/line';
import { matcherOf, sameLine } from '../src/engine/pistes/sameLine';

const GRID = cross([100, 150, 200], [25, 30, 40, 50, 60], [0.1, 0.15, 0.2, 0.25, 0.3]).map(
  ([endsM, widthM, strayShare]) => ({ endsM, widthM, strayShare }),
);
/** In choosing limits, a wrong claim costs as much as this many missed ones. */
const WRONG_COSTS = 10;
const THINNED_MS = 8000;

const [folder, verbose] = process.argv.slice(2);

function descentsIn(file, pistes) {
  const verb = file.endsWith('.jsonl.gz') ? 'replay' : 'import';
  const call = ['run', '-s', 'cli', '--', verb, join(folder, file)];
  const { runs } = JSON.parse(execFileSync('npm', call, { maxBuffer: 2 ** 28 }));
  const points = runs.flatMap(run => run.points).map(p => ({ ...p, t: Date.parse(p.t) }));
  return runs
    .flatMap(run => run.segments)
    .filter(segment => segment.kind === 'descent')
    .map(({ startT, endT }) => {
      const [from, to] = [Date.parse(startT), Date.parse(endT)];
      const own = points.filter(({ t }) => t > from && t <= to);
      const slot = point => Math.floor(point?.t / THINNED_MS);
      return {
        name: `${file} ${startT}`,
        from,
        to,
        piste: pistes.find(times => times.some(s => s * 1000 > from && s * 1000 <= to)),
        line: lineOf(own),
        thinned: lineOf(own.filter((point, i) => slot(point) !== slot(own[i - 1]))),
      };
    });
}

/** A descent and its own copy are no pair. */
const pairsOf = (some, others, key = 'line') =>
  cross(some, others)
    .filter(([a, b]) => a.to <= b.from || (some !== others && b.to <= a.from))
    .map(([a, b]) => ({ a, b, lines: [a.line, b[key]], same: !!a.piste && a.piste === b.piste }));

const resorts = JSON.parse(readFileSync(new URL('piste-labels.json', import.meta.url), 'utf8')).map(
  ({ days, copies, pistes }) => {
    const [skied, copied] = [days, copies].map(files => files.flatMap(f => descentsIn(f, pistes)));
    return {
      name: days[0],
      count: skied.length,
      pairs: pairsOf(skied, skied),
      thinned: pairsOf(skied, skied, 'thinned'),
      copied: pairsOf(skied, copied),
    };
  },
);

const claims = (match, { lines: [a, b] }) => a !== null && b !== null && match(a, b);

function tally(pairs, match = sameLine) {
  const claimed = pairs.filter(pair => claims(match, pair));
  const right = claimed.filter(pair => pair.same).length;
  return { claimed: claimed.length, right, same: pairs.filter(pair => pair.same).length };
}

/** Each resort weighs alike, since one small hill has most of the pairs. */
function merit(limits, among) {
  return sum(among, ({ pairs }) => {
    const { claimed, right, same } = tally(pairs, matcherOf(limits));
    return (right - WRONG_COSTS * (claimed - right)) / same;
  });
}

function print(name, tallies) {
  const [claimed, right, same] = ['claimed', 'right', 'same'].map(k => sum(tallies, t => t[k]));
  const percent = (part, whole) => `${((100 * part) / whole).toFixed(1)}%`;
  console.log(
    `${name}: ${right} of ${claimed} claims right (${percent(right, claimed)}),`,
    `of ${same} true pairs (${percent(right, same)})`,
  );
}

console.log(`${sum(resorts, resort => resort.count)} descents at ${resorts.length} resorts`);
for (const { name, pairs, copied } of verbose ? resorts : []) {
  print(name, [tally(pairs)]);
  for (const pair of [...pairs, ...copied].filter(pair => claims(sameLine, pair) !== pair.same)) {
    console.log(`  ${pair.same ? 'missed' : 'WRONG'} ${pair.a.name}, ${pair.b.name}`);
  }
}
const all = key => resorts.map(resort => tally(resort[key]));
const isAcrossDays = ({ a, b }) => b.from - a.to > 12 * 3600_000;
print('All pairs', all('pairs'));
print(
  'Without the resort with most',
  all('pairs')
    .sort((a, b) => b.same - a.same)
    .slice(1),
);
print('On different days', [tally(resorts.flatMap(({ pairs }) => pairs).filter(isAcrossDays))]);
print('A recording against an import', all('copied'));
print(`One of the two thinned to a point in ${THINNED_MS / 1000} s`, all('thinned'));
print(
  'Cross-validated',
  resorts.map(resort => {
    const others = resorts.filter(other => other !== resort);
    const best = greatest(GRID, limits => merit(limits, others));
    if (verbose) console.log(`  without ${resort.name}: ${JSON.stringify(best)}`);
    return tally(resort.pairs, matcherOf(best));
  }),
);
