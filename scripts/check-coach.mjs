// Coaches labelled recordings in order, one skier for each level and style, and checks what is said.
// npx tsx scripts/check-coach.mjs FOLDER [--verbose], as recordings.mjs describes it.
import { group, mean } from 'd3-array';

import { isWeakSide } from '../src/engine/score/faults';
import { measuredIn } from '../src/engine/segments/pieces';
import { Coach } from '../src/lib/coaching/coach';
import { teaches } from '../src/lib/coaching/ladder';
import { NEWCOMER, stageOf } from '../src/lib/coaching/learner';
import { replay } from '../src/lib/replay/replay';
import { isDescent } from '../src/model/run';
import { recordingsOf } from './recordings.mjs';

const verbose = process.argv.includes('--verbose');
const cases = (await recordingsOf('calf')).sort((a, b) => a.turns[0][0] - b.turns[0][0]);

const tally = {
  pairs: 0,
  changes: 0,
  ploughCues: 0,
  carvingCues: 0,
  sideCalls: 0,
  wrongSides: 0,
  focuses: 0,
  unspoken: 0,
};

function judge(tip, turns, ploughs) {
  if (tip.trigger.startsWith('better')) return;
  if (ploughs) tally.ploughCues++;
  const suits = teaches('snowplough', tip.trigger) || teaches('ploughParallel', tip.trigger);
  if (ploughs && (tip.from || !suits)) tally.carvingCues++;
  if (!isWeakSide(tip.trigger)) return;
  const edge = side =>
    mean(
      turns.filter(turn => turn.side === side),
      turn => turn.edgeAngleDeg,
    );
  tally.sideCalls++;
  if (edge('left') < edge('right') !== (tip.trigger === 'weakLeft')) tally.wrongSides++;
}

for (const [skier, runs] of group(cases, ({ level, style }) => `${level} ${style}`)) {
  const coach = new Coach(NEWCOMER, () => ({ verbosity: 'detailed', pro: true }));
  const spoken = new Set();
  let tips = [];
  coach.on('tip', tip => tips.push(tip));
  coach.on('debrief', ({ next }) => next?.tip && tips.push(next.tip));
  for (const { samples, style } of runs) {
    const before = coach.learner.focus?.fault;
    for (const record of await replay(samples)) {
      for (const descent of record.segments.filter(isDescent)) {
        const turns = measuredIn(descent, record.turns);
        tips = [];
        for (const turn of turns) coach.hear(turn);
        coach.close(descent, turns);
        for (const tip of tips) judge(tip, turns, style.startsWith('snowplow'));
        for (const { trigger } of tips) spoken.add(trigger);
      }
    }
    const after = coach.learner.focus?.fault;
    if (before) tally.pairs++;
    if (before && after !== before) tally.changes++;
    if (after) tally.focuses++;
    if (after && !spoken.has(after)) tally.unspoken++;
    if (verbose) console.log(skier, stageOf(coach.learner), after, tips.map(({ id }) => id).join());
  }
}

console.log(`The focus changed after ${tally.changes} of ${tally.pairs} runs that began with one.`);
console.log(
  `Of ${tally.focuses} runs that ended with a focus, ${tally.unspoken} had not heard it.`,
);
console.log(
  `Of ${tally.ploughCues} cues to snowploughs, ${tally.carvingCues} were for a higher stage.`,
);
console.log(
  `Of ${tally.sideCalls} calls of a weak side, ${tally.wrongSides} were wrong for their descent.`,
);
const met =
  3 * tally.changes <= tally.pairs && tally.carvingCues + tally.wrongSides + tally.unspoken === 0;
process.exit(met ? 0 : 1);
