import type { MeasuredTurn, SubscoreName } from '~/model/run';
import { octavesLate } from './marks';

interface Measurement {
  id: string;
  /** A `percent` is out of 100. */
  unit: 'deg' | 'percent' | 'seconds' | 'mps2' | 'beats';
  of(turn: MeasuredTurn): number | null;
}

const measurement = <const Id extends string>(
  id: Id,
  unit: Measurement['unit'],
  of: Measurement['of'],
) => ({ id, unit, of });

const EDGE = measurement('edge', 'deg', turn => turn.edgeAngleDeg);

/** The measurements that weigh most in each subscore, in terms that a skier can follow. */
export const BEHIND = {
  edgeControl: [
    EDGE,
    measurement('carve', 'percent', ({ measures }) => 100 * measures.carve),
    measurement('waver', 'percent', ({ measures }) => 100 * measures.waver),
  ],
  turnQuality: [
    measurement('change', 'seconds', ({ measures }) => measures.changeS),
    measurement('straight', 'percent', ({ measures: m }) => (100 * m.straightS) / m.seconds),
    measurement('pivot', 'percent', ({ measures }) => 100 * measures.pivot),
  ],
  rhythm: [
    measurement('beats', 'beats', ({ measures }) => measures.beats),
    measurement('offBeat', 'percent', ({ measures: { beats } }) =>
      beats === null ? null : 100 * Math.abs(2 ** octavesLate(beats) - 1),
    ),
  ],
  balance: [EDGE, measurement('jolt', 'percent', ({ measures }) => 100 * measures.jolt)],
  speedControl: [
    measurement('gain', 'mps2', ({ measures }) => measures.gainMps2),
    measurement('arc', 'deg', ({ measures }) => measures.arcDeg),
    EDGE,
  ],
} as const satisfies Record<SubscoreName, readonly Measurement[]>;
