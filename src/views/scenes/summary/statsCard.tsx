import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { endOfRun, type Run } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Banner } from '~/views/components/banner';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';
import { SkiingStats } from '~/views/components/run/stats';

export function StatsCard({ run }: { run: Run }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = (endOfRun(run) - run.startedAt) / SECOND_MS;

  return (
    <Card testID="stats">
      {run.mode !== 'indoor' && (
        <Stat
          icon="repeat-outline"
          label={t('summary.descents')}
          value={format.number(run.descentCount)}
        />
      )}
      {run.descentCount > 0 && <SkiingStats run={run} figures={run} />}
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
