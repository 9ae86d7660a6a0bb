import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useStored } from '~/hooks/useStored';
import { useToday } from '~/hooks/useToday';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';
import { Pending } from '~/views/components/page/pending';
import { Toggle } from '~/views/components/toggle';

import { LEAST_DAYS, TrendCard } from './trendCard';

const PERIODS = [7, 30, 365];

export function ProgressScene() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [period, setPeriod] = useState(30);
  const firstDay = today - period + 1;
  const { data, failed } = useStored(useCallback(archive => archive.days(firstDay), [firstDay]));
  const shown = {
    days: data?.filter(({ day }) => day >= firstDay && day <= today) ?? [],
    firstDay,
    lastDay: today,
  };

  return (
    <Page>
      <Toggle
        label={t('progress.period')}
        options={PERIODS}
        chosen={period}
        nameOf={days => t('progress.days', { days })}
        onChoose={setPeriod}
      />
      {!data ? (
        <Pending failed={failed} />
      ) : shown.days.length < LEAST_DAYS ? (
        <Empty icon="stats-chart-outline" text={t('progress.hint')} />
      ) : (
        <>
          <TrendCard
            {...shown}
            title={t('progress.score')}
            unit={t('run.score')}
            read={day => day.avgScore}
            scaleOf={day => day.scoreVersion}
            yMax={100}
          />
          <TrendCard
            {...shown}
            title={t('progress.turns')}
            unit={t('run.turnCount')}
            read={day => day.turnsPerRun}
          />
          <TrendCard
            {...shown}
            title={t('run.maxSpeed')}
            unit={format.speedUnit}
            read={day => day.maxSpeedMs && format.inSpeedUnit(day.maxSpeedMs)}
          />
        </>
      )}
    </Page>
  );
}
