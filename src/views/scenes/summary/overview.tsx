import { useTranslation } from 'react-i18next';

import type { RunOverview } from '~/lib/storage/types';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Inset } from '~/views/components/page/inset';

import { Actions } from './actions';
import { Descents } from './descents';
import { Falls } from './falls';
import { ScoreCard } from './scoreCard';
import { StatsCard } from './statsCard';
import { TrackCard } from './trackCard';

/** Everything above the turn list. */
export function Overview({ overview }: { overview: RunOverview }) {
  const { t } = useTranslation();
  const { run, points, descents, falls } = overview;
  const hasPositions = points.some(point => point.lat !== null);

  return (
    <>
      <Inset>
        <ScoreCard run={run} />
        <StatsCard run={run} hasPositions={hasPositions} />
        {hasPositions && <TrackCard overview={overview} />}
        <Actions runId={run.id} hasPositions={hasPositions} />
      </Inset>
      <Falls falls={falls} utcOffsetMin={run.utcOffsetMin} />
      <Descents descents={descents} />
      {run.turnCount > 0 && <SectionTitle title={t('run.turnCount')} />}
    </>
  );
}
