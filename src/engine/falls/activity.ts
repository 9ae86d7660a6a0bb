import { SHIFT } from '~/engine/segments/gauge';
import { MOVING_MPS, SKIING_MPS } from '~/engine/track/limits';
import type { Receiver } from '~/engine/track/receiver';
import { FRESH_MS } from '~/engine/track/track';
import type { Trail } from '~/engine/trail';
import { countUntil } from '~/util/byTime';
import { FALLING_MS } from './posture';

/** `onSlope` is slow or halted within a descent, and `null` is unknown. */
export type Activity = 'skiing' | 'onSlope' | 'seatAtHand' | null;

/** What the trail makes of an impact, now that the phone has been still since. */
export function activityAt(trail: Trail, impactT: number, now: number, unasked: boolean): Activity {
  const { track, segmenter } = trail;
  const before = track.points[countUntil(track.points, impactT - FALLING_MS) - 1];
  if ((before?.speedMs ?? 0) > SKIING_MPS) return 'skiing';
  const [hit, rest] = [segmenter.readingAt(impactT), segmenter.readingAt(now)];
  const lifted = rest.byBarometer && rest.heightM - hit.heightM > SHIFT.moved * rest.noiseM;
  const carriedAway = lifted || (track.speedMs(now) ?? 0) > MOVING_MPS;
  const onBreak = unasked && segmenter.parts.at(-1)!.kind === 'stop';
  const moves = segmenter.parts.filter(part => part.kind !== 'stop' && part.startT < impactT);
  const cameBy = moves.at(-1)?.kind;
  if (carriedAway || onBreak || cameBy === 'walk') return 'seatAtHand';
  return cameBy === 'descent' ? 'onSlope' : null;
}

/** For want of a trail, what the receiver's own speed makes of it. */
export function activityBy({ movedT }: Receiver, impactT: number, now: number): Activity {
  if (now - movedT <= FRESH_MS) return 'seatAtHand';
  return movedT >= impactT - FALLING_MS ? 'skiing' : null;
}
