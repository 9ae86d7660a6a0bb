// Runs, days and seasons in a line of text.
import type { TFunction } from 'i18next';

import { dayOf } from '~/lib/days/totals';
import { findFacility } from '~/lib/indoor/facilities';
import type { ListedPupil } from '~/lib/storage/types';
import type { RecordName, Season, Totals } from '~/model/day';
import { estimatesTurns, type Figures, known, type Run } from '~/model/run';

import { dotted, type Format } from './format';
import { facilityName } from './place';

export function createRunText(t: TFunction, format: Format) {
  const sums = (figures: Figures & { descentCount: number }) => {
    const { verticalM, distanceM } = known(figures);
    if (figures.descentCount === 0) return t('descent.none');
    return dotted([
      t('descent.count', { count: figures.descentCount }),
      verticalM !== null && format.drop(verticalM),
      distanceM !== null && format.distance(distanceM),
    ]);
  };
  const when = (run: Run, time = run.startedAt) =>
    dotted([format.day(dayOf(run)), format.clock(time, run.utcOffsetMin)]);

  /** Tells a run from the others of its day. */
  const which = (run: Run) => dotted([when(run), t(`mode.${run.mode}`), sums(run)]);

  /** The figures of a day or a descent, without those that were not measured. */
  const headlines = (figures: Figures, turnsEstimated: boolean) => {
    const { verticalM, distanceM, maxSpeedMs, turnCount } = known(figures);
    return [
      verticalM !== null && { label: t('run.vertical'), value: format.height(verticalM) },
      distanceM !== null && { label: t('run.distance'), value: format.distance(distanceM) },
      maxSpeedMs !== null && { label: t('run.maxSpeed'), value: format.speed(maxSpeedMs) },
      turnCount !== null && {
        label: t('run.turnCount'),
        value: format.count(turnCount, turnsEstimated),
      },
    ];
  };

  return {
    headlines,
    dayHeadlines: (totals: Totals, counted: string = t('summary.descents')) => [
      { label: counted, value: format.number(totals.descentCount) },
      ...headlines(totals, totals.turnsEstimated),
      totals.avgScore !== null && { label: t('day.score'), value: format.number(totals.avgScore) },
    ],
    sums,
    when,
    which,
    /** A run that is about to be deleted, and what may go with it. */
    going: (run: Run) => (run.sessionId ? `${which(run)}\n${t('delete.lastOfPupil')}` : which(run)),
    where(run: Run) {
      const facility = run.facilityId === null ? null : findFacility(run.facilityId);
      return facility ? facilityName(facility, t, format) : t(`mode.${run.mode}`);
    },
    /** `false` where they are unknown. */
    turns(figures: Figures, run: Run) {
      const { turnCount: count } = known(figures);
      return count !== null && t(estimatesTurns(run) ? 'run.aboutTurns' : 'run.turns', { count });
    },
    taught: ({ lessonCount, lastDay }: ListedPupil) =>
      dotted([t('pupil.lessons', { count: lessonCount }), lastDay !== null && format.day(lastDay)]),
    season: ({ hemisphere, year }: Season) =>
      t('season.named', {
        years: hemisphere === 'north' ? `${year}/${String(year + 1).slice(-2)}` : year,
      }),
    record: (name: RecordName, value: number) =>
      ({
        score: format.number,
        maxSpeedMs: format.speed,
        verticalM: format.height,
        distanceM: format.distance,
      })[name](value),
  };
}
