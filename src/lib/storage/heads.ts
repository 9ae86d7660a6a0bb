// A saved run is a head and its detail. It exists from the one write of its head, which follows the
// detail. A spare copy stands in for a head that cannot be read.
import { upgradeSummary } from '~/engine/run/upgrade';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { Correction, Run, RunRecord } from '~/model/run';

import type { Digest } from './digest';
import { headKey, RECORDING, spareHeadKey } from './keys';
import { erase, ifDamaged, read, write } from './values';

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

export type FoundHead = Head | null | 'damaged';

export const usable = (found: FoundHead) => (found === 'damaged' ? null : found);

/** The head of a damaged recording, which stays as it was left and is read afresh each time. */
export const isPinned = (found: FoundHead) => usable(found)?.generation === RECORDING;

export function summaryOf(head: Head): Run {
  return head.segments === undefined ? upgradeSummary(head.run) : head.run;
}

/** A run counts toward the limit of the day it was recorded on, wherever a trim has moved it. */
export const recordedOf = (head: Head): Run => head.corrected?.original.run ?? summaryOf(head);

const listingOf = (head: Head): Listing => ({ run: summaryOf(head), digest: head.digest });

export async function findHead(store: KeyValueStore, id: string): Promise<FoundHead> {
  const head = await ifDamaged(read<Head>(store, headKey(id)), 'damaged');
  if (usable(head)) return head;
  return (await ifDamaged(read<Head>(store, spareHeadKey(id)), 'damaged')) ?? head;
}

/** `null` for a run that is missing or damaged. */
export async function readListing(store: KeyValueStore, id: string): Promise<Listing | null> {
  const head = usable(await findHead(store, id));
  return head && listingOf(head);
}

export async function readSummary(store: KeyValueStore, id: string): Promise<Run | null> {
  return (await readListing(store, id))?.run ?? null;
}

export async function writeHead(store: KeyValueStore, head: Head): Promise<void> {
  await write(store, headKey(head.run.id), head);
  // The run is whole without it.
  await write(store, spareHeadKey(head.run.id), head).catch(() => {});
}

export function eraseHead(store: KeyValueStore, id: string): Promise<void> {
  return erase(store, [spareHeadKey(id), headKey(id)]);
}

/** Puts `head` in the place of `found`, which a failure leaves. */
export async function replaceHead(
  store: KeyValueStore,
  head: Head,
  found: FoundHead,
): Promise<void> {
  const { id } = head.run;
  try {
    // A spare must not outlive the detail that it points to.
    if (found) await erase(store, [spareHeadKey(id)]);
    await writeHead(store, head);
  } catch (error) {
    // iOS answers reads from memory, and there a write takes effect even when the disk refuses it.
    if (!found) await eraseHead(store, id);
    else if (found !== 'damaged') await writeHead(store, found).catch(() => {});
    throw error;
  }
}
