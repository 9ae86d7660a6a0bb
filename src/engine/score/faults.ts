import type { Sign } from './signs';

interface FaultScale {
  sign: Sign;
  /** The mean from which an instructor would speak of it. */
  named: number;
  /** The mean at which it is mended. The way from `named` to here is also one step of progress. */
  target: number;
}

/** The names are the triggers of the coaching tips. For a weak side, the figure is the other side's lead. */
export const FAULTS = {
  lowEdge: { sign: 'edge', named: 22, target: 27 },
  weakLeft: { sign: 'edge', named: 4, target: 3 },
  weakRight: { sign: 'edge', named: 4, target: 3 },
  wedge: { sign: 'edge', named: 19, target: 24 },
  lateEdging: { sign: 'centre', named: 0.57, target: 0.53 },
  unsteadyEdge: { sign: 'waver', named: 0.25, target: 0.15 },
  skidding: { sign: 'carve', named: 0.45, target: 0.6 },
  zShaped: { sign: 'pivot', named: 0.48, target: 0.4 },
  unfinished: { sign: 'arc', named: 40, target: 50 },
  slowTurns: { sign: 'turnTime', named: 5, target: 4 },
  traverses: { sign: 'traverse', named: 0.36, target: 0.28 },
  unevenCadence: { sign: 'cadence', named: 0.35, target: 0.25 },
  noisyBody: { sign: 'jolt', named: 0.11, target: 0.08 },
  runaway: { sign: 'gain', named: 0.17, target: 0.1 },
  behindBeat: { sign: 'late', named: 0.1, target: 0.04 },
  aheadOfBeat: { sign: 'late', named: -0.1, target: -0.04 },
} as const satisfies Record<string, FaultScale>;

export type Fault = keyof typeof FAULTS;
export const FAULT_NAMES = Object.keys(FAULTS) as Fault[];

export function isWeakSide(fault: Fault): fault is 'weakLeft' | 'weakRight' {
  return fault === 'weakLeft' || fault === 'weakRight';
}

/** How much better `value` is than `mark`: negative when it is worse. */
export function leadOver(fault: Fault, value: number, mark: number): number {
  const { named, target } = FAULTS[fault];
  return Math.sign(target - named) * (value - mark);
}
