import { least } from 'd3-array';

import {
  DECIMALS,
  type FallEvent,
  hasPosition,
  isDescent,
  known,
  type RunRecord,
  type TrackPoint,
} from '~/model/run';
import type { Session } from '~/model/session';
import { round } from '~/util/math';

import { inChunks } from './chunks';
import { FIGURE_DECIMALS, numbered, type Numbered } from './descents';
import { isoTime, isoTimes, localTime } from './timeText';

export const GPX_CREATOR = 'Offline Ski Coach';

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" xmlns:ski="urn:offline-ski-coach:gpx:1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd http://www.garmin.com/xmlschemas/TrackPointExtension/v2 http://www.garmin.com/xmlschemas/TrackPointExtensionv2.xsd">
`;

/** Control characters and lone surrogates, which XML 1.0 cannot carry even when escaped. */
const NOT_XML = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escaped(text: string): string {
  return text.replace(NOT_XML, '\uFFFD').replace(/[&<>\r]/g, sign => `&#${sign.charCodeAt(0)};`);
}

function coordinates(lat: number, lon: number): string {
  // The schema leaves +180 out, and spells that meridian -180.
  return `lat="${lat}" lon="${lon === 180 ? -180 : lon}"`;
}

function waypoint(fall: FallEvent, points: readonly TrackPoint[]): string {
  // A waypoint needs a position, so a fall before the first fix goes to the point nearest in time.
  const { lat, lon } = hasPosition(fall)
    ? fall
    : least(points.filter(hasPosition), point => Math.abs(point.t - fall.t))!;
  const where = coordinates(round(lat, DECIMALS.lat), round(lon, DECIMALS.lon));
  const description = `Peak ${round(fall.peakG, 1)} g, outcome ${fall.outcome}`;
  return `<wpt ${where}><time>${isoTime(fall.t)}</time><name>Fall</name><desc>${description}</desc><type>fall</type></wpt>\n`;
}

/** What is unknown is left out. */
function segmentElement({ segment, descent }: Numbered): string {
  const figures = isDescent(segment) ? { ...known(segment), score: segment.score } : {};
  const attributes = Object.entries({ number: descent, ...figures })
    .map(([name, value]) => (value === null ? '' : ` ${name}="${round(value, FIGURE_DECIMALS)}"`))
    .join('');
  return `<ski:segment kind="${segment.kind}" startT="${isoTime(segment.startT)}" endT="${isoTime(segment.endT)}"${attributes}/>\n`;
}

function trackPoints(points: readonly TrackPoint[]): Iterable<string> {
  const time = isoTimes();
  let begun = false;
  let gap = false;
  return inChunks(points, ({ t, lat, lon, altM, speedMs, afterGap }) => {
    if (lat === null || lon === null) {
      gap = true;
      return '';
    }
    const split = begun && (gap || afterGap) ? '</trkseg>\n<trkseg>\n' : '';
    begun = true;
    gap = false;
    const elevation = altM === null ? '' : `<ele>${altM}</ele>`;
    const speed =
      speedMs === null
        ? ''
        : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:speed>${speedMs}</gpxtpx:speed></gpxtpx:TrackPointExtension></extensions>`;
    return `${split}<trkpt ${coordinates(lat, lon)}>${elevation}<time>${time(t)}</time>${speed}</trkpt>\n`;
  });
}

/** GPX 1.1 of a run that has at least one position. */
export function* gpxChunks(
  { run, segments, points, falls }: RunRecord,
  session: Session | null,
  firstDescent: number,
): Generator<string> {
  const title = `Ski run ${localTime(run.startedAt, run.utcOffsetMin).slice(0, -':00'.length)}`;
  const name = `<name>${escaped(session?.pupilLabel ? `${title}, ${session.pupilLabel}` : title)}</name>`;

  yield `${OPENING}<metadata>${name}<time>${isoTime(run.startedAt)}</time></metadata>\n`;
  yield* inChunks(falls, fall => waypoint(fall, points));
  yield `<trk>${name}<type>skiing</type>\n<extensions>\n`;
  yield* inChunks(numbered(segments, firstDescent), segmentElement);
  yield '</extensions>\n<trkseg>\n';
  yield* trackPoints(points);
  yield '</trkseg>\n</trk>\n</gpx>\n';
}
