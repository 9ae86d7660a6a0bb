// Marks one turn. docs/scoring.md explains each scale.
import type { MeasuredTurn, TurnMeasures } from '~/model/run';
import { clamp } from '~/util/math';

/** Each from 0 to 1, and `null` where it could not be measured. */
export interface Marks {
  edgeControl: number;
  turnQuality: number;
  quietness: number;
  speedControl: number | null;
  rhythm: number | null;
}

/** The values that count as 0 and as 1. */
export type Scale = readonly [zero: number, one: number];

export function along(value: number, scale: Scale): number {
  return clamp((value - scale[0]) / (scale[1] - scale[0]), 0, 1);
}

const EDGE_DEG: Scale = [5, 40];
const EARLY_DEG: Scale = [0, 25];
const WAVER: Scale = [0.1, 1];

function markEdging(edgeDeg: number, { earlyDeg, waver }: TurnMeasures): number {
  const edging = 0.3 * along(edgeDeg, EDGE_DEG) + 0.7 * along(earlyDeg, EARLY_DEG);
  return edging * (1 - 0.2 * along(waver, WAVER));
}

const CROSSOVER_RATE: Scale = [10, 80];
const STRAIGHT_SHARE: Scale = [0.5, 0.15];
const LEAN_PER_YAW_S: Scale = [0.2, 0.7];
const PIVOT: Scale = [0.5, 0.7];
const SHORT_ARC_DEG: Scale = [40, 15];

export function markShape(measures: TurnMeasures): number {
  const crossed = along(measures.crossoverRate, CROSSOVER_RATE);
  const linked = along(measures.straightS / measures.seconds, STRAIGHT_SHARE);
  const carved = along(measures.leanPerYawS, LEAN_PER_YAW_S);
  const round = 1 - 0.4 * along(measures.pivot, PIVOT);
  const finished = 1 - 0.5 * along(measures.arcDeg, SHORT_ARC_DEG);
  return (0.1 + 0.45 * crossed + 0.15 * linked + 0.3 * carved) * round * finished;
}

const JOLT: Scale = [0.25, 0.05];
/** In m/s², never as a share of the speed: that would forgive more at a higher speed. */
const GAIN_MPS2: Scale = [0.8, 0.05];
/** Slowing down is half the fault that running away is. */
const BRAKING_SHARE = 0.5;
/** No marks from halfway between one beat a turn and two. */
const OFF_BEAT_OCTAVES: Scale = [0.5, 0.04];

/** How much longer a turn is than one beat or two, whichever is nearer, in doublings. */
export function octavesLate(beats: number): number {
  const octaves = Math.log2(beats);
  return octaves < 0.5 ? octaves : octaves - 1;
}

export function markTurn({ edgeAngleDeg, measures }: MeasuredTurn): Marks {
  const { gainMps2, beats } = measures;
  return {
    edgeControl: markEdging(edgeAngleDeg, measures),
    turnQuality: markShape(measures),
    quietness: along(measures.jolt, JOLT),
    speedControl:
      gainMps2 === null ? null : along(Math.max(gainMps2, -BRAKING_SHARE * gainMps2), GAIN_MPS2),
    rhythm: beats === null ? null : along(Math.abs(octavesLate(beats)), OFF_BEAT_OCTAVES),
  };
}
