// A saved run is a head and its detail. It exists from the one write of its head, which follows the
// detail.
import { upgradeSummary } from '~/engine/run/upgrade';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { Correction, Run, RunRecord } from '~/model/run';

import { headKey, RECORDING } from '../keys';
import { findSpared, type Found, readSpared, usable, writeSpared } from '../spared';
import type { Digest } from './digest';

/**
 * `points`, `turns` and `segments` count the rows of the detail. `holes` are those that the run came
 * with, from a backup. Format 1 has no segments.
 */
export type Contents = Pick<RunRecord, 'holes'> & { points: number; turns: number } & (
    { run: Run; segments: number } | { run: FirstReleaseRun; segments?: undefined }
  );

export type Head = Contents &
  Pick<RunRecord, 'falls'> & {
    generation: number;
    /** Absent in format 1 and from a pinned head, as is the next. */
    digest?: Digest;
    /** The time of the first point of each chunk. */
    chunkTs?: number[];
    corrected?: { original: Contents & { run: Run }; corrections: Correction[] };
  };

/** A run as lists take it. */
export interface Listing {
  run: Run;
  digest?: Digest;
}

export type FoundHead = Found<Head>;

/** The head of a damaged recording, which stays as it was left and is read afresh each time. */
export const isPinned = (found: FoundHead) => usable(found)?.generation === RECORDING;

export function summaryOf(head: Head): Run {
  return head.segments === undefined ? upgradeSummary(head.run) : head.run;
}

/** A run counts toward the limit of the day it was recorded on, wherever a trim has moved it. */
export const recordedOf = (head: Head): Run => head.corrected?.original.run ?? summaryOf(head);

export const findHead = (store: KeyValueStore, id: string) => findSpared<Head>(store, headKey(id));

/** `null` for a run that is missing or damaged. */
export const readHead = (store: KeyValueStore, id: string) => readSpared<Head>(store, headKey(id));

export async function readListing(store: KeyValueStore, id: string): Promise<Listing | null> {
  const head = await readHead(store, id);
  return head && { run: summaryOf(head), digest: head.digest };
}

export async function readSummary(store: KeyValueStore, id: string): Promise<Run | null> {
  return (await readListing(store, id))?.run ?? null;
}

/** A failure leaves the one before. */
export function writeHead(store: KeyValueStore, head: Head): Promise<void> {
  return writeSpared(store, headKey(head.run.id), head);
}
