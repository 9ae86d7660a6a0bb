import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { estimatesTurns, type Figures, known, type Run } from '~/model/run';

import { Stat } from '../card/stat';
import { AppText } from '../text';

/** What was skied in a run or a descent. A hall has no speeds or distance. */
export function SkiingStats({ run, figures }: { run: Run; figures: Figures }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { maxSpeedMs, avgSpeedMs, distanceM, verticalM, turnCount } = known(figures);

  return (
    <>
      {run.mode !== 'indoor' && (
        <>
          <Stat
            icon="speedometer-outline"
            label={t('run.maxSpeed')}
            value={format.speed(maxSpeedMs)}
          />
          <Stat
            icon="analytics-outline"
            label={t('run.avgSpeed')}
            value={format.speed(avgSpeedMs)}
          />
          <Stat icon="map-outline" label={t('run.distance')} value={format.distance(distanceM)} />
        </>
      )}
      <Stat
        icon="trending-down-outline"
        label={t('run.vertical')}
        value={format.height(verticalM)}
      />
      <Stat
        icon="swap-horizontal-outline"
        label={t('run.turnCount')}
        value={format.count(turnCount, estimatesTurns(run))}
      />
      {estimatesTurns(run) && (
        <AppText size="small" color="muted">
          {t(turnCount === null ? 'turn.tooSparse' : 'turn.estimated')}
        </AppText>
      )}
    </>
  );
}
