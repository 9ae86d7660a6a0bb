import { ScoreCard } from '~/engine/score/scoreCard';
import { Track } from '~/engine/track/track';
import { measureTurn } from '~/engine/turns/measure';
import { TurnFinder } from '~/engine/turns/turnFinder';
import { deliver } from '~/model/sample';
import { DEFAULT_START_T, simulate } from '~/sim/simulate';

/** The measured turns in these samples. */
export function turnsIn(samples, bpm = null) {
  const shapes = [];
  const finder = new TurnFinder(shape => shapes.push(shape));
  const track = new Track(DEFAULT_START_T);
  const sink = {
    accel: (...values) => finder.accel(...values),
    gyro: (...values) => finder.gyro(...values),
    baro: (...values) => track.baro(...values),
    fix(fix) {
      track.tick(fix.t);
      track.fix(fix);
    },
  };
  for (const sample of samples) deliver(sample, sink);
  finder.finish();
  track.finish();
  return shapes.map(shape => measureTurn(shape, track.points, bpm)).filter(Boolean);
}

/** The turns of a simulated skier who stands, skis like this, and stands again. */
export function turnsOf(ski, script = {}, bpm = null) {
  const stand = { kind: 'stand', seconds: 4 };
  const acts = [stand, { kind: 'ski', turns: 24, ...ski }, stand];
  return turnsIn(simulate({ acts, ...script }), bpm);
}

export function resultOf(turns, indoor = false) {
  const card = new ScoreCard();
  for (const turn of turns) card.add(turn);
  return card.result(indoor);
}
