import type { FileError } from '~/formats/errors';
import type { Run } from '~/model/run';

export interface ImportedDay {
  day: number;
  /** Whether the import has added to it. */
  changed: boolean;
}

export interface Failure {
  /** The picked file's name, and the way to the file within it. */
  file: string;
  error: FileError;
}

export interface ImportReport {
  added: Run[];
  /** Runs that were stored already, wholly or in part, and are left as they were. */
  duplicates: number;
  /** Damaged runs to which a file has added. */
  repaired: number;
  /** New pupils who have no run yet. */
  pupils: number;
  /** Activities of other sports. */
  leftOut: number;
  failures: Failure[];
  /** Of all those runs, newest first. */
  days: ImportedDay[];
}

export function emptyReport(): ImportReport {
  return { added: [], duplicates: 0, repaired: 0, pupils: 0, leftOut: 0, failures: [], days: [] };
}

/** The one day that a report is about, if it has nothing else to say. */
export function onlyDayOf({ days, duplicates, repaired, pupils, leftOut, failures }: ImportReport) {
  const isPlain = duplicates + repaired + pupils + leftOut + failures.length === 0;
  return isPlain && days.length === 1 ? days[0]!.day : null;
}
