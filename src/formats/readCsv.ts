import { parse } from 'papaparse';

import type { Content } from './content';
import { refuse } from './errors';
import { MAX_TRACK_BYTES } from './limits';
import type { Step } from './step';
import { readText } from './text';

/** With the chunk that follows it. */
const MAX_ROW_CHARS = 128 * 1024;

/** The end of the last whole row: a line break within quotes ends none. */
function rowsEnd(text: string): number {
  let at = 0;
  let end = 0;
  for (const [i, piece] of text.split('"').entries()) {
    const last = i % 2 === 0 ? piece.lastIndexOf('\n') : -1;
    if (last >= 0) end = at + last + 1;
    at += piece.length + 1;
  }
  return end;
}

/** Streams the rows of a CSV file, blank ones aside. Its first line shows the delimiter. */
export async function readCsv(
  content: Content,
  step: Step,
  take: (cells: string[]) => void,
): Promise<void> {
  let pending = '';
  let delimiter: string | undefined;
  function takeRows(end: number): void {
    const text = pending.slice(0, end);
    pending = pending.slice(end);
    delimiter ??= /^[^\n";|\t]*([;|\t])/.exec(text)?.[1] ?? ',';
    const { data } = parse<string[]>(text, { delimiter, newline: '\n', skipEmptyLines: true });
    for (const cells of data) take(cells);
  }

  await readText(content, { maxBytes: MAX_TRACK_BYTES }, step, text => {
    pending += text.replaceAll('\r', '\n');
    if (pending.length > MAX_ROW_CHARS) refuse('damaged');
    const end = rowsEnd(pending);
    if (end > 0) takeRows(end);
  });
  takeRows(pending.length);
}
