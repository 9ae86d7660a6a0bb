// Each command resolves to false when a file failed, or anything within one.
import type { ExportFormat } from '~/formats/export';
import { looksLikeTrace, readTrace } from '~/formats/readTrace';
import type { ReplayOptions } from '~/lib/replay/replay';
import { fileOf } from '~/lib/transfer/exportRuns';
import { SCENARIOS } from '~/sim/scenarios';
import { DEFAULT_START_T } from '~/sim/simulate';

import { type ExportOptions, UsageError } from './arguments';
import { withFile } from './files';
import { print } from './output';
import { printFailures, reportEach } from './report';
import { errorOf, imported, replayed } from './results';

export function replayFiles(files: string[], options: ReplayOptions): Promise<boolean> {
  if (files.length > 0) {
    return reportEach(files, async file => replayed(await withFile(file, readTrace), options));
  }
  const scenario = options.indoorDropM ? SCENARIOS.indoorLaps : SCENARIOS.carver;
  return reportEach(['(simulated run)'], () => replayed(scenario(DEFAULT_START_T), options));
}

export function importFiles(files: string[]): Promise<boolean> {
  return reportEach(files, file => withFile(file, source => imported(file, source)));
}

function chosen<T>(runs: T[], number: number | undefined): T {
  const { length } = runs;
  if (length === 0) throw new Error('The file gives no run to export.');
  if (length > 1 && number === undefined) {
    throw new UsageError(`The file gives ${length} runs: choose one with --run 1 to ${length}.`);
  }
  const run = runs[(number ?? 1) - 1];
  if (!run) throw new UsageError(`There is no run ${number}: the last is ${length}.`);
  return run;
}

export async function exportFile(
  file: string,
  format: ExportFormat,
  { run, ...options }: ExportOptions,
): Promise<boolean> {
  const result = await withFile(file, async source => {
    if (await looksLikeTrace(source)) return replayed(await readTrace(source), options);
    if (Object.keys(options).length > 0) {
      throw new UsageError('--indoor and --bpm are for a trace, and this file is none.');
    }
    return imported(file, source);
  });
  const error = errorOf(file, result);
  if (error) throw new Error(error);
  printFailures(result);
  const { chunks } = await fileOf(result.archive, await chosen(result.runs, run)(), format);
  for (const chunk of chunks) await print(chunk);
  return result.failures.length === 0;
}
