import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useBin } from '~/hooks/useBin';
import { useFormat } from '~/hooks/useFormat';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { hallVisit } from '~/lib/days/listing';
import { isOwn } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import { Later } from '~/views/components/later';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { SwipeRow } from '~/views/components/run/swipeRow';
import { AppText } from '~/views/components/text';

import { VisitCards } from './visitCards';

export function HallScene({ route: { params } }: SceneProps<'Hall'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, facilityId } = params;
  const { data, failed } = useStored(
    useCallback(
      async archive => hallVisit((await archive.day(day)).runs, facilityId),
      [day, facilityId],
    ),
  );
  const { binned, bin } = useBin(data ?? []);
  if (!data) return <Pending failed={failed} />;
  const runs = data.filter(({ id }) => !binned.includes(id));
  if (runs.length === 0) return <Empty icon="business-outline" text={t('day.empty')} />;

  const [laps, others] = [runs.filter(isOwn), runs.filter(run => !isOwn(run))];
  return (
    <Page rows>
      <Inset>
        <VisitCards runs={runs} laps={laps} />
      </Inset>
      <Later>
        {laps.length > 0 && <SectionTitle title={t('hall.lapCount')} />}
        {laps.map((lap, i) => (
          <SwipeRow
            key={lap.id}
            run={lap}
            title={dotted([
              t('hall.lap', { number: i + 1 }),
              format.clock(lap.startedAt, lap.utcOffsetMin),
            ])}
            onSwiped={() => bin(lap)}
          />
        ))}
        {others.length > 0 && <SectionTitle title={t('run.uncounted')} />}
        {others.map(run => (
          <SwipeRow key={run.id} run={run} onSwiped={() => bin(run)} />
        ))}
        {others.some(run => run.turnCount > 0) && (
          <Inset>
            <AppText color="muted">{t('hall.lowerSlope')}</AppText>
          </Inset>
        )}
      </Later>
    </Page>
  );
}
