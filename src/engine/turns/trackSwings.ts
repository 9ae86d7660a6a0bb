// The turns in the course of one unbroken stretch of positions.
import type { Turn } from '~/model/run';

/** The middle of a step between two positions. */
export interface Step {
  t: number;
  /** Unwrapped, in radians. Left is positive. */
  course: number;
  lengthM: number;
  mps: number;
}

/**
 * A swing counts when it moves the end of a step this far sideways, and this many times the
 * scatter. Receivers smooth a short turn down to a few degrees.
 */
export const LEAST_SWAY = { m: 0.5, scatters: 1.5 };
/**
 * Short turns ride on the bends of the piste, so most of the mean course of the steps either side
 * is taken out. What is left of it carries a long turn through.
 */
const BEND = { steps: 2, share: 0.8 };

/** Positions scatter along the way as much as across it, and there no turn is mixed in. */
function scatterOf(steps: readonly Step[]): number {
  const jolts = new Float64Array(steps.length - 2);
  for (let i = 0; i < jolts.length; i++) {
    const { mps } = steps[i + 1]!;
    jolts[i] = Math.abs(steps[i]!.mps + steps[i + 2]!.mps - 2 * mps) / mps;
  }
  return jolts.sort()[jolts.length >> 1]!;
}

/** The turn between the steps that head furthest left and right. */
function turnOf(steps: readonly Step[], left: number, right: number): Turn {
  return {
    side: right < left ? 'left' : 'right',
    startT: steps[Math.min(left, right)]!.t,
    endT: steps[Math.max(left, right)]!.t,
    edgeAngleDeg: null,
    // A receiver's smoothing makes a turn half as wide again, and by no fixed amount.
    radiusM: null,
    quality: null,
    measures: null,
  };
}

export function addSwings(turns: Turn[], steps: readonly Step[], least = LEAST_SWAY): void {
  const last = steps.length - 1;
  if (last < 2) return;
  const noise = least.scatters * scatterOf(steps);
  const weight = BEND.share / (2 * BEND.steps + 1);
  let around = (BEND.steps + 1) * steps[0]!.course;
  for (let i = 0; i < BEND.steps; i++) around += steps[i]!.course;

  // Where the course was furthest left and right, since the last change of side.
  let [left, right, leftmost, rightmost, sign] = [0, 0, -Infinity, Infinity, 0];
  for (let i = 0; i <= last; i++) {
    around += steps[i + BEND.steps > last ? last : i + BEND.steps]!.course;
    around -= steps[i > BEND.steps ? i - BEND.steps - 1 : 0]!.course;
    const { course, lengthM } = steps[i]!;
    const swung = course - weight * around;
    const swing = noise * lengthM > least.m ? noise : least.m / lengthM;
    const turnsLeft = sign !== 1 && swung - rightmost > swing;
    const turnsRight = !turnsLeft && sign !== -1 && leftmost - swung > swing;
    if (turnsLeft || turnsRight) {
      if (sign !== 0) turns.push(turnOf(steps, left, right));
      sign = turnsLeft ? 1 : -1;
    }
    if (turnsLeft || swung > leftmost) {
      left = i;
      leftmost = swung;
    }
    if (turnsRight || swung < rightmost) {
      right = i;
      rightmost = swung;
    }
  }
  if (sign !== 0) turns.push(turnOf(steps, left, right));
}
