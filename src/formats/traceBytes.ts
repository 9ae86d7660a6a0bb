// From a trace file's bytes to its text.
import { contentOf, peek, type Source } from './content';
import { decodeText, firstCharacter } from './text';
import { Allowance, gunzipped, Inflater, isGzip } from './unpack/inflate';

/** About ten hours of every stream at the app's own rates. */
const MAX_TRACE_MB = 256;
export const MAX_TRACE_BYTES = MAX_TRACE_MB * 2 ** 20;

export class TraceError extends Error {
  constructor(cause: string) {
    super(`Unreadable trace: ${cause}`);
    this.name = 'TraceError';
  }
}

/** Throws for a file that is too large, so that a caller need not load it first. */
export function checkTraceSize(size: number): void {
  if (size > MAX_TRACE_BYTES) throw new TraceError(`it is larger than ${MAX_TRACE_MB} MB`);
}

function gunzip(packed: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const inflater = new Inflater('gzip');
  try {
    for (const chunk of inflater.push(packed)) {
      checkTraceSize((size += chunk.length));
      chunks.push(chunk);
    }
    inflater.end();
  } catch (error) {
    if (error instanceof TraceError) throw error;
    throw new TraceError('the .gz file is damaged or cut short');
  }
  const whole = new Uint8Array(size);
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}

export function traceText(bytes: Uint8Array): string {
  checkTraceSize(bytes.length);
  return decodeText(isGzip(bytes) ? gunzip(bytes) : bytes);
}

/** Tells a trace from a file to import by its first bytes, gzipped or not, whatever its name. */
export async function looksLikeTrace(source: Source): Promise<boolean> {
  let content = await peek(contentOf(source));
  if (isGzip(content.head)) content = await peek(gunzipped(content, new Allowance(source.size)));
  return firstCharacter(content.head) === '[';
}
