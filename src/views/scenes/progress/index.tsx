import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStored } from '~/hooks/useStored';
import { useToday } from '~/hooks/useToday';
import { LEAST_READINGS } from '~/views/components/chart/trend';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { SeasonLine } from '~/views/components/season/line';
import { Trends } from '~/views/components/season/trends';
import { Toggle } from '~/views/components/toggle';

const PERIODS = [7, 30, 365];

export function ProgressScene() {
  const { t } = useTranslation();
  const lastDay = useToday();
  const [period, setPeriod] = useState(30);
  const { data, failed } = useStored(
    useCallback(
      async archive => {
        const firstDay = lastDay - period + 1;
        return { days: await archive.days(firstDay, lastDay), firstDay, lastDay };
      },
      [lastDay, period],
    ),
  );

  return (
    <Page>
      <SeasonLine carded />
      <Toggle
        label={t('progress.period')}
        options={PERIODS}
        chosen={period}
        nameOf={days => t('progress.days', { days })}
        onChoose={setPeriod}
      />
      {!data ? (
        <Pending failed={failed} />
      ) : data.days.length < LEAST_READINGS ? (
        <Empty icon="stats-chart-outline" text={t('progress.hint')} />
      ) : (
        <Trends {...data} />
      )}
    </Page>
  );
}
