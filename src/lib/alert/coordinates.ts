// Written the same in every language, as a rescue service reads them: a German "O" is east, but a
// French or Italian one is west.
import type { Position } from '~/model/live';

type Place = Pick<Position, 'lat' | 'lon'>;

/** Latitude and longitude, such as `47.26921° N`: to about a metre. */
export function decimalDegrees(place: Place): [string, string] {
  return withHemispheres(place, degrees => `${degrees.toFixed(5)}°`);
}

/** Latitude and longitude, such as `47° 16.153′ N`: to about two metres. */
export function degreesMinutes(place: Place): [string, string] {
  return withHemispheres(place, degrees => {
    // Rounded before it is split, so that 59.9996′ carries into the degrees.
    const minutes = Math.round(degrees * 60 * 1000) / 1000;
    return `${Math.floor(minutes / 60)}° ${(minutes % 60).toFixed(3).padStart(6, '0')}′`;
  });
}

function withHemispheres(
  { lat, lon }: Place,
  write: (degrees: number) => string,
): [string, string] {
  return [
    `${write(Math.abs(lat))} ${lat < 0 ? 'S' : 'N'}`,
    `${write(Math.abs(lon))} ${lon < 0 ? 'W' : 'E'}`,
  ];
}
