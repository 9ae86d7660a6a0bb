import type { SubscoreName } from '~/model/run';

export type ScoreName = 'score' | SubscoreName;

/**
 * Four in five descents are this close to the one before, when the same skier skis the same way on
 * the same day. No recording has music, so rhythm is taken to be like the other timings.
 */
const NOISE: Record<ScoreName, number> = {
  score: 12,
  edgeControl: 14,
  turnQuality: 21,
  rhythm: 21,
  balance: 41,
  speedControl: 21,
};

/** Whether two means, of `count` descents each, differ by more than slope and snow account for. */
export function isClearChange(name: ScoreName, change: number, count: number): boolean {
  return Math.abs(change) > NOISE[name] / Math.sqrt(count);
}
