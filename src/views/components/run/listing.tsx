import type { Listing } from '~/lib/days/listing';
import type { Run } from '~/model/run';

import { HallRow } from './hallRow';
import { RunRow } from './row';
import { SessionRow } from './sessionRow';
import { SwipeRow } from './swipeRow';

/** One entry of a day's list. With `bin`, a run can be swiped away. */
export function ListingRow({ entry, bin }: { entry: Listing; bin?: (run: Run) => void }) {
  if (entry.type === 'hall') return <HallRow facilityId={entry.facilityId} runs={entry.runs} />;
  if (entry.type === 'session') return <SessionRow sessionId={entry.sessionId} />;
  const { run } = entry;
  return bin ? <SwipeRow run={run} onSwiped={() => bin(run)} /> : <RunRow run={run} />;
}
