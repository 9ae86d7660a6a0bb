import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { known, type Run } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Banner } from '~/views/components/banner';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';

export function StatsCard({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = ((run.endedAt ?? run.startedAt) - run.startedAt) / SECOND_MS;
  const figures = known(run);
  const outdoor = run.mode !== 'indoor';
  const skied = run.descentCount > 0;

  return (
    <Card testID="stats">
      {outdoor && (
        <Stat
          icon="repeat-outline"
          label={t('summary.descents')}
          value={format.number(run.descentCount)}
        />
      )}
      {outdoor && skied && (
        <>
          <Stat
            icon="speedometer-outline"
            label={t('run.maxSpeed')}
            value={format.speed(figures.maxSpeedMs)}
          />
          <Stat
            icon="analytics-outline"
            label={t('run.avgSpeed')}
            value={format.speed(figures.avgSpeedMs)}
          />
          <Stat
            icon="map-outline"
            label={t('run.distance')}
            value={format.distance(figures.distanceM)}
          />
        </>
      )}
      {skied && (
        <>
          <Stat
            icon="trending-down-outline"
            label={t('run.vertical')}
            value={format.height(figures.verticalM)}
          />
          <Stat
            icon="swap-horizontal-outline"
            label={t('run.turnCount')}
            value={format.number(figures.turnCount)}
          />
        </>
      )}
      <Stat icon="time-outline" label={t('run.time')} value={format.duration(seconds)} />
      {run.sensorGapS > 0 && (
        <Banner
          icon="warning-outline"
          text={t('summary.sensorGap', { time: format.duration(Math.ceil(run.sensorGapS)) })}
        />
      )}
    </Card>
  );
}
