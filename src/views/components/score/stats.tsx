import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { type Descent, endOfRun, estimatesTurns, known, type Run, secondsOf } from '~/model/run';

import { FigureGrid } from '../figure';
import { Column } from '../stack';
import { Note } from '../text';

/** What was skied in a run or one of its descents. A hall has no speeds or distance. */
export function Stats({ run, descent }: { run: Run; descent?: Descent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { maxSpeedMs, avgSpeedMs, distanceM, verticalM, turnCount } = known(descent ?? run);
  const seconds = secondsOf(descent ?? { startT: run.startedAt, endT: endOfRun(run) });
  const skied = run.descentCount > 0;
  const outdoors = skied && run.mode !== 'indoor';

  return (
    <Column testID="stats" gap="m">
      <FigureGrid
        figures={[
          skied && { label: t('run.vertical'), value: format.height(verticalM) },
          outdoors && { label: t('run.distance'), value: format.distance(distanceM) },
          { label: t('run.time'), value: format.duration(seconds) },
          outdoors && { label: t('run.maxSpeed'), value: format.speed(maxSpeedMs) },
          outdoors && { label: t('run.avgSpeed'), value: format.speed(avgSpeedMs) },
          skied && {
            label: t('run.turnCount'),
            value: format.count(turnCount, estimatesTurns(run)),
          },
        ]}
      />
      {skied && estimatesTurns(run) && (
        <Note>{t(turnCount === null ? 'turn.tooSparse' : 'turn.estimated')}</Note>
      )}
    </Column>
  );
}
