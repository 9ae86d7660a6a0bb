import { extent } from 'd3-array';

import { RAD_PER_DEG } from '~/util/math';
import type { Spot } from '~/views/components/chart/path';

interface Place {
  lat: number;
  lon: number;
}

/** About 30 m, so that standing still is not blown up to fill the box. */
const LEAST_SPAN_DEG = 0.0003;

export function isPlaced<T extends { lat: number | null; lon: number | null }>(
  item: T,
): item is T & Place {
  return item.lat !== null && item.lon !== null;
}

/** Fits places into a box, north up, with a metre as long across as it is down. */
export function fitPlaces(
  places: Place[],
  width: number,
  height: number,
  margin: number,
): (place: Place) => Spot {
  const origin = places[0]!;
  const east = ({ lon }: Place) =>
    (((lon - origin.lon + 540) % 360) - 180) * Math.cos(origin.lat * RAD_PER_DEG);
  const [left = 0, right = 0] = extent(places, east);
  const [south = 0, north = 0] = extent(places, place => place.lat);
  const scale = Math.min(
    (width - 2 * margin) / Math.max(right - left, LEAST_SPAN_DEG),
    (height - 2 * margin) / Math.max(north - south, LEAST_SPAN_DEG),
  );
  return place => [
    width / 2 + (east(place) - (left + right) / 2) * scale,
    height / 2 - (place.lat - (south + north) / 2) * scale,
  ];
}
