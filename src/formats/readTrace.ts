import type { Sample } from '~/model/sample';

import { contentOf, peek, type Source } from './content';
import { FileError, type FileErrorReason } from './errors';
import { MAX_TRACE_BYTES, MB } from './limits';
import { firstCharacter, jsonOrUndefined, readText } from './text';
import { Trace } from './traceSamples';
import { Allowance, gunzipped, isGzip } from './unpack/inflate';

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
const LINE_END = /\r\n?|\n/;
const MAX_LINE_CHARS = 64 * 1024;
const FILE_CAUSES: Partial<Record<FileErrorReason, string>> = {
  tooLarge: `it is larger than ${MAX_TRACE_BYTES / MB} MB`,
  runaway: 'the .gz file unpacks to far more than any trace would',
};

export class TraceError extends Error {
  constructor(cause: string) {
    super(`Unreadable trace: ${cause}`);
    this.name = 'TraceError';
  }
}

/** As JSON, so that a file's control characters never reach a terminal. */
function quoted(value: unknown): string {
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return JSON.stringify(value.slice(0, QUOTED_LENGTH));
  return typeof value === 'object' && value !== null ? 'a list or an object' : String(value);
}

/** `null` for a sample whose reading is unknown. */
function readLine(line: string, number: number): Sample | null {
  const wrong = (cause: string) => new TraceError(`line ${number}: ${cause}`);
  const row = jsonOrUndefined(line);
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
function isInSeconds({ startT, endT, length }: Trace): boolean {
  return startT >= EPOCH_SECONDS.from && endT < EPOCH_SECONDS.to && length > endT - startT;
}

async function unpacked(source: Source) {
  const content = await peek(contentOf(source));
  return isGzip(content.head) ? peek(gunzipped(content, new Allowance(source.size))) : content;
}

async function readLines(source: Source, take: (line: string) => void): Promise<void> {
  let rest = '';
  const noPause = async () => {};
  await readText(await unpacked(source), { maxBytes: MAX_TRACE_BYTES }, noPause, chunk => {
    const text = rest + chunk;
    // The next chunk may begin with the other half of a CRLF.
    const end = text.endsWith('\r') ? text.length - 1 : text.length;
    const lines = text.slice(0, end).split(LINE_END);
    rest = lines.pop()!.trimStart() + text.slice(end);
    for (const line of lines) take(line);
    if (rest.length > MAX_LINE_CHARS) throw new TraceError('it is not one sample a line');
  });
  take(rest);
}

/** A `.trace.jsonl` file, or its `.gz`. Rejects with `TraceError`. */
export async function readTrace(source: Source): Promise<Trace> {
  const trace = new Trace();
  let number = 0;
  await readLines(source, line => {
    number++;
    const text = line.trim();
    const sample = text && readLine(text, number);
    if (sample) trace.add(sample);
  }).catch((error: unknown) => {
    if (!(error instanceof FileError)) throw error;
    throw new TraceError(FILE_CAUSES[error.reason] ?? 'the .gz file is damaged or cut short');
  });
  if (trace.length === 0) throw new TraceError('it has no samples');
  if (isInSeconds(trace)) throw new TraceError('t is in seconds; it must be in milliseconds');
  return trace;
}

/** Tells a trace from a file to import by its first bytes, gzipped or not, whatever its name. */
export async function looksLikeTrace(source: Source): Promise<boolean> {
  return firstCharacter((await unpacked(source)).head) === '[';
}
