// The output of `replay` and `import`: JSON lines for a pipe, and a summary for a terminal.
import { runJsonChunks } from '~/formats/json';
import { surroundingsIn } from '~/lib/transfer/surroundings';

import { print, printError } from './output';
import { errorOf, type Result } from './results';
import { summary } from './summary';

async function* numberedRuns({ runs, archive }: Result) {
  const surroundingsOf = surroundingsIn(archive);
  for (const [index, read] of runs.entries()) {
    const record = await read();
    yield { record, index, ...(await surroundingsOf(record.run)) };
  }
}

export function printFailures({ failures }: Result): void {
  for (const { file, error } of failures) printError(`${file}: ${error.message}`);
}

async function printJson(file: string, result: Result): Promise<void> {
  const { duplicates, leftOut, failures } = result;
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
  await print(`${head.slice(0, -1)},"runs":[`);
  for await (const { record, index, firstDescent } of numberedRuns(result)) {
    if (index > 0) await print(',');
    for (const chunk of runJsonChunks(record, firstDescent, '')) await print(chunk);
  }
  await print(']}\n');
}

async function printReadable(file: string, result: Result): Promise<void> {
  const { runs, duplicates, leftOut } = result;
  if (!errorOf(file, result)) await print(`${file}\n${runs.length > 0 ? '' : '  No runs.\n'}`);
  for await (const { record, index, firstDescent } of numberedRuns(result)) {
    await print(summary(record, index + 1, firstDescent));
  }
  if (duplicates) await print(`  Already there: ${duplicates}\n`);
  if (leftOut) await print(`  Left out as other sports: ${leftOut}\n`);
  printFailures(result);
}

/** Prints each file's runs or its error, in order. False when any failed, or anything in one. */
export async function reportEach(
  files: string[],
  resultOf: (file: string) => Promise<Result>,
): Promise<boolean> {
  const readable = process.stdout.isTTY;
  let ok = true;
  for (const file of files) {
    try {
      const result = await resultOf(file);
      if (result.failures.length > 0) ok = false;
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
