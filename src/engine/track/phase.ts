import type { Phase, TrackPoint } from '~/model/run';

/** Without a speed, a skier is under way when the pressure shows a metre's drop in five points. */
const SINKING = { hPa: 0.1, points: 5 };

/** What a point shows, lifts aside. */
export function phaseOffLift(points: readonly TrackPoint[], index: number): Phase {
  const p = points[index]!;
  if (p.speedMs !== null) return p.speedMs > 0 ? 'skiing' : 'stopped';
  // One fix in doubt changes nothing.
  if (p.lat !== null && points[index - 1]?.phase === 'skiing') return 'skiing';
  const earlierHpa = points[Math.max(0, index - SINKING.points)]!.pressureHpa;
  if (p.pressureHpa === null || earlierHpa === null) return 'stopped';
  return p.pressureHpa - earlierHpa >= SINKING.hPa ? 'skiing' : 'stopped';
}
