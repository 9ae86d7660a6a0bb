import type { Sample } from '~/model/sample';

import { TraceError, traceText } from './traceBytes';

const MOTION = { fields: ['t', 'x', 'y', 'z'], needed: 4 };
/** Each stream's fields. A sample that lacks one of the first `needed` tells nothing. */
const STREAMS = new Map<unknown, { fields: string[]; needed: number }>([
  ['accel', MOTION],
  ['gyro', MOTION],
  ['baro', { fields: ['t', 'hPa'], needed: 2 }],
  [
    'fix',
    { fields: ['t', 'lat', 'lon', 'altitudeM', 'speedMs', 'accuracyM', 'bearingDeg'], needed: 3 },
  ],
]);
/** Leaves room for any time zone before ISO 8601 needs a fifth digit. */
const LATEST_T = Date.UTC(9999, 0);
/** The years 2001 to 2286, were `t` in seconds. */
const EPOCH_SECONDS = { from: 1e9, to: 1e10 };
const QUOTED_LENGTH = 40;

/** As JSON, so that a file's control characters never reach a terminal. */
function quoted(value: unknown): string {
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return JSON.stringify(value.slice(0, QUOTED_LENGTH));
  return typeof value === 'object' && value !== null ? 'a list or an object' : String(value);
}

function parsed(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** `null` for a sample whose reading is unknown. */
function readLine(line: string, number: number): Sample | null {
  const wrong = (cause: string) => new TraceError(`line ${number}: ${cause}`);
  const row = parsed(line);
  if (!Array.isArray(row)) throw wrong(`expected one JSON array, not ${quoted(line)}`);
  const stream = STREAMS.get(row[0]);
  if (!stream) {
    throw wrong(`the stream must be accel, gyro, baro or fix, not ${quoted(row[0])}`);
  }
  const { fields, needed } = stream;
  if (row.length !== fields.length + 1) {
    throw wrong(`${row[0]} takes ${fields.join(', ')}, but ${row.length - 1} values follow`);
  }
  const t: unknown = row[1];
  if (typeof t !== 'number' || t < 0 || t > LATEST_T) {
    throw wrong(`t must be a time in epoch milliseconds, not ${quoted(t)}`);
  }
  row[1] = Math.round(t);

  let known = true;
  for (let i = 2; i < row.length; i++) {
    if (row[i] === null) known &&= i > needed;
    else if (!Number.isFinite(row[i])) {
      throw wrong(`${fields[i - 1]} must be a number or null, not ${quoted(row[i])}`);
    }
  }
  return known ? (row as unknown as Sample) : null;
}

/** Read as milliseconds, such a trace would be an impossibly dense burst in 1970. */
function isInSeconds(samples: Sample[]): boolean {
  const [first, last] = [samples[0]![1], samples[samples.length - 1]![1]];
  return first >= EPOCH_SECONDS.from && last < EPOCH_SECONDS.to && samples.length > last - first;
}

/** The samples of a `.trace.jsonl` file or of its `.gz`, in time order. Throws `TraceError`. */
export function readTrace(bytes: Uint8Array): Sample[] {
  const samples: Sample[] = [];
  const lines = /[^\r\n]+|\r\n?|\n/g;
  const text = traceText(bytes);
  let number = 1;
  for (const [match] of text.matchAll(lines)) {
    if (match[0] === '\n' || match[0] === '\r') number++;
    else if (match.trim()) {
      const sample = readLine(match.trim(), number);
      if (sample) samples.push(sample);
    }
  }
  if (samples.length === 0) throw new TraceError('it has no samples');
  samples.sort((a, b) => a[1] - b[1]);
  if (isInSeconds(samples)) throw new TraceError('t is in seconds; it must be in milliseconds');
  return samples;
}
