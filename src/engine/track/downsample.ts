import type { TrackPoint } from '~/model/run';

/** A long track is cut into this many slices, and each keeps its fastest and slowest point. */
const SLICES = 220;
/** Lifts are straight and stops go nowhere, so their points fill a slice ten times more slowly. */
const IDLE_WEIGHT = 0.1;
/** Of more gaps or rides than this, the shortest are too small to see. */
const MAX_SPANS = 50;

/** From one index to another, both included. */
interface Span {
  from: number;
  to: number;
}

/** A few hundred points that keep the track's peaks, rides and gaps. */
export function downsample(points: readonly TrackPoint[]): TrackPoint[] {
  const lengthMs = (span: Span) => points[span.to]!.t - points[span.from]!.t;
  const longest = (spans: Span[]) =>
    spans.sort((a, b) => lengthMs(b) - lengthMs(a)).slice(0, MAX_SPANS);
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
  if (points.length <= 2 * SLICES) return points.map((_, index) => index);
  const weightOf = (p: TrackPoint) => (p.phase === 'skiing' ? 1 : IDLE_WEIGHT);
  const sliceWeight = points.reduce((sum, p) => sum + weightOf(p), 0) / SLICES;
  const extremes: number[] = [];
  for (let i = 0; i < points.length;) {
    let [fastest, slowest, highMs, lowMs] = [i, i, -Infinity, Infinity];
    for (let weight = 0; weight < sliceWeight && i < points.length; i++) {
      const p = points[i]!;
      weight += weightOf(p);
      if (p.speedMs === null) continue;
      // A lift's speed is no peak, and must not hide one.
      const peakMs = p.phase === 'lift' ? 0 : p.speedMs;
      if (peakMs > highMs) [fastest, highMs] = [i, peakMs];
      if (p.speedMs <= lowMs) [slowest, lowMs] = [i, p.speedMs];
    }
    extremes.push(fastest, slowest);
  }
  return extremes;
}

/** Each gap or jump, between the points with a speed on either side of it. */
function gapsOf(points: readonly TrackPoint[]): Span[] {
  const gaps: Span[] = [];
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

function ridesOf(points: readonly TrackPoint[]): Span[] {
  const rides: Span[] = [];
  points.forEach((p, index) => {
    if (p.phase !== 'lift') return;
    if (points[index - 1]?.phase === 'lift') rides[rides.length - 1]!.to = index;
    else rides.push({ from: index, to: index });
  });
  return rides;
}
