// What part of the ground a trace shows: north up, with a metre as long across as it is down.
import { extent } from 'd3-array';

import { eastM, northM } from '~/util/geo';
import { clamp } from '~/util/math';

import type { Spot } from '../chart/path';

export interface Place {
  lat: number;
  lon: number;
}

/** Metres from an origin. */
export interface Ground {
  east: number;
  north: number;
}

/** The ground at the middle of the box, and points on screen for each metre. */
export interface Camera extends Ground {
  scale: number;
}

export interface Box {
  width: number;
  height: number;
}

/** So that standing still, or a receiver's noise, is not blown up to fill the box. */
const LEAST_SPAN_M = 30;

export function groundAround(origin: Place): (place: Place) => Ground {
  return ({ lat, lon }) => ({
    east: eastM(origin.lat, origin.lon, lon),
    north: northM(origin.lat, lat),
  });
}

export function fit(grounds: Ground[], { width, height }: Box, margin: number): Camera {
  const [left = 0, right = 0] = extent(grounds, ground => ground.east);
  const [bottom = 0, top = 0] = extent(grounds, ground => ground.north);
  const scale = Math.min(
    (width - 2 * margin) / Math.max(right - left, LEAST_SPAN_M),
    (height - 2 * margin) / Math.max(top - bottom, LEAST_SPAN_M),
  );
  return { east: (left + right) / 2, north: (bottom + top) / 2, scale };
}

export function spotOf({ east, north }: Ground, camera: Camera, box: Box): Spot {
  return [
    box.width / 2 + (east - camera.east) * camera.scale,
    box.height / 2 - (north - camera.north) * camera.scale,
  ];
}

export function groundAt([x, y]: Spot, camera: Camera, box: Box): Ground {
  return {
    east: camera.east + (x - box.width / 2) / camera.scale,
    north: camera.north - (y - box.height / 2) / camera.scale,
  };
}

export function closestScale(home: Camera, { width, height }: Box): number {
  return Math.max(home.scale, Math.min(width, height) / LEAST_SPAN_M);
}

/** Zooms by `factor`, and takes the ground under `from` to `to`. It never leaves what `home` shows. */
export function moved(
  camera: Camera,
  { from, to = from, factor = 1 }: { from: Spot; to?: Spot; factor?: number },
  home: Camera,
  box: Box,
): Camera {
  const scale = clamp(camera.scale * factor, home.scale, closestScale(home, box));
  const held = groundAt(from, camera, box);
  const off = groundAt(to, { east: 0, north: 0, scale }, box);
  const slack = (1 / home.scale - 1 / scale) / 2;
  const within = (value: number, middle: number, length: number) =>
    clamp(value, middle - length * slack, middle + length * slack);
  return {
    east: within(held.east - off.east, home.east, box.width),
    north: within(held.north - off.north, home.north, box.height),
    scale,
  };
}
