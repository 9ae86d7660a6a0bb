import { extent } from 'd3-array';

import { eastM, northM } from '~/util/geo';
import type { Spot } from '~/views/components/chart/path';

interface Place {
  lat: number;
  lon: number;
}

/** So that standing still is not blown up to fill the box. */
const LEAST_SPAN_M = 30;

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
  const east = ({ lon }: Place) => eastM(origin.lat, origin.lon, lon);
  const north = ({ lat }: Place) => northM(origin.lat, lat);
  const [left = 0, right = 0] = extent(places, east);
  const [bottom = 0, top = 0] = extent(places, north);
  const scale = Math.min(
    (width - 2 * margin) / Math.max(right - left, LEAST_SPAN_M),
    (height - 2 * margin) / Math.max(top - bottom, LEAST_SPAN_M),
  );
  return place => [
    width / 2 + (east(place) - (left + right) / 2) * scale,
    height / 2 - (north(place) - (bottom + top) / 2) * scale,
  ];
}
