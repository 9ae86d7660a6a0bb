import type { Run } from '~/model/run';
import { localDay } from '~/util/time';

export type Entry =
  | { type: 'day'; key: string; day: number }
  | { type: 'session'; key: string; sessionId: string }
  | { type: 'run'; key: string; run: Run };

/** Runs, newest first, under a header for each day and a row for each instructor session. */
export function entriesOf(runs: Run[]): Entry[] {
  const dayOf = (run: Run) => localDay(run.startedAt, run.utcOffsetMin);
  // Around a flight, a later run can lie on an earlier local day.
  const byDay = [...runs].sort((a, b) => dayOf(b) - dayOf(a) || b.startedAt - a.startedAt);

  return byDay.flatMap((run, i) => {
    const above = byDay[i - 1];
    const day = dayOf(run);
    const newDay = !above || dayOf(above) !== day;
    const entries: Entry[] = newDay ? [{ type: 'day', key: `day ${day}`, day }] : [];
    if (run.sessionId && (newDay || above.sessionId !== run.sessionId)) {
      entries.push({ type: 'session', key: `session ${run.id}`, sessionId: run.sessionId });
    }
    return [...entries, { type: 'run', key: run.id, run }];
  });
}
