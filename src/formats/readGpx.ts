import { sort } from 'd3-array';

import type { Fix } from '~/model/sample';

import { FileError } from './errors';
import { GpxPoints } from './gpxPoints';
import { MAX_GPX_BYTES, refuseOver } from './limits';
import { decodeText, firstCharacter } from './text';

const MIN_POINTS = 10;

interface GpxTrack {
  /** In time order, one a distinct time. Other apps' speeds are left out: their units vary. */
  fixes: Fix[];
  /** The time zone that the file's times name, if they name one. */
  utcOffsetMin: number | null;
}

function parse(xml: string): GpxPoints {
  // No GPX writer declares entities, and none is ever expanded here.
  if (xml.includes('<!ENTITY')) throw new FileError('gpx', 'runaway');

  const found = new GpxPoints();
  try {
    found.parse(xml);
    // The parser lets a document end with elements still open.
    if (found.path?.getDepth() === 0) return found;
  } catch (error) {
    if (error instanceof FileError) throw error;
  }
  if (!found.path && !xml.includes('<gpx')) throw new FileError('gpx', 'notGpx');
  throw new FileError('gpx', xml.trimEnd().endsWith('gpx>') ? 'damaged' : 'cutShort');
}

/** The points that have a time and a place, and of those with one time the first. */
function inTimeOrder(points: readonly Fix[]): Fix[] {
  const fixes: Fix[] = [];
  let lastT = -Infinity;
  for (const point of points) {
    if (point.t === lastT || Number.isNaN(point.t + point.lat + point.lon)) continue;
    // Few files need the sort.
    if (point.t < lastT) return inTimeOrder(sort(points, ({ t }) => t));
    fixes.push(point);
    lastT = point.t;
  }
  return fixes;
}

/** Every `trk` and `trkseg` of a GPX 1.0 or 1.1 file, as one track. */
export function readGpx(bytes: Uint8Array): GpxTrack {
  refuseOver(MAX_GPX_BYTES, bytes.length, 'gpx');
  if (firstCharacter(bytes) !== '<') throw new FileError('gpx', 'notGpx');
  const { points, times, hasRoute } = parse(decodeText(bytes));

  const fixes = inTimeOrder(points);
  if (fixes.length < MIN_POINTS) {
    const planned = (hasRoute || points.length > 0) && points.every(({ t }) => Number.isNaN(t));
    throw new FileError('gpx', planned ? 'noTimes' : 'tooFewPoints');
  }
  return { fixes, utcOffsetMin: times.offsetMin };
}
