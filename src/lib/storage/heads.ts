// A saved run is a head and its detail. It exists from the one write of its head, which comes last.
import { upgradeSummary } from '~/engine/run/upgrade';
import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import type { FirstReleaseRun } from '~/model/firstRelease';
import type { FallEvent, Run } from '~/model/run';

import { headKey } from './keys';
import { ifDamaged, read } from './values';

/** `points`, `turns` and `segments` count the rows of the detail. Format 1 has no segments. */
export type Head = { falls: FallEvent[]; generation: number; points: number; turns: number } & (
  { run: Run; segments: number } | { run: FirstReleaseRun; segments?: undefined }
);

export function summaryOf(head: Head): Run {
  return head.segments === undefined ? upgradeSummary(head.run) : head.run;
}

export function findHead(store: KeyValueStore, id: string): Promise<Head | null | 'damaged'> {
  return ifDamaged(read<Head>(store, headKey(id)), 'damaged');
}

/** `null` for a run that is missing or damaged. */
export async function readSummary(store: KeyValueStore, id: string): Promise<Run | null> {
  const head = await findHead(store, id);
  return head && head !== 'damaged' ? summaryOf(head) : null;
}
