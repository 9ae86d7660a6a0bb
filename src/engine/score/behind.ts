import { mean } from 'd3-array';

import type { MeasuredTurn, SubscoreName } from '~/model/run';
import { octavesLate } from './marks';
import type { Unit } from './signs';

interface Measurement {
  id: string;
  unit: Unit;
  of(turn: MeasuredTurn): number | null;
}

const measurement = <const Id extends string>(id: Id, unit: Unit, of: Measurement['of']) => ({
  id,
  unit,
  of,
});

const EDGE = measurement('edge', 'deg', turn => turn.edgeAngleDeg);

/** The measurements that weigh most in each subscore, in terms that a skier can follow. */
export const BEHIND = {
  edgeControl: [
    EDGE,
    measurement('carve', 'share', ({ measures }) => measures.carve),
    measurement('waver', 'share', ({ measures }) => measures.waver),
  ],
  turnQuality: [
    measurement('change', 'seconds', ({ measures }) => measures.changeS),
    measurement('straight', 'share', ({ measures: m }) => m.straightS / m.seconds),
    measurement('pivot', 'share', ({ measures }) => measures.pivot),
  ],
  rhythm: [
    measurement('beats', 'beats', ({ measures }) => measures.beats),
    measurement('offBeat', 'share', ({ measures: { beats } }) =>
      beats === null ? null : Math.abs(2 ** octavesLate(beats) - 1),
    ),
  ],
  balance: [EDGE, measurement('jolt', 'share', ({ measures }) => measures.jolt)],
  speedControl: [
    measurement('gain', 'mps2', ({ measures }) => measures.gainMps2),
    measurement('arc', 'deg', ({ measures }) => measures.arcDeg),
    EDGE,
  ],
} as const satisfies Record<SubscoreName, readonly Measurement[]>;

/** Each measurement's mean in the left and in the right turns; `null` where none has it. */
export function behind(name: SubscoreName, turns: readonly MeasuredTurn[]) {
  return BEHIND[name].map(({ id, unit, of }) => {
    const meanTo = (side: MeasuredTurn['side']) =>
      mean(turns, turn => (turn.side === side ? of(turn) : null)) ?? null;
    return { id, unit, left: meanTo('left'), right: meanTo('right') };
  });
}
