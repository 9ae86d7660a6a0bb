import { least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import type { RunOverview } from '~/lib/storage/types';
import { dotted } from '~/lib/text/format';
import type { TrackPoint } from '~/model/run';
import { SECOND_MS } from '~/util/time';
import { Card } from '~/views/components/card';
import { AppText } from '~/views/components/text';

import { Legend } from './legend';
import { isPassage, PASSAGES } from './passages';
import { SpeedChart } from './speedChart';
import { Trace } from './trace';

/** The speed chart and the trace, which share the spot picked by dragging. */
export function TrackCard({ overview }: { overview: RunOverview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState<TrackPoint>();
  const { run, points, segments } = overview;

  const reading = (point: TrackPoint) =>
    dotted([
      format.duration((point.t - run.startedAt) / SECOND_MS),
      format.speed(point.speedMs),
      format.height(point.altM),
      isPassage(point.phase) && t(`segment.${point.phase}`),
    ]);

  return (
    <Card title={t('live.speed')}>
      <AppText
        testID="reading"
        size="small"
        weight={picked ? 'bold' : 'regular'}
        color={picked ? 'text' : 'muted'}
        tabular
      >
        {picked ? reading(picked) : t('summary.dragHint')}
      </AppText>
      <SpeedChart
        overview={overview}
        picked={picked}
        onPick={time => setPicked(least(points, point => Math.abs(point.t - time)))}
      />
      <Trace overview={overview} picked={picked} />
      <Legend
        skied={run.descentCount > 0}
        passages={PASSAGES.filter(kind => segments.some(segment => segment.kind === kind))}
        falls={run.fallCount > 0}
      />
    </Card>
  );
}
