import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useBin } from '~/hooks/useBin';
import { useLater } from '~/hooks/useLater';
import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { hallVisit } from '~/lib/days/listing';
import { isOwn } from '~/lib/days/totals';
import type { Run } from '~/model/run';
import { Empty } from '~/views/components/page/empty';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { NumberedRuns } from '~/views/components/run/numbered';
import { AppText } from '~/views/components/text';

import { VisitCards } from './visitCards';

export function HallScene({ route: { params } }: SceneProps<'Hall'>) {
  const { t } = useTranslation();
  const { day, facilityId } = params;
  const { data, failed } = useStored(
    useCallback(
      async archive => hallVisit((await archive.day(day)).runs, facilityId),
      [day, facilityId],
    ),
  );
  const { binned, bin } = useBin(data ?? []);
  const later = useLater(Boolean(data));
  if (!data) return <Pending failed={failed} />;
  const runs = data.filter(({ id }) => !binned.includes(id));
  if (runs.length === 0) return <Empty icon="business-outline" text={t('day.empty')} />;

  const [laps, others] = [runs.filter(isOwn), runs.filter(run => !isOwn(run))];
  const titled = (title: string, list: Run[]) => (list.length > 0 ? [title, ...list] : []);

  return (
    <NumberedRuns
      rows={
        later ? [...titled(t('hall.lapCount'), laps), ...titled(t('run.uncounted'), others)] : []
      }
      nameOf={run => isOwn(run) && t('hall.lap', { number: laps.indexOf(run) + 1 })}
      onSwiped={bin}
      header={
        <Inset>
          <VisitCards runs={runs} laps={laps} />
        </Inset>
      }
      footer={
        later && others.some(run => run.turnCount > 0) ? (
          <Inset>
            <AppText color="muted">{t('hall.lowerSlope')}</AppText>
          </Inset>
        ) : null
      }
    />
  );
}
