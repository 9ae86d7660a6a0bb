// Marks one turn. `TurnMeasures` says what each measure is.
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
  const share = (value - scale[0]) / (scale[1] - scale[0]);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}

/** Keeps all of a mark at the scale's zero, and loses `cost` of it at its one. */
interface Flaw {
  scale: Scale;
  cost: number;
}

const kept = (value: number, { scale, cost }: Flaw) => 1 - cost * along(value, scale);

/** From skis that lie flat to an expert's carve. */
const EDGE_DEG: Scale = [5, 50];
/** The rest of edge control is the angle. */
const CARVE_SHARE = 0.5;
const WAVER: Flaw = { scale: [0.05, 0.4], cost: 0.2 };
/** Edging whose weight lies after the middle of the turn is late. */
const CENTRE: Flaw = { scale: [0.5, 0.7], cost: 0.3 };

/** What the edges did: how far over, how cleanly, how early and how steadily. */
function markEdging(edgeDeg: number, { carve, centre, waver }: TurnMeasures): number {
  const edged = (1 - CARVE_SHARE) * along(edgeDeg, EDGE_DEG) + CARVE_SHARE * carve;
  return edged * kept(centre, CENTRE) * kept(waver, WAVER);
}

/** From drifting onto the new edges to rolling straight across. */
const CHANGE_S: Scale = [1.1, 0.6];
/** A round, linked and finished turn earns the first, however slowly begun or skidded. */
const SHAPE_SHARES = { round: 0.2, change: 0.7, carve: 0.1 };
/** A round turn is near straight for a fifth of its time, and does a quarter in its first third. */
const STRAIGHT_SHARE: Flaw = { scale: [0.25, 0.55], cost: 0.3 };
const PIVOT: Flaw = { scale: [0.5, 0.7], cost: 0.2 };
const SHORT_ARC_DEG: Flaw = { scale: [50, 20], cost: 0.2 };
/** Shorter turns stay near the fall line by design, so less arc is asked of them in proportion. */
const FULL_TURN_S = 2;

/** The turn's shape in time. It does not ask how far the skis were edged. */
export function markShape(measures: TurnMeasures): number {
  const { changeS, carve, straightS, seconds, pivot, arcDeg } = measures;
  const shares = SHAPE_SHARES;
  return (
    (shares.round + shares.change * along(changeS, CHANGE_S) + shares.carve * carve) *
    kept(straightS / seconds, STRAIGHT_SHARE) *
    kept(pivot, PIVOT) *
    kept(arcDeg * Math.max(1, FULL_TURN_S / seconds), SHORT_ARC_DEG)
  );
}

/** In m/s², never as a share of the speed: that would forgive more at a higher speed. */
const GAIN_MPS2: Scale = [0.8, 0.05];
/** Slowing down is half the fault that running away is. */
const BRAKING_SHARE = 0.5;
/** A turn checks the speed by coming across the slope, and on edges that can hold it there. */
const DOWNHILL_ARC_DEG: Flaw = { scale: [70, 20], cost: 0.3 };
const FLAT_EDGE_DEG: Flaw = { scale: [55, 10], cost: 0.7 };

/** Whether the speed was held, and by the turn: a wedge on a gentle slope holds it for anyone. */
function markSpeed(edgeDeg: number, { gainMps2, arcDeg }: TurnMeasures): number | null {
  if (gainMps2 === null) return null;
  const held = along(Math.max(gainMps2, -BRAKING_SHARE * gainMps2), GAIN_MPS2);
  return held * kept(arcDeg, DOWNHILL_ARC_DEG) * kept(edgeDeg, FLAT_EDGE_DEG);
}

/** Snow alone rocks a leg by about 0.04. */
const JOLT: Scale = [0.15, 0.04];
/** No marks from halfway between two counts of beats. */
const OFF_BEAT_OCTAVES: Scale = [0.5, 0.04];
/** Two bars: eight beats. */
const MOST_OCTAVES = 3;

/** How much longer a turn is than the nearest of 1, 2, 4 and 8 beats, in doublings. */
export function octavesLate(beats: number): number {
  const octaves = Math.log2(beats);
  return octaves - clamp(Math.round(octaves), 0, MOST_OCTAVES);
}

export function markTurn({ edgeAngleDeg, measures }: MeasuredTurn): Marks {
  const { beats } = measures;
  return {
    edgeControl: markEdging(edgeAngleDeg, measures),
    turnQuality: markShape(measures),
    quietness: along(measures.jolt, JOLT),
    speedControl: markSpeed(edgeAngleDeg, measures),
    rhythm: beats === null ? null : along(Math.abs(octavesLate(beats)), OFF_BEAT_OCTAVES),
  };
}
