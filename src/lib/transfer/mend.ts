// Fills the holes of a stored run from a backup, which may have holes of its own.
import { sum } from 'd3-array';

import { withCorrection } from '~/engine/run/correct';
import { CorrectionError } from '~/engine/run/correctParts';
import { endOf, startOf } from '~/engine/run/holes';
import { contradiction, segmentContradiction } from '~/formats/contradictions';
import {
  endOfRun,
  type Hole,
  originalOf,
  type RunRecord,
  type TrackPoint,
  type Turn,
} from '~/model/run';
import { SECOND_MS } from '~/util/time';

/** The holes of neighbouring chunks overlap between two points, where nothing is missing. */
const LEAST_HOLE_MS = 2 * SECOND_MS;

const holesIn = ({ holes = [] }: RunRecord, list: Hole['lost']) =>
  holes.filter(({ lost }) => lost === list);
const coveredMs = ({ segments }: RunRecord) => sum(segments, ({ startT, endT }) => endT - startT);
const lacksSummary = (record: RunRecord) => holesIn(record, 'summary').length > 0;

/** The rows at a hole's edges are taken too, since the one after it is marked as such. */
function filled<Row extends TrackPoint | Turn>(rows: Row[], holes: Hole[], source: Row[]): Row[] {
  const found = source.filter(row =>
    holes.some(({ startT, endT }) => endOf(row) >= startT && startOf(row) <= endT),
  );
  const starts = new Set(found.map(startOf));
  return [...rows.filter(row => !starts.has(startOf(row))), ...found].sort(
    (a, b) => startOf(a) - startOf(b),
  );
}

function inBoth(a: RunRecord, b: RunRecord, lost: Hole['lost']): Hole[] {
  return holesIn(a, lost)
    .flatMap(one =>
      holesIn(b, lost).map(other => ({
        lost,
        startT: Math.max(one.startT, other.startT),
        endT: Math.min(one.endT, other.endT),
      })),
    )
    .filter(({ startT, endT }) => endT - startT >= LEAST_HOLE_MS);
}

function merged(base: RunRecord, other: RunRecord): RunRecord {
  const { run, falls } = base;
  const points = filled(base.points, holesIn(base, 'points'), other.points);
  const turns = filled(base.turns, holesIn(base, 'turns'), other.turns);
  // Descents are measured whole, so two lists of segments are never mixed.
  const segmented = coveredMs(other) > coveredMs(base) ? other : base;
  const record = { run, segments: segmented.segments, points, turns, falls };
  const holes = [
    ...inBoth(base, other, 'summary'),
    ...inBoth(base, other, 'points'),
    ...(turns.length < run.turnCount ? inBoth(base, other, 'turns') : []),
    ...holesIn(segmented, 'segments'),
  ];
  const whole = holes.length === 0 && !contradiction(record, null) && !segmentContradiction(record);
  return whole ? record : { ...record, holes };
}

function asRecorded(stored: RunRecord, backup: RunRecord): RunRecord | null {
  const saysMore = lacksSummary(stored)
    ? !lacksSummary(backup)
    : !lacksSummary(backup) && endOfRun(backup.run) > endOfRun(stored.run);
  const record = !backup.holes
    ? backup
    : saysMore
      ? merged(backup, stored)
      : merged(stored, backup);
  const gains =
    !backup.holes ||
    saysMore ||
    record.points.length > stored.points.length ||
    record.turns.length > stored.turns.length ||
    coveredMs(record) > coveredMs(stored);
  if (!gains) return null;
  // A fall may have been answered since the backup was made.
  const falls = record.falls.map(fall => stored.falls.find(({ id }) => id === fall.id) ?? fall);
  const { countsTowardLimit } = stored.run;
  // And the run may have been moved.
  const { sessionId } = (lacksSummary(stored) ? record : stored).run;
  return { ...record, run: { ...record.run, countsTowardLimit, sessionId }, falls };
}

/**
 * The damaged run with all that the backup adds. `null` when it adds nothing. It is the run as
 * recorded that is mended, and then the phone's own corrections are made again.
 */
export function mend(stored: RunRecord, backup: RunRecord): RunRecord | null {
  const own = originalOf(stored);
  const original = own.holes ? asRecorded(own, originalOf(backup)) : own;
  // Corrections are stored with the summary.
  const corrections = (lacksSummary(stored) ? backup : stored).corrected?.corrections;
  if (!original || !corrections) return original;
  if (original.holes) {
    return stored.corrected ? { ...stored, corrected: { original, corrections } } : original;
  }
  try {
    return corrections.reduce(withCorrection, original);
  } catch (error) {
    // A file analysed anew may end a moment earlier than the run that was corrected.
    if (error instanceof CorrectionError) return original;
    throw error;
  }
}
