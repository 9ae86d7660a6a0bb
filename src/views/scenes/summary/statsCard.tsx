import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { Run } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Banner } from '~/views/components/banner';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';

export function StatsCard({ run, hasPositions }: { run: Run; hasPositions: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = ((run.endedAt ?? run.startedAt) - run.startedAt) / SECOND_MS;
  const speed = (ms: number) => format.speed(hasPositions ? ms : null);

  return (
    <Card testID="stats">
      {run.mode !== 'indoor' && (
        <>
          <Stat
            icon="speedometer-outline"
            label={t('run.maxSpeed')}
            value={speed(run.maxSpeedMs)}
          />
          <Stat icon="analytics-outline" label={t('run.avgSpeed')} value={speed(run.avgSpeedMs)} />
          <Stat
            icon="map-outline"
            label={t('run.distance')}
            value={hasPositions ? format.distance(run.distanceM) : format.number(null)}
          />
        </>
      )}
      <Stat
        icon="trending-down-outline"
        label={t('run.vertical')}
        value={format.height(run.verticalM)}
      />
      <Stat
        icon="swap-horizontal-outline"
        label={t('run.turnCount')}
        value={format.number(run.turnCount)}
      />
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
