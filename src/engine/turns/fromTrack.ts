// The turns that positions alone show. They are an estimate, and say nothing of technique.
import { atOnce, STEP_POINTS, type Steps } from '~/engine/steps';
import { MOVING_MPS } from '~/engine/track/limits';
import type { Point } from '~/engine/track/pointMaker';
import type { Turn } from '~/model/run';
import { eastM, northM } from '~/util/geo';
import { SECOND_MS } from '~/util/time';
import { addSwings, LEAST_SWAY, type Step } from './trackSwings';

/** A turn lasts 2.3 s, and needs two points. Most of the skiing must have them this close. */
const CLOSE = { ms: 1.5 * SECOND_MS, share: 2 / 3 };
/** Over a shorter step, the scatter of positions would decide its direction. */
const LEAST_STEP = { m: 4, ms: 0.7 * SECOND_MS };
/** The time that such a step may take. */
const LONGEST_STEP_MS = (LEAST_STEP.m / MOVING_MPS) * SECOND_MS;
const FULL_CIRCLE = 2 * Math.PI;

/** Takes the points of a run's descents in order. */
class TurnReader {
  readonly turns: Turn[] = [];
  private steps: Step[] = [];
  private from: Point | null = null;
  private course = 0;
  private movingMs = 0;
  private closeMs = 0;

  constructor(private readonly least: typeof LEAST_SWAY) {}

  get showsTurns(): boolean {
    return this.closeMs > CLOSE.share * this.movingMs;
  }

  add(point: Point, before: Point | undefined): void {
    const { t, lat, lon, afterGap } = point;
    if (lat === null || lon === null || !point.speedMs) return this.breakOff();
    const spacingMs = before ? t - before.t : 0;
    if (!afterGap) this.movingMs += spacingMs;
    if (spacingMs <= CLOSE.ms) this.closeMs += spacingMs;

    const { from, steps } = this;
    if (!from || afterGap || t - from.t > LONGEST_STEP_MS || steps.length === STEP_POINTS) {
      this.breakOff();
      this.from = point;
      return;
    }
    const ms = t - from.t;
    const east = eastM(lat, from.lon!, lon);
    const north = northM(from.lat!, lat);
    const lengthM = Math.sqrt(east * east + north * north);
    if (lengthM < LEAST_STEP.m || ms < LEAST_STEP.ms) return;
    const bend = Math.atan2(north, east) - this.course;
    const course = (this.course += bend - FULL_CIRCLE * Math.round(bend / FULL_CIRCLE));
    steps.push({ t: t - (ms >> 1), course, lengthM, mps: (lengthM * SECOND_MS) / ms });
    this.from = point;
  }

  breakOff(): void {
    this.from = null;
    if (this.steps.length === 0) return;
    addSwings(this.turns, this.steps, this.least);
    this.steps = [];
  }
}

/**
 * The turns in the ranges of `points` that were skied, each from an index to before another.
 * `null` when the points are too far apart to show them.
 */
export function* findTurns(
  points: readonly Point[],
  skied: readonly (readonly [number, number])[],
  least = LEAST_SWAY,
): Steps<Turn[] | null> {
  const reader = new TurnReader(least);
  let count = 0;
  for (const [first, end] of skied) {
    for (let i = first; i < end; i++) {
      if (++count % STEP_POINTS === 0) yield i / points.length;
      reader.add(points[i]!, points[i - 1]);
    }
    reader.breakOff();
  }
  return reader.showsTurns ? reader.turns : null;
}

/** The turns of one descent's points. */
export function turnsFromPoints(points: readonly Point[]): Turn[] {
  return atOnce(findTurns(points, [[0, points.length]])) ?? [];
}
