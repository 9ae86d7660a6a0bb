import { type Correction, endOfRun, MIN_RUN_S, type Run } from '~/model/run';
import { SECOND_MS } from '~/util/time';

/** The trims that start a run at one time and end it at another, of those that leave a run. */
export function trimsAt(run: Run, fromT: number, untilT = fromT) {
  const [startT, endT] = [run.startedAt, endOfRun(run)];
  const trims = [
    { name: 'start', correction: { type: 'trim', startT: fromT, endT } },
    { name: 'end', correction: { type: 'trim', startT, endT: untilT } },
  ] as const satisfies { name: string; correction: Correction }[];
  return trims.filter(({ correction }) => {
    const leftMs = correction.endT - correction.startT;
    return leftMs < endT - startT && leftMs >= MIN_RUN_S * SECOND_MS;
  });
}
