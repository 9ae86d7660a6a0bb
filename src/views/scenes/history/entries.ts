import { lessonBegunAt } from '~/lib/days/descents';
import type { ListedDay } from '~/lib/storage/types';
import type { Run } from '~/model/run';
import { DAY_MS } from '~/util/time';

export type Entry =
  | { type: 'month'; key: string; day: number }
  | { type: 'day'; key: string; listed: ListedDay; open: boolean }
  | { type: 'session'; key: string; sessionId: string }
  | { type: 'run'; key: string; run: Run };

const monthOf = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 7);

function runEntries(runs: Run[]): Entry[] {
  return runs.flatMap((run, i): Entry[] => {
    const sessionId = lessonBegunAt(runs, i);
    const row = { type: 'run', key: run.id, run } as const;
    return sessionId ? [{ type: 'session', key: `session ${run.id}`, sessionId }, row] : [row];
  });
}

/** Days, newest first, under their months. An open day lists its runs, and each lesson heads its own. */
export function entriesOf(
  days: ListedDay[],
  isOpen: (day: number, index: number) => boolean,
  binned: string[],
): Entry[] {
  return days
    .map(listed => ({ ...listed, runs: listed.runs.filter(({ id }) => !binned.includes(id)) }))
    .filter(({ runs }) => runs.length > 0)
    .flatMap((listed, i, all): Entry[] => {
      const { day, runs } = listed;
      const open = isOpen(day, i);
      const month = monthOf(day);
      const newMonth = i === 0 || monthOf(all[i - 1]!.day) !== month;
      return [
        ...(newMonth ? [{ type: 'month', key: month, day } as const] : []),
        { type: 'day', key: `day ${day}`, listed, open },
        ...(open ? runEntries(runs) : []),
      ];
    });
}
