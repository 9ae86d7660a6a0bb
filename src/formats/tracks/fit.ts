// Through the library's raw reader. Its full one would add 220 kB of names to the phone's bundle.
import {
  type FitRawMessage,
  fitTimestampToUnixMilliseconds,
  readFitMessages,
} from 'fit-file-parser/raw';

import { type Content, readChunks } from '../content';
import { refuse } from '../errors';
import { MAX_TRACK_BYTES } from '../limits';
import type { Step } from '../step';
import { FitCutter } from './fitPieces';
import { Log } from './log';

/** Some 150 records, and 10 ms without a JIT. */
const PIECE_BYTES = 4096;

// Numbers and scales of the FIT profile.
const MESSAGES = { fileId: 0, sport: 12, session: 18, record: 20, activity: 34 };
const FIELDS = { fileType: 0, sport: 0, sessionSport: 5, localTime: 5 };
const RECORD = {
  lat: 0,
  lon: 1,
  altitude: 2,
  speed: 6,
  accuracy: 31,
  longSpeed: 73,
  longAltitude: 78,
  pressure: 91,
};
const FILE_TYPES = { activity: 4, course: 6 };
/** Generic, alpine skiing, snowboarding, multisport, winter sport and all. */
const MAY_BE_SKIING = [0, 13, 14, 18, 58, 254];
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;
const NO_POSITION = 0x7fffffff;
const ZONES_MIN = { step: 15, most: 14 * 60 };

/** A message's whole numbers by their field, without those that are marked as unknown. */
function valuesOf({ fields, littleEndian }: FitRawMessage): Record<number, number | undefined> {
  const values: Record<number, number> = {};
  for (const { fieldNumber, size, bytes } of fields) {
    if (size > 4) continue;
    let value = 0;
    for (let i = 0; i < size; i++) value = value * 256 + bytes[littleEndian ? size - 1 - i : i]!;
    if (value !== 256 ** size - 1) values[fieldNumber] = value;
  }
  return values;
}

const degreesOf = (value = NO_POSITION) =>
  value === NO_POSITION ? NaN : (value | 0) * DEGREES_PER_SEMICIRCLE;
const scaled = (value: number | undefined, scale: number, offset = 0) =>
  value === undefined ? null : value / scale - offset;

class FitReader {
  readonly log = new Log();
  /** For each session, whether it is another sport. */
  readonly sessions: boolean[] = [];

  constructor(private readonly onlySkiing: boolean) {}

  take(message: FitRawMessage): void {
    const { log } = this;
    const { globalMessageNumber: number, timestamp = NaN } = message;
    const values = valuesOf(message);
    const isOther = (field: number) => !MAY_BE_SKIING.includes(values[field] ?? 0);

    if (number === MESSAGES.record) {
      const t = timestamp >= 0 ? fitTimestampToUnixMilliseconds(timestamp) : NaN;
      log.add({
        t,
        lat: degreesOf(values[RECORD.lat]),
        lon: degreesOf(values[RECORD.lon]),
        altM: scaled(values[RECORD.longAltitude] ?? values[RECORD.altitude], 5, 500),
        speedMs: scaled(values[RECORD.longSpeed] ?? values[RECORD.speed], 1000),
        accuracyM: values[RECORD.accuracy] ?? null,
        bearingDeg: null,
      });
      log.addPressure(t, scaled(values[RECORD.pressure], 100));
    } else if (number === MESSAGES.session) {
      this.sessions.push(isOther(FIELDS.sessionSport));
    } else if (number === MESSAGES.activity) {
      const aheadMin = (values[FIELDS.localTime]! - timestamp) / 60;
      const offsetMin = Math.round(aheadMin / ZONES_MIN.step) * ZONES_MIN.step;
      // Writers that know no zone repeat the time in UTC.
      if (offsetMin !== 0 && Math.abs(offsetMin) <= ZONES_MIN.most) log.utcOffsetMin = offsetMin;
    } else if (log.fixes.length === 0) {
      // Later, these two are about another part of the file, and no reason to lose this one.
      if (number === MESSAGES.sport && this.onlySkiing && isOther(FIELDS.sport))
        refuse('otherSport');
      if (number !== MESSAGES.fileId) return;
      const type = values[FIELDS.fileType] ?? FILE_TYPES.activity;
      if (type !== FILE_TYPES.activity)
        refuse(type === FILE_TYPES.course ? 'noTimes' : 'notActivity');
    }
  }
}

function messagesOf(piece: Uint8Array): FitRawMessage[] {
  try {
    return readFitMessages(piece).messages;
  } catch {
    return refuse('damaged');
  }
}

/** A FIT activity, as watches write it. Reading ends as soon as the file shows that it is not wanted. */
export async function readFit(content: Content, onlySkiing: boolean, step: Step): Promise<Log> {
  const cutter = new FitCutter(Object.values(MESSAGES));
  const reader = new FitReader(onlySkiing);
  await readChunks(content, MAX_TRACK_BYTES, step, async bytes => {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      await step(0);
      const piece = cutter.cut(bytes.subarray(at, at + PIECE_BYTES));
      if (piece) for (const message of messagesOf(piece)) reader.take(message);
    }
  });
  cutter.end();
  const { log, sessions } = reader;
  if (onlySkiing && sessions.length > 0 && sessions.every(Boolean)) refuse('otherSport');
  return log;
}
