import type { Content } from './content';
import { refuse } from './errors';
import { MAX_JSON_BYTES } from './limits';
import { type RunFile, RunJsonReader } from './readJson';
import { span, type Step, stepThrough } from './step';
import { readText } from './text';

/** The JSON export of one run, as it streams in. */
export async function readBackup(content: Content, step: Step): Promise<RunFile> {
  const reader = new RunJsonReader();
  await readText(content, { maxBytes: MAX_JSON_BYTES }, span(step, 0, 0.5), text =>
    reader.write(text),
  );
  return (await stepThrough(reader.end(), span(step, 0.5, 1))) ?? refuse('notGpx');
}
