import type { Source as Bytes } from '~/formats/content';
import { type ExportFormat, exportRun } from '~/formats/export';
import { runToJson } from '~/formats/json';
import { readTrace } from '~/formats/trace';
import { checkTraceSize, looksLikeTrace } from '~/formats/traceBytes';
import { replay, type ReplayOptions } from '~/lib/replay/replay';
import { createArchive } from '~/lib/storage/archive';
import { createMemoryStore } from '~/lib/storage/memoryStore';
import type { Archive } from '~/lib/storage/types';
import { importFiles } from '~/lib/transfer/importFiles';
import { Pace } from '~/lib/transfer/job';
import type { ImportReport } from '~/lib/transfer/report';
import type { RunRecord } from '~/model/run';
import { SCENARIOS } from '~/sim/scenarios';
import { DEFAULT_START_T } from '~/sim/simulate';
import { deviceOffsetMin } from '~/util/time';

import { BUILT_IN, type ExportOptions, type Source, UsageError } from './arguments';
import { withFile } from './files';
import { print, printError } from './output';
import { summary } from './summary';

const BUILT_IN_NAME = '(simulated run)';

interface Result extends Partial<Pick<ImportReport, 'duplicates' | 'leftOut' | 'failures'>> {
  /** Oldest first. */
  records: RunRecord[];
  /** Where an import has put them. */
  archive?: Archive;
}

async function replayBytes(bytes: Bytes, options: ReplayOptions): Promise<Result> {
  checkTraceSize(bytes.size);
  return { records: await replay(readTrace(await bytes.read(0, bytes.size)), options) };
}

export async function replayFile(file: Source, options: ReplayOptions): Promise<Result> {
  if (file !== BUILT_IN) return withFile(file, bytes => replayBytes(bytes, options));
  const scenario = options.indoorDropM ? SCENARIOS.indoorLaps : SCENARIOS.carver;
  return { records: await replay(scenario(DEFAULT_START_T), options) };
}

async function importBytes(name: string, bytes: Bytes): Promise<Result> {
  const archive = createArchive(createMemoryStore());
  const pace = new Pace({ onProgress() {}, signal: new AbortController().signal });
  const picked = { name, open: async () => bytes, discard() {} };
  const report = await importFiles(archive, [picked], deviceOffsetMin, pace);
  const runs = report.added.toSorted((a, b) => a.startedAt - b.startedAt);
  return { ...report, archive, records: await Promise.all(runs.map(({ id }) => archive.read(id))) };
}

export function importFile(file: string): Promise<Result> {
  return withFile(file, bytes => importBytes(file, bytes));
}

/** A file that gave no run fails as a whole, with its first failure. */
function errorOf(file: string, { records, failures: [first] = [] }: Result): string | undefined {
  if (!first || records.length > 0) return undefined;
  const within = first.file.slice(file.length + 1);
  return first.error.message + (within && ` in ${within}`);
}

async function printJson(file: string, result: Result): Promise<void> {
  const { records, duplicates, leftOut, failures = [] } = result;
  const error = errorOf(file, result);
  const listed = failures.some(failure => failure.file !== file || !error);
  const head = JSON.stringify({
    file,
    error,
    duplicates: duplicates || undefined,
    leftOut: leftOut || undefined,
    failures: listed ? failures.map(one => ({ ...one, error: one.error.message })) : undefined,
  });
  if (error) return print(`${head}\n`);
  // A run at a time, since several seasons are longer than a string can be.
  await print(`${head.slice(0, -1)},"runs":[`);
  for (const [i, record] of records.entries()) {
    await print((i > 0 ? ',' : '') + JSON.stringify(runToJson(record)));
  }
  await print(']}\n');
}

async function printReadable(file: string, result: Result): Promise<void> {
  const { records, duplicates, leftOut, failures = [] } = result;
  if (!errorOf(file, result)) await print(summary(file, records));
  if (duplicates) await print(`  Already there: ${duplicates}\n`);
  if (leftOut) await print(`  Left out as other sports: ${leftOut}\n`);
  for (const failure of failures) printError(`${failure.file}: ${failure.error.message}`);
}

/** Prints each file's runs or its error, in order. False when any failed, or anything in one. */
export async function reportEach<File extends Source>(
  files: File[],
  resultOf: (file: File) => Promise<Result>,
): Promise<boolean> {
  const readable = process.stdout.isTTY;
  let ok = true;
  for (const source of files) {
    const file = source ?? BUILT_IN_NAME;
    try {
      const result = await resultOf(source);
      if (result.failures?.length) ok = false;
      await (readable ? printReadable : printJson)(file, result);
    } catch (error) {
      const { message } = error as Error;
      ok = false;
      if (readable) printError(`${file}: ${message}`);
      else await print(`${JSON.stringify({ file, error: message })}\n`);
    }
  }
  return ok;
}

function chosen(records: RunRecord[], number: number | undefined): RunRecord {
  const { length } = records;
  if (length === 0) throw new Error('The file gives no run to export.');
  if (length > 1 && number === undefined) {
    throw new UsageError(`The file gives ${length} runs: choose one with --run 1 to ${length}.`);
  }
  const record = records[(number ?? 1) - 1];
  if (!record) throw new UsageError(`There is no run ${number}: the last is ${length}.`);
  return record;
}

export async function exportFile(
  file: string,
  format: ExportFormat,
  { run, ...options }: ExportOptions,
): Promise<void> {
  const result = await withFile(file, async bytes => {
    if (await looksLikeTrace(bytes)) return replayBytes(bytes, options);
    if (Object.keys(options).length > 0) {
      throw new UsageError('--indoor and --bpm are for a trace, and this file is none.');
    }
    return importBytes(file, bytes);
  });
  const error = errorOf(file, result);
  if (error) throw new Error(error);
  const record = chosen(result.records, run);
  const { sessionId } = record.run;
  const lesson = sessionId === null ? null : await result.archive?.session(sessionId);
  const labels = await result.archive?.labelsOf(record);
  const { chunks } = exportRun(record, lesson?.session ?? null, format, labels);
  for (const chunk of chunks) await print(chunk);
}
