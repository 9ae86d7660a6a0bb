import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPositions } from '~/formats/export';
import { useStored } from '~/hooks/useStored';
import type { RunOverview } from '~/lib/storage/types';
import { isDescent } from '~/model/run';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Inset } from '~/views/components/page/inset';

import { Actions } from './actions';
import { Descents } from './descents';
import { Falls } from './falls';
import { ScoreCard } from './scoreCard';
import { StatsCard } from './statsCard';
import { StorageBanners } from './storageBanners';
import { TrackCard } from './trackCard';

/** Everything above the turn list. */
export function Overview({ runId, quick }: { runId: string; quick: RunOverview }) {
  const { t } = useTranslation();
  // Looking for damage reads the whole run, so the screen is drawn first.
  const inspected = useStored(useCallback(archive => archive.inspect(runId), [runId]));
  const overview = inspected.data ?? quick;
  const { run, points, segments, falls } = overview;
  const placed = hasPositions(points);

  return (
    <>
      <Inset>
        <StorageBanners overview={overview} />
        <ScoreCard run={run} />
        <StatsCard run={run} />
        <Descents run={run} descents={segments.filter(isDescent)} />
        {placed && <TrackCard overview={overview} />}
        <Actions runId={run.id} hasPositions={placed} />
      </Inset>
      <Falls falls={falls} utcOffsetMin={run.utcOffsetMin} />
      {run.turnCount > 0 && <SectionTitle title={t('run.turnCount')} />}
    </>
  );
}
