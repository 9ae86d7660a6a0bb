import type { Fix } from '~/model/sample';

/** Fixes worse than this are no use for speed. */
const MAX_ACCURACY_M = 20;
/** From the Dead Sea to above the airliners. */
const ALTITUDE_M = { min: -1000, max: 20000 };

/** Whether the fix names a place. Receivers say 0,0 or a negative accuracy when they have none. */
export function hasPlace({ lat, lon, accuracyM }: Fix): boolean {
  const onEarth = lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
  return onEarth && (lat !== 0 || lon !== 0) && (accuracyM === null || accuracyM >= 0);
}

/** Files give no accuracy, and are trusted. Android gives 0 when it does not know. */
export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM === null || (accuracyM > 0 && accuracyM <= MAX_ACCURACY_M);
}

export function altitudeOf({ altM }: Fix): number | null {
  return altM !== null && altM >= ALTITUDE_M.min && altM <= ALTITUDE_M.max ? altM : null;
}
