// What a coach looks at in a turn. Faults, the focus and the drills' pass marks are all in these terms.
import type { MeasuredTurn } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { octavesLate } from './marks';

/** A `share` runs from 0 to 1. */
export type Unit = 'deg' | 'seconds' | 'share' | 'mps2' | 'beats';

export const SIGN_UNITS = {
  edge: 'deg',
  /** By how much the lesser of this edge and the one before, which went the other way, falls short. */
  edgeStep: 'share',
  arc: 'deg',
  turnTime: 'seconds',
  centre: 'share',
  waver: 'share',
  jolt: 'share',
  pivot: 'share',
  traverse: 'share',
  /** How much longer or shorter than the turn before. */
  cadence: 'share',
  carve: 'share',
  gain: 'mps2',
  /** How much longer than the music asks for. */
  late: 'share',
} as const satisfies Record<string, Unit>;

export type Sign = keyof typeof SIGN_UNITS;
/** `null` where the turn cannot show it. */
export type Signs = Record<Sign, number | null>;

/** With less lean there is no edge to be late or unsteady on. */
export const EDGED_DEG = 8;
/** Turns further apart are not one rhythm. */
export const LINKED_MS = 1000;
/** After a longer pause the skier sets off anew. */
const HALT_MS = 8 * SECOND_MS;
/** Getting up to speed takes this long, and is no runaway. */
const PUSH_OFF_MS = 12 * SECOND_MS;
/** Capped, so that one steep pitch is no habit. */
const MOST_GAIN_MPS2 = 0.5;

const shortfall = (a: number, b: number) => Math.abs(a - b) / Math.max(a, b, EDGED_DEG);

/** Reads a series of turns, each in the light of those before. */
export class SignReader {
  /** Whether the last turn began during a push-off. */
  pushingOff = true;
  private last: MeasuredTurn | null = null;
  private setOffT = 0;

  read(turn: MeasuredTurn): Signs {
    const { startT, edgeAngleDeg: edge, measures } = turn;
    const { seconds, gainMps2, beats } = measures;
    const pauseMs = this.last ? startT - this.last.endT : Infinity;
    const before = pauseMs < HALT_MS ? this.last : null;
    if (!before) this.setOffT = startT;
    this.pushingOff = startT - this.setOffT < PUSH_OFF_MS;
    this.last = turn;
    const edged = edge >= EDGED_DEG;
    return {
      edge,
      edgeStep: before && shortfall(edge, before.edgeAngleDeg),
      arc: measures.arcDeg,
      turnTime: seconds,
      centre: edged ? measures.centre : null,
      waver: edged ? measures.waver : null,
      jolt: edged ? measures.jolt : null,
      pivot: measures.pivot,
      traverse: measures.straightS / seconds,
      cadence: pauseMs < LINKED_MS ? Math.abs(Math.log(seconds / before!.measures.seconds)) : null,
      carve: measures.carve,
      gain: gainMps2 === null || this.pushingOff ? null : Math.min(gainMps2, MOST_GAIN_MPS2),
      late: beats === null ? null : 2 ** octavesLate(beats) - 1,
    };
  }
}
