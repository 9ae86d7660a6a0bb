import type { TrackPoint } from '~/model/run';

/** A long track is cut into this many bands, and each keeps its fastest and slowest point. */
const BANDS = 220;
/** Lifts are straight and stops go nowhere, so their points fill a band ten times more slowly. */
const IDLE_WEIGHT = 0.1;
/** Of more gaps or rides than this, the shortest are too small to see. */
const MAX_RANGES = 50;

/** From one index to another, both included. */
interface IndexRange {
  from: number;
  to: number;
}

/** A few hundred points that keep the track's peaks, gaps and the ends of what was not skied. */
export function downsample(points: readonly TrackPoint[]): TrackPoint[] {
  const lengthMs = (range: IndexRange) => points[range.to]!.t - points[range.from]!.t;
  const longest = (ranges: IndexRange[]) =>
    ranges.sort((a, b) => lengthMs(b) - lengthMs(a)).slice(0, MAX_RANGES);
  const gaps = longest(gapsOf(points));
  const kept = new Set([0, points.length - 1, ...extremesOf(points)]);
  for (const { from, to } of gaps) kept.add(from).add(to);
  for (const { from, to } of longest(ridesOf(points))) {
    for (const index of [from - 1, from, to, to + 1]) kept.add(index);
  }
  const gapEnds = new Set(gaps.map(gap => gap.to));
  return [...kept]
    .filter(index => index >= 0 && index < points.length)
    .sort((a, b) => a - b)
    .map(index => drawable(points[index]!, gapEnds.has(index)));
}

/** A fix that stayed in doubt loses its position, so that a jump does not stretch the map. */
function drawable(p: TrackPoint, afterGap: boolean): TrackPoint {
  return p.speedMs === null ? { ...p, lat: null, lon: null, afterGap } : { ...p, afterGap };
}

function extremesOf(points: readonly TrackPoint[]): number[] {
  if (points.length <= 2 * BANDS) return points.map((_, index) => index);
  const weightOf = (p: TrackPoint) => (p.phase === 'skiing' ? 1 : IDLE_WEIGHT);
  const bandWeight = points.reduce((sum, p) => sum + weightOf(p), 0) / BANDS;
  const extremes: number[] = [];
  for (let i = 0; i < points.length;) {
    let [fastest, slowest, highMps, lowMps] = [i, i, -Infinity, Infinity];
    for (let weight = 0; weight < bandWeight && i < points.length; i++) {
      const p = points[i]!;
      weight += weightOf(p);
      if (p.speedMs === null) continue;
      // A lift's or a car's speed is no peak, and must not hide one.
      const peakMps = p.phase === 'skiing' ? p.speedMs : 0;
      if (peakMps > highMps) [fastest, highMps] = [i, peakMps];
      if (p.speedMs <= lowMps) [slowest, lowMps] = [i, p.speedMs];
    }
    extremes.push(fastest, slowest);
  }
  return extremes;
}

/** Each gap or jump, between the points with a speed on either side of it. */
function gapsOf(points: readonly TrackPoint[]): IndexRange[] {
  const gaps: IndexRange[] = [];
  let from = -1;
  let broken = false;
  points.forEach((p, to) => {
    broken ||= p.afterGap;
    if (p.speedMs === null) return;
    if (broken && from >= 0) gaps.push({ from, to });
    from = to;
    broken = false;
  });
  return gaps;
}

function ridesOf(points: readonly TrackPoint[]): IndexRange[] {
  const rides: IndexRange[] = [];
  points.forEach((p, index) => {
    if (p.phase === 'skiing' || p.phase === 'stopped') return;
    if (points[index - 1]?.phase === p.phase) rides[rides.length - 1]!.to = index;
    else rides.push({ from: index, to: index });
  });
  return rides;
}
