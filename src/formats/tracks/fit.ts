import FitParser, { type ParsedFit } from 'fit-file-parser';

import { MINUTE_MS } from '~/util/time';

import { type Content, readChunks } from '../content';
import { refuse } from '../errors';
import { MAX_TRACK_BYTES } from '../limits';
import type { Step } from '../step';
import { FitCutter } from './fitPieces';
import { Log } from './log';

/** Some 150 records, and 10 ms without a JIT. */
const PIECE_BYTES = 4096;
const MAY_BE_SKIING = [
  'alpine_skiing',
  'snowboarding',
  'winter_sport',
  'generic',
  'multisport',
  'all',
];
const PA_PER_HPA = 100;
const ZONES_MIN = { step: 15, most: 14 * 60 };

// The library's types hold only for a file whose fields have the sizes that the profile gives them.
const numberOf = (value: unknown) => (typeof value === 'number' ? value : null);
const timeOf = (value: unknown) => (value instanceof Date ? value.getTime() : NaN);

/** A sport that the library has no name for says nothing. */
const isOther = ({ sport }: { sport?: unknown }) =>
  typeof sport === 'string' && !MAY_BE_SKIING.includes(sport);

function take({ records = [], activity }: ParsedFit, log: Log): void {
  for (const record of records) {
    const t = timeOf(record.timestamp);
    log.add({
      t,
      lat: numberOf(record.position_lat) ?? NaN,
      lon: numberOf(record.position_long) ?? NaN,
      altM: numberOf(record.enhanced_altitude ?? record.altitude),
      speedMs: numberOf(record.enhanced_speed ?? record.speed),
      accuracyM: numberOf(record.gps_accuracy),
      bearingDeg: null,
    });
    const pressurePa = numberOf(record.absolute_pressure);
    log.addPressure(t, pressurePa && pressurePa / PA_PER_HPA);
  }

  const aheadMin = (timeOf(activity?.local_timestamp) - timeOf(activity?.timestamp)) / MINUTE_MS;
  const offsetMin = Math.round(aheadMin / ZONES_MIN.step) * ZONES_MIN.step;
  // Writers that know no zone repeat the time in UTC.
  if (offsetMin !== 0 && Math.abs(offsetMin) <= ZONES_MIN.most) log.utcOffsetMin = offsetMin;
}

/** A FIT activity, as watches write it. Reading ends as soon as the file shows that it is not wanted. */
export async function readFit(content: Content, onlySkiing: boolean, step: Step): Promise<Log> {
  const log = new Log();
  const cutter = new FitCutter();
  // The cutter checks the CRC, and its pieces have none.
  const parser = new FitParser({ force: true });
  let sessions = 0;
  let otherSessions = 0;

  await readChunks(content, MAX_TRACK_BYTES, step, async bytes => {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      await step(0);
      const piece = cutter.cut(bytes.subarray(at, at + PIECE_BYTES));
      if (!piece) continue;
      const fit = await parser.parseAsync(piece.buffer).catch(() => refuse('damaged'));
      const isFirst = log.fixes.length === 0;
      const type = isFirst ? fit.file_ids?.[0]?.type : undefined;
      if (type === 'course') refuse('noTimes');
      if (type !== undefined && type !== 'activity') refuse('notActivity');
      if (onlySkiing && isFirst && fit.sports?.length && fit.sports.every(isOther)) {
        refuse('otherSport');
      }
      sessions += fit.sessions?.length ?? 0;
      otherSessions += fit.sessions?.filter(isOther).length ?? 0;
      take(fit, log);
    }
  });
  cutter.end();
  if (onlySkiing && sessions > 0 && otherSessions === sessions) refuse('otherSport');
  return log;
}
