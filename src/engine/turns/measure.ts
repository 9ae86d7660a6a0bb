import { along, markShape, type Scale } from '~/engine/score/marks';
import type { Point } from '~/engine/track/pointMaker';
import { DECIMALS, type MeasuredTurn } from '~/model/run';
import { clamp, GRAVITY_MPS2, RAD_PER_DEG, round } from '~/util/math';
import { gainAround, speedIn, vouches } from './around';
import type { Skis } from './pocket';
import type { TurnShape } from './shape';

/** A curve wider than this is a straight run. */
const WIDEST_RADIUS_M = 150;
/** The vertical errs by about 3°, which reads as this much level force. */
const DOUBTFUL_G = 0.05;
/** A weaker one says nothing of the path. */
export const FIRM_FORCE_G = 2 * DOUBTFUL_G;
/** The path turns by about as much as the skis. Beyond these shares the receiver's speed is wrong. */
const PATH_OVER_SKIS = { least: 0.5, most: 2 };
/** A smaller sweep is that of a body which kept facing downhill, and sets no bound. */
const LEAST_SWEEP_DEG = 30;
/**
 * The change of velocity for each radian that the skis turn. A carving ski turns no further than
 * its path, and at speed; a skidding one swings round for little effect.
 */
const GRIP_MPS: Scale = [3.5, 10];
/** A carver tips the skis and then they turn. A skidder turns them first. */
const EARLY_EDGE_DEG: Scale = [5, 30];
const GRIP_WEIGHT = 0.6;
/** A jolt is a share of at least this edge angle, so that flat skis do not magnify noise. */
const LEAST_EDGE_DEG = 8;

/** How far the direction of travel changed: from the force and the speed where both are known. */
function pathDeg(shape: TurnShape, skis: Skis, speedMs: number | null): number {
  if (speedMs === null || shape.forceG < FIRM_FORCE_G) return skis.sweptDeg;
  const { least, most } = PATH_OVER_SKIS;
  const forcedDeg = (shape.forceG * GRAVITY_MPS2 * shape.turningS) / speedMs / RAD_PER_DEG;
  return clamp(forcedDeg, least * skis.sweptDeg, most * Math.max(skis.sweptDeg, LEAST_SWEEP_DEG));
}

function carveOf({ forceG, turningS, earlyShare }: TurnShape, skis: Skis): number {
  const pushMps = (forceG - DOUBTFUL_G) * GRAVITY_MPS2 * turningS;
  const earlyDeg = earlyShare * skis.edgeDeg;
  const gripMps = pushMps / (Math.max(1, skis.sweptDeg) * RAD_PER_DEG);
  return (
    GRIP_WEIGHT * along(gripMps, GRIP_MPS) + (1 - GRIP_WEIGHT) * along(earlyDeg, EARLY_EDGE_DEG)
  );
}

/** Joins a shape to the track. Gives `null` for one that was made on foot or going straight. */
export function measureTurn(
  shape: TurnShape,
  skis: Skis,
  points: readonly Point[],
  bpm: number | null,
): MeasuredTurn | null {
  if (!shape.onSkis && !vouches(points, shape)) return null;
  const { seconds } = shape;
  const speedMs = speedIn(points, shape);
  const arcDeg = pathDeg(shape, skis, speedMs);
  const radiusM = speedMs && (speedMs * shape.turningS) / (arcDeg * RAD_PER_DEG);
  if (radiusM && radiusM > WIDEST_RADIUS_M) return null;

  const gainMps2 = gainAround(points, shape);
  // Rounded as they are stored, so that stored turns give the very score that was shown.
  const measures = {
    seconds: round(seconds, DECIMALS.seconds),
    arcDeg: round(arcDeg, DECIMALS.arcDeg),
    changeS: round(shape.changeS, DECIMALS.changeS),
    centre: round(shape.centre, DECIMALS.centre),
    waver: round(shape.waver, DECIMALS.waver),
    jolt: round(shape.joltDeg / Math.max(LEAST_EDGE_DEG, skis.edgeDeg), DECIMALS.jolt),
    pivot: round(shape.pivot, DECIMALS.pivot),
    straightS: round(shape.straightS, DECIMALS.straightS),
    carve: round(carveOf(shape, skis), DECIMALS.carve),
    gainMps2: gainMps2 && round(gainMps2, DECIMALS.gainMps2),
    beats: bpm && round((seconds * bpm) / 60, DECIMALS.beats),
  };
  return {
    side: shape.side,
    startT: Math.round(shape.startT),
    endT: Math.round(shape.endT),
    edgeAngleDeg: round(skis.edgeDeg, DECIMALS.edgeAngleDeg),
    radiusM: radiusM && round(radiusM, DECIMALS.radiusM),
    quality: Math.round(100 * markShape(measures)),
    measures,
  };
}
