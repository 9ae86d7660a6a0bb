import { group } from 'd3-array';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayTotals } from '~/hooks/useDayTotals';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { readFullDay, type FullDay } from '~/lib/days/descents';
import { stretchOfRuns } from '~/lib/days/stretch';
import { DescentList } from '~/views/components/descent/list';
import { SidesCard } from '~/views/components/descent/sides';
import { Later } from '~/views/components/later';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { TrackCard } from '~/views/components/track';

import { HeadCard } from './headCard';
import { Runs } from './runs';
import { ThroughCard } from './throughCard';
import { TimeCard } from './timeCard';

export function DayScene({ route: { params } }: SceneProps<'Day'>) {
  const { t } = useTranslation();
  const { day } = params;
  const { data, failed } = useStored(useCallback(archive => readFullDay(archive, day), [day]));
  if (!data) return <Pending failed={failed} />;
  if (data.runs.length === 0) return <Empty icon="snow-outline" text={t('day.empty')} />;

  return (
    <Page key={data.day}>
      <HeadCard fullDay={data} />
      {data.descents.length > 0 ? <Skied fullDay={data} /> : <Runs runs={data.runs} />}
    </Page>
  );
}

function Skied({ fullDay }: { fullDay: FullDay }) {
  const { day, own, descents, runs } = fullDay;
  // A hall's heights count from its floor, so they share no chart with a mountain's.
  const stretches = useMemo(
    () => [...group(own, ({ run }) => run.mode === 'indoor').values()].map(stretchOfRuns),
    [own],
  );

  return (
    <>
      {stretches.map(stretch => (
        <TrackCard key={stretch.startT} stretch={stretch} descents={descents} />
      ))}
      <Later>
        <TimeCard overviews={own} />
        <DescentList descents={descents} />
        <ThroughCard descents={descents} />
        <DaySides day={day} />
        <Runs runs={runs} />
      </Later>
    </>
  );
}

function DaySides({ day }: { day: number }) {
  const totals = useDayTotals(day);
  return totals ? <SidesCard sides={totals.sides} /> : null;
}
