// Slopes and Ski Tracks each save a day as a zip of a CSV of fixes and an XML file about them.
import { SECOND_MS } from '~/util/time';

import { type Content, peek } from '../content';
import { FileError, refuse } from '../errors';
import { readCsv } from '../readCsv';
import { span, type Step } from '../step';
import { type Attributes, readXml } from '../xml';
import { Log } from './log';
import { isOtherSport } from './sport';
import { offsetNamedBy } from './times';

const HPA_PER_KPA = 10;

/** The files of one folder of a zip, by their names in lower case. */
type Folder = (name: string) => Content | undefined;
type Reader = (folder: Folder, onlySkiing: boolean, step: Step) => Promise<Log>;

/** The root's attributes. They only name the day, so a track is not lost for want of them. */
async function rootOf(content: Content | undefined, step: Step): Promise<Attributes> {
  let root: Attributes | undefined;
  try {
    const open = (_: string, __: unknown, attributes: () => Attributes) => (root ??= attributes());
    if (content) await readXml(await peek(content), { open, close() {} }, () => step(0));
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
  }
  return root ?? {};
}

/** Rows of iOS's `CLLocation`, on Android too: -1 is unknown, and so is what a negative accuracy is of. */
function readFixes(content: Content, log: Log, step: Step): Promise<void> {
  return readCsv(content, step, ([time, lat, lon, altitude, course, speed, across, upDown]) => {
    const seconds = log.number(time);
    const accuracyM = log.number(across);
    const bearingDeg = log.number(course);
    log.add({
      t:
        seconds !== null && seconds < 2 ** 32
          ? Math.round(seconds * SECOND_MS)
          : log.times.read(time!),
      lat: accuracyM !== null && accuracyM < 0 ? NaN : log.degrees(lat, 90),
      lon: log.degrees(lon, 180),
      altM: (log.number(upDown) ?? 0) < 0 ? null : log.number(altitude),
      speedMs: log.number(speed),
      accuracyM,
      bearingDeg: bearingDeg !== null && bearingDeg >= 0 ? bearingDeg : null,
    });
  });
}

const readSlopes: Reader = async (folder, _, step) => {
  const log = new Log();
  const { locationName = '', start } = await rootOf(folder('metadata.xml'), step);
  log.title = locationName;
  log.utcOffsetMin = offsetNamedBy(start);
  // The same fixes as the raw ones, but for those that Slopes or the skier has thrown out.
  const tidied = folder('gps.csv');
  await readFixes((tidied?.size ? tidied : folder('rawgps.csv')) ?? tidied!, log, step);
  return log;
};

const readSkiTracks: Reader = async (folder, onlySkiing, step) => {
  const log = new Log();
  const { name = '', start, activity = '' } = await rootOf(folder('track.xml'), step);
  if (onlySkiing && isOtherSport(activity)) refuse('otherSport');
  log.title = name;
  log.utcOffsetMin = offsetNamedBy(start);
  await readFixes(folder('nodes.csv')!, log, span(step, 0, 0.5));
  const barometer = folder('relativealtitudesensor.csv');
  if (!barometer) return log;
  // Its times are in UTC, and flaws in them are no reason to refuse the track.
  const own = new Log();
  await readCsv(barometer, span(step, 0.5, 1), ([time, kPa]) =>
    log.addPressure(own.times.read(time!), (log.number(kPa) ?? NaN) * HPA_PER_KPA || null),
  );
  return log;
};

/** The reader for a folder of a zip, if one of these apps wrote it. */
export function skiAppOf(folder: Folder): Reader | null {
  const [raw, tidied, about] = ['rawgps.csv', 'gps.csv', 'metadata.xml'].map(folder);
  if (raw || (tidied && about)) return readSlopes;
  return folder('nodes.csv') && folder('track.xml') ? readSkiTracks : null;
}
