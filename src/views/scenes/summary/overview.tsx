import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useLater } from '~/hooks/useLater';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import { useToday } from '~/hooks/useToday';
import { type DayDescent } from '~/lib/days/descents';
import { stretchOfRuns } from '~/lib/days/stretch';
import { dayOf, isOwn } from '~/lib/days/totals';
import type { RunOverview } from '~/lib/storage/types';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { FocusRow } from '~/views/components/coach/focus';
import { DescentList } from '~/views/components/descent/list';
import { Later } from '~/views/components/later';
import { Inset } from '~/views/components/page/inset';
import { ScoreCard } from '~/views/components/score';
import { SubscoresCard } from '~/views/components/score/subscores';
import { TrackCard } from '~/views/components/track';

import { Actions } from './actions';
import { Falls } from './falls';
import { StorageBanners } from './storageBanners';
import { Whose } from './whose';

/** Everything above the turn list. */
export function Overview({ quick, descents }: { quick: RunOverview; descents: DayDescent[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const runId = quick.run.id;
  // Looking for damage reads the whole run, so the screen is drawn first.
  const later = useLater();
  const inspected = useStored(
    useCallback(async archive => (later ? archive.inspect(runId) : null), [runId, later]),
  );
  const overview = inspected.data ?? quick;
  const stretch = useMemo(() => stretchOfRuns([overview]), [overview]);
  const { run, falls } = overview;
  const day = dayOf(run);
  const today = useToday();

  return (
    <Inset>
      <StorageBanners overview={overview} />
      <ScoreCard run={run} title={text.where(run)}>
        {run.sensorGapS > 0 && (
          <Banner
            icon="warning-outline"
            text={t('summary.sensorGap', { time: format.duration(Math.ceil(run.sensorGapS)) })}
          />
        )}
        <Whose run={run} />
        {run.score !== null && day === today && <FocusRow sessionId={run.sessionId} />}
        <Actions overview={overview} />
      </ScoreCard>
      <Falls falls={falls} utcOffsetMin={run.utcOffsetMin} />
      <SubscoresCard run={run} />
      {isOwn(run) && (
        <Button
          kind="outline"
          icon="sunny-outline"
          label={t('day.open')}
          onPress={() => router.navigate('Day', { day }, { pop: true })}
        />
      )}
      <Later>
        <TrackCard stretch={stretch} descents={descents} withSpeed />
        <DescentList descents={descents} />
      </Later>
    </Inset>
  );
}
