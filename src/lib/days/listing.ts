// How a day's runs are listed: a hall's laps as one visit, and a lesson at the head of its runs.
import type { Run } from '~/model/run';

export type Listing =
  | { type: 'run'; key: string; run: Run }
  | { type: 'session'; key: string; sessionId: string }
  | { type: 'hall'; key: string; facilityId: string; runs: Run[] };

/** The owner's runs of one day in one hall, the lower slope included. */
export function hallVisit(runsOfDay: Run[], facilityId: string): Run[] {
  return runsOfDay.filter(run => run.sessionId === null && run.facilityId === facilityId);
}

export function listingOf(runs: Run[]): Listing[] {
  return runs.flatMap((run, i): Listing[] => {
    const { id, sessionId, facilityId } = run;
    if (sessionId === null && facilityId !== null) {
      const visit = hallVisit(runs, facilityId);
      return visit[0] === run ? [{ type: 'hall', key: `hall ${id}`, facilityId, runs: visit }] : [];
    }
    const row = { type: 'run', key: id, run } as const;
    const heads = sessionId !== null && sessionId !== runs[i - 1]?.sessionId;
    return heads ? [{ type: 'session', key: `session ${id}`, sessionId }, row] : [row];
  });
}
