import { ScoreCard } from '~/engine/score/scoreCard';
import { deliver } from '~/model/sample';
import { DEFAULT_START_T, simulate } from '~/sim/simulate';
import { quietEngine } from './quietEngine';

/** The measured turns in these samples, whatever the segmenter makes of them. */
export function turnsIn(samples, bpm = null) {
  let now = DEFAULT_START_T;
  const engine = quietEngine(() => now);
  const trail = engine.follow({ startT: now, indoor: false, bpm: () => bpm });
  for (const sample of samples) {
    // A wild time is the sample's fault, and does not move the clock.
    if (sample[1] > now && sample[1] < now + 60_000) now = sample[1];
    deliver(sample, engine.input);
  }
  trail.finish(now);
  return trail.turns;
}

/** The turns of a simulated skier who stands, skis like this, and stands again. */
export function turnsOf(ski, script = {}, bpm = null) {
  const stand = { kind: 'stand', seconds: 4 };
  const acts = [stand, { kind: 'ski', turns: 24, ...ski }, stand];
  return turnsIn(simulate({ acts, ...script }), bpm);
}

export function resultOf(turns, indoor = false) {
  const card = new ScoreCard(indoor);
  for (const turn of turns) card.add(turn);
  return { ...card.scoring(), workOn: card.workOn() };
}
