// A run's thumbnail: its sketch, thinned to a few strokes and packed.
import { extent, maxIndex, sort, sum } from 'd3-array';

import { sketchOfPoints } from '~/lib/days/sketch';
import type { Sketch } from '~/model/day';
import type { TrackPoint } from '~/model/run';
import { eastM, northM, squareToSegment } from '~/util/geo';

import { pack, unpack } from '../rows/packing';

const MAX_POINTS = 150;
/** Of more descents and lifts than this, the shortest are left out. */
const MAX_STROKES = 50;
/** The points to choose from are about this many, however long the run. */
const CANDIDATES = 600;
/** A bend smaller than this share of the whole is under a pixel. */
const LEAST_BEND = 1 / 128;
/** About a metre. */
const DECIMALS = 5;

/** Each stroke's number of points, negative for a lift, and then all the points. */
export type PackedSketch = [strokes: string, lats: string, lons: string];

interface Vertex {
  point: Sketch[number]['points'][number];
  x: number;
  y: number;
  kept: boolean;
}

/** A stretch between two kept vertices, and the one that is farthest from its chord. */
interface Bend {
  stroke: Vertex[];
  from: number;
  to: number;
  at: number;
  squareM2: number;
}

function bendOf(stroke: Vertex[], from: number, to: number): Bend {
  const { x, y } = stroke[from]!;
  const dx = stroke[to]!.x - x;
  const dy = stroke[to]!.y - y;
  const bend = { stroke, from, to, at: from, squareM2: 0 };
  for (let i = from + 1; i < to; i++) {
    const squareM2 = squareToSegment(stroke[i]!.x - x, stroke[i]!.y - y, dx, dy);
    if (squareM2 <= bend.squareM2) continue;
    bend.at = i;
    bend.squareM2 = squareM2;
  }
  return bend;
}

/** Douglas and Peucker's thinning, with one budget for all strokes. */
function thin(strokes: Vertex[][]): void {
  const all = strokes.flat();
  const [left = 0, right = 0] = extent(all, ({ x }) => x);
  const [bottom = 0, top = 0] = extent(all, ({ y }) => y);
  const leastM2 = (LEAST_BEND * Math.max(right - left, top - bottom)) ** 2;
  const bends = strokes.map(stroke => bendOf(stroke, 0, stroke.length - 1));
  for (let count = 2 * strokes.length; count > 0 && count < MAX_POINTS; count++) {
    const worst = maxIndex(bends, bend => bend.squareM2);
    const { stroke, from, to, at, squareM2 } = bends[worst]!;
    if (squareM2 <= leastM2) return;
    stroke[at]!.kept = true;
    bends.splice(worst, 1, bendOf(stroke, from, at), bendOf(stroke, at, to));
  }
}

function longestOf(sketch: Sketch): Sketch {
  const lines = sketch.filter(({ points }) => points.length > 1);
  const longest = new Set(sort(lines, ({ points }) => -points.length).slice(0, MAX_STROKES));
  return lines.filter(line => longest.has(line));
}

export function thumbnailOf(points: TrackPoint[]): PackedSketch {
  // A stroke for each stretch between two gaps would use up the budget.
  const lines = longestOf(sketchOfPoints(points, { acrossGaps: true }));
  const stride = Math.ceil(sum(lines, line => line.points.length) / CANDIDATES);
  const strokes = lines.map(({ points: line }) => {
    const { lat, lon } = lines[0]!.points[0]!;
    const last = line.length - 1;
    const stroke: Vertex[] = [];
    for (let i = 0; i < last + stride; i += stride) {
      const point = line[Math.min(i, last)]!;
      const kept = i === 0 || i >= last;
      stroke.push({ point, x: eastM(lat, lon, point.lon), y: northM(lat, point.lat), kept });
    }
    return stroke;
  });
  thin(strokes);
  const drawn = strokes.map(stroke => stroke.filter(({ kept }) => kept));
  const counts = drawn.map(({ length }, i) => (lines[i]!.kind === 'lift' ? -length : length));
  const column = (name: 'lat' | 'lon') => drawn.flat().map(({ point }) => point[name]);
  return [pack(counts, 0), pack(column('lat'), DECIMALS), pack(column('lon'), DECIMALS)];
}

export function unpackSketch([strokes, latText, lonText]: PackedSketch): Sketch {
  const lons = unpack(lonText, DECIMALS);
  const points = unpack(latText, DECIMALS).map((lat, i) => ({ lat: lat!, lon: lons[i]! }));
  return unpack(strokes, 0).map(count => ({
    kind: count! < 0 ? 'lift' : 'descent',
    points: points.splice(0, Math.abs(count!)),
  }));
}
