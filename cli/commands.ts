import { readFileSync } from 'node:fs';
import { getSystemErrorMap } from 'node:util';

import { type ExportFormat, exportRun } from '~/formats/export';
import { runToJson } from '~/formats/json';
import { readTrace } from '~/formats/trace';
import { looksLikeTrace } from '~/formats/traceBytes';
import { replay, type ReplayOptions } from '~/lib/replay/replay';
import { importGpx } from '~/lib/transfer/importGpx';
import type { RunRecord } from '~/model/run';
import { SCENARIOS } from '~/sim/scenarios';
import { DEFAULT_START_T } from '~/sim/simulate';
import { deviceOffsetMin } from '~/util/time';

import { BUILT_IN, type ExportOptions, type Source, UsageError } from './arguments';
import { print, printError } from './output';
import { summary } from './summary';

const BUILT_IN_NAME = '(simulated run)';

function bytesOf(file: string): Uint8Array {
  try {
    return readFileSync(file);
  } catch (error) {
    const { errno = 0, message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open the file: ${getSystemErrorMap().get(errno)?.[1] ?? message}`);
  }
}

export async function replayFile(file: Source, options: ReplayOptions): Promise<RunRecord[]> {
  if (file !== BUILT_IN) return replay(readTrace(bytesOf(file)), options);
  const scenario = options.indoorDropM ? SCENARIOS.indoorLaps : SCENARIOS.carver;
  return replay(scenario(DEFAULT_START_T), options);
}

export async function importFile(file: string): Promise<RunRecord[]> {
  return [importGpx(bytesOf(file), deviceOffsetMin)];
}

/** Prints each file's runs or its error, in order. False when any failed. */
export async function reportEach<File extends Source>(
  files: File[],
  runsOf: (file: File) => Promise<RunRecord[]>,
): Promise<boolean> {
  const readable = process.stdout.isTTY;
  let ok = true;
  for (const source of files) {
    const file = source ?? BUILT_IN_NAME;
    try {
      const records = await runsOf(source);
      if (readable) await print(summary(file, records));
      else await print(`${JSON.stringify({ file, runs: records.map(runToJson) })}\n`);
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
  if (length === 0) throw new Error('The trace gives no run to export.');
  if (length > 1 && number === undefined) {
    throw new UsageError(`The trace gives ${length} runs: choose one with --run 1 to ${length}.`);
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
  const bytes = bytesOf(file);
  const isTrace = looksLikeTrace(bytes);
  if (!isTrace && Object.keys(options).length > 0) {
    throw new UsageError('--indoor and --bpm are for a trace, and this file is none.');
  }
  const records = isTrace
    ? await replay(readTrace(bytes), options)
    : [importGpx(bytes, deviceOffsetMin)];
  for (const chunk of exportRun(chosen(records, run), null, format).chunks) await print(chunk);
}
