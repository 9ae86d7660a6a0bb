// One simulated ski day as other apps write it, for the tests and benchmarks of import.
import { strToU8, zipSync } from 'fflate';
import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

import { deliver, type Fix } from '~/model/sample';
import type { Act } from '~/sim/script';
import { simulate } from '~/sim/simulate';

export const MORNING_T = Date.UTC(2026, 0, 10, 8);

function* laps(): Generator<Act> {
  for (;;) {
    yield { kind: 'ski', seconds: 240, dropM: 400 };
    yield { kind: 'stand', seconds: 60 };
    yield { kind: 'lift', seconds: 300, riseM: 400 };
  }
}

/** A fix a second, of laps of ten minutes. */
export function skiedFixes(count: number, startT = MORNING_T): Fix[] {
  const fixes: Fix[] = [];
  const sink = { accel() {}, gyro() {}, baro() {}, fix: (fix: Fix) => void fixes.push(fix) };
  for (const sample of simulate({ startT, acts: laps(), rates: { accel: 0, gyro: 0, baro: 0 } })) {
    deliver(sample, sink);
    if (fixes.length === count) break;
  }
  return fixes;
}

export const later = (fixes: Fix[], ms: number) => fixes.map(fix => ({ ...fix, t: fix.t + ms }));

const iso = (t: number) => new Date(t).toISOString();
const pressureHpa = ({ altM }: Fix) => 1013.25 * (1 - altM! / 44_330) ** 5.255;

export function gpxOf(fixes: Fix[], { name = '', type = '' } = {}): Uint8Array {
  const points = fixes.map(
    ({ t, lat, lon, altM }) =>
      `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><ele>${altM!.toFixed(1)}</ele><time>${iso(t)}</time></trkpt>\n`,
  );
  return strToU8(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Another app" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${name}</name><type>${type}</type><trkseg>\n${points.join('')}</trkseg></trk></gpx>\n`);
}

/** With the blanks before it that Strava's have. */
export function tcxOf(fixes: Fix[], { sport = 'Other' } = {}): Uint8Array {
  const points = fixes.map(
    ({ t, lat, lon, altM, speedMs }) => `<Trackpoint>
  <Time>${iso(t)}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  <AltitudeMeters>${altM}</AltitudeMeters>
  <HeartRateBpm><Value>120</Value></HeartRateBpm>
  <Extensions><ns3:TPX><ns3:Speed>${speedMs}</ns3:Speed></ns3:TPX></Extensions>
</Trackpoint>\n`,
  );
  return strToU8(`          <?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="${sport}"><Id>${iso(fixes[0]!.t)}</Id><Lap><Track>
${points.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>\n`);
}

export const FIT = { activity: 4, course: 6, monitoring: 32, running: 1, alpineSkiing: 13 };
export const fitTime = (t: number) => FitEncoder.toFitTimestamp(new Date(t));
export const semicircles = (degrees: number) => Math.round((degrees / 180) * 2 ** 31);

const field = (number: number, size: number, baseType: number, value: number): FitEncoderField => ({
  number,
  size,
  baseType,
  value: Math.round(value),
});
const enumField = (number: number, value: number) => field(number, 1, FitBaseType.Enum, value);
const uint32 = (number: number, value: number) => field(number, 4, FitBaseType.Uint32, value);

/** From a watch with a barometer, an hour east of UTC. Its sport is in the session, at the end. */
export function fitOf(fixes: Fix[], { sport = FIT.alpineSkiing, type = FIT.activity } = {}) {
  const fit = new FitEncoder().writeMessage(0, [enumField(0, type)]);
  for (const fix of fixes) {
    fit.writeMessage(20, [
      uint32(253, fitTime(fix.t)),
      field(0, 4, FitBaseType.Sint32, semicircles(fix.lat)),
      field(1, 4, FitBaseType.Sint32, semicircles(fix.lon)),
      uint32(78, (fix.altM! + 500) * 5),
      uint32(73, fix.speedMs! * 1000),
      uint32(91, pressureHpa(fix) * 100),
    ]);
  }
  const end = fitTime(fixes.at(-1)!.t);
  fit.writeMessage(18, [uint32(253, end), enumField(5, sport)]);
  return fit.writeMessage(34, [uint32(253, end), uint32(5, end + 3600)]).close();
}

export function locationsCsv(fixes: Fix[]): Uint8Array {
  const rows = fixes.map(({ t, lat, lon, altM, speedMs }) =>
    [
      t / 1000,
      lat.toFixed(6),
      lon.toFixed(6),
      altM!.toFixed(2),
      -1,
      speedMs!.toFixed(2),
      4,
      6,
    ].join(),
  );
  return strToU8(`${rows.join('\n')}\n`);
}

export function slopesFiles(fixes: Fix[], { name = 'Keystone' } = {}) {
  return {
    'RawGPS.csv': locationsCsv([...later(fixes.slice(0, 1), -1000), ...fixes]),
    'GPS.csv': locationsCsv(fixes),
    'Metadata.xml': strToU8(
      `<?xml version="1.0" encoding="UTF-8"?><Activity locationName="${name}" start="2026-01-10 01:00:00 -0700"><actions/></Activity>`,
    ),
  };
}

export function skiTracksFiles(fixes: Fix[], { activity = 'skiing' } = {}) {
  const pressures = fixes.map(fix => `${iso(fix.t)},${(pressureHpa(fix) / 10).toFixed(2)},0.0\n`);
  return {
    'RelativeAltitudeSensor.csv': strToU8(pressures.join('')),
    'Track.xml': strToU8(
      `<?xml version="1.0"?>\n<track\n\tstart="2026-01-10T04:00:00.000-04:00"\n\tactivity="${activity}"\n\tname="Day 15 - 2025/2026"><metrics/></track>`,
    ),
    'Nodes.csv': locationsCsv(fixes),
  };
}

/** A fixed date, so that the same files give the same bytes. */
export const zipOf = (files: Parameters<typeof zipSync>[0], level: 0 | 6 = 6) =>
  zipSync(files, { level, mtime: MORNING_T });

export const WRITERS = {
  GPX: gpxOf,
  TCX: tcxOf,
  FIT: fitOf,
  Slopes: (fixes: Fix[]) => zipOf(slopesFiles(fixes)),
  'Ski Tracks': (fixes: Fix[]) => zipOf(skiTracksFiles(fixes)),
};
