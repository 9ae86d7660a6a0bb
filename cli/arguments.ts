import { parseArgs } from 'node:util';

import { EXPORT_FORMATS, type ExportFormat } from '~/formats/export';
import type { ReplayOptions } from '~/lib/replay/replay';
import { MAX_BPM, MIN_BPM, parseBpm } from '~/lib/rhythm/tapTempo';

export const HELP = `Scores ski runs with the engine of the Offline Ski Coach app.

Usage:
  ski-coach replay [--indoor DROP_M] [--bpm N] [FILE...]
      Records each trace (.trace.jsonl, or .gz of it) as the app would, from one Start.
      With no file, a simulated run.
  ski-coach import FILE...
      Imports each file as the app would: GPX, TCX, FIT, Slopes, Ski Tracks or the app's JSON,
      also gzipped or in a zip.
  ski-coach export --format ${EXPORT_FORMATS.join('|')} [--run N] FILE
      Replays or imports FILE, and prints the file that the app would share.
      For a trace it also takes --indoor and --bpm.

Options:
  --indoor DROP_M  Count laps in a hall with this drop, in metres
  --bpm N          Score rhythm against music of this tempo, ${MIN_BPM} to ${MAX_BPM}
  --run N          Which run to export, where a file gives several; the first is 1
  -h, --help       Show this help
  -v, --version    Show the version

Piped, replay and import print one line of JSON a file; on a terminal, a summary.
The exit status is 1 when a file failed, and 2 for a mistake in the call.
`;

export type ExportOptions = ReplayOptions & { run?: number };

type Command =
  | { name: 'help' | 'version' }
  | { name: 'replay'; files: string[]; options: ReplayOptions }
  | { name: 'import'; files: string[] }
  | { name: 'export'; file: string; format: ExportFormat; options: ExportOptions };

export class UsageError extends Error {}

const OPTIONS = {
  indoor: { type: 'string' },
  bpm: { type: 'string' },
  format: { type: 'string' },
  run: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
} as const;

function refuse(message: string): never {
  throw new UsageError(message);
}

function split(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    return refuse((error as Error).message);
  }
}

function numbers({ indoor, bpm, run }: ReturnType<typeof split>['values']): ExportOptions {
  const options: ExportOptions = {};
  if (indoor !== undefined) {
    options.indoorDropM = Number(indoor);
    if (!(options.indoorDropM > 0 && options.indoorDropM < Infinity)) {
      refuse(`--indoor takes the hall's drop in metres, not "${indoor}".`);
    }
  }
  if (bpm !== undefined) {
    options.bpm = parseBpm(bpm) ?? refuse(`--bpm takes ${MIN_BPM} to ${MAX_BPM}, not "${bpm}".`);
  }
  if (run !== undefined) {
    options.run = /^[1-9]\d*$/.test(run) ? +run : refuse(`--run counts from 1, not "${run}".`);
  }
  return options;
}

export function parseCommand(args: string[]): Command {
  const { values, positionals } = split(args);
  const [name, ...files] = positionals;
  if (values.help || name === 'help') return { name: 'help' };
  if (values.version) return { name: 'version' };
  const takesOnly = (...allowed: string[]) => {
    const other = Object.keys(values).find(option => !allowed.includes(option));
    if (other) refuse(`${name} does not take --${other}.`);
  };

  switch (name) {
    case 'replay':
      takesOnly('indoor', 'bpm');
      return { name, files, options: numbers(values) };
    case 'import':
      takesOnly();
      return files.length > 0
        ? { name, files }
        : refuse('import needs a GPX file, or another to import.');
    case 'export': {
      const format =
        EXPORT_FORMATS.find(known => known === values.format) ??
        refuse(`export needs --format with one of ${EXPORT_FORMATS.join(', ')}.`);
      if (files.length !== 1) refuse('export takes exactly one file.');
      return { name, file: files[0]!, format, options: numbers(values) };
    }
    default:
      return refuse(
        `${name ? `There is no command "${name}"` : 'No command given'}: use replay, import or export.`,
      );
  }
}
