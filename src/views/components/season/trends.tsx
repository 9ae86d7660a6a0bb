import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { usePro } from '~/hooks/usePro';
import { useRouter } from '~/hooks/useRouter';
import { pooledSides } from '~/lib/days/findings';
import { showsSubscore } from '~/lib/tiers';
import type { DayTotals } from '~/model/day';
import { known, SIDES, SUBSCORES } from '~/model/run';
import { SIZES } from '~/util/theme';

import { Card } from '../card';
import { countingAxis, Trend, type TrendProps } from '../chart/trend';
import { SidesCard } from '../descent/sides';
import { Later } from '../later';
import { MoreWithPro } from '../score/moreWithPro';
import { Toggle } from '../toggle';

const SIDE_FIGURES = { edgeAngleDeg: 'sides.edge', quality: 'sides.quality' } as const;
const SCORED = { yMax: 100, scaleOf: (day: DayTotals) => day.scoreVersion };

interface Props {
  days: DayTotals[];
  firstDay: number;
  lastDay: number;
}

/** Every chart of a period or a season, day by day. */
export function Trends({ days, firstDay, lastDay }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const pro = usePro();
  const [figure, setFigure] = useState<keyof typeof SIDE_FIGURES>('edgeAngleDeg');
  const subscores = SUBSCORES.filter(name => showsSubscore(pro, name));

  const shared = {
    rows: days,
    xAxis: countingAxis(firstDay, lastDay, format.shortDay),
    xOf: ({ day }: DayTotals) => day,
    nameOf: ({ day }: DayTotals) => format.day(day),
    onOpen: ({ day }: DayTotals) => router.push('Day', { day }),
    tooFew: t('progress.unmeasured'),
  };
  const card = (
    title: string,
    unit: string,
    read: (day: DayTotals) => number | null,
    more?: Partial<TrendProps<DayTotals>>,
  ) => (
    <Card key={title} title={title} testID="trend" style={{ gap: 0 }}>
      <Trend {...shared} title={title} unit={unit} series={[{ name: unit, read }]} {...more} />
    </Card>
  );
  const maxSpeedOf = (day: DayTotals) => {
    const { maxSpeedMs } = known(day);
    return maxSpeedMs === null || day.descentCount === 0 ? null : format.inSpeedUnit(maxSpeedMs);
  };

  return (
    <>
      {card(t('progress.score'), t('run.score'), day => day.avgScore, SCORED)}
      {card(t('progress.turns'), t('progress.perDescent'), day => day.turnsPerDescent)}
      <Later>
        {card(t('run.maxSpeed'), format.speedUnit, maxSpeedOf)}
        {days.some(day => day.avgSubscores) && (
          <>
            {subscores.map(name =>
              card(
                t(`subscore.${name}.name`),
                t('run.score'),
                day => day.avgSubscores?.[name] ?? null,
                {
                  ...SCORED,
                  height: SIZES.lowChart,
                },
              ),
            )}
            {subscores.length < SUBSCORES.length && <MoreWithPro />}
          </>
        )}
        <SidesCard sides={pooledSides(days.map(day => day.sides))}>
          <Toggle
            label={t('sides.title')}
            options={['edgeAngleDeg', 'quality'] as const}
            chosen={figure}
            nameOf={name => t(SIDE_FIGURES[name])}
            onChoose={setFigure}
          />
          <Trend
            {...shared}
            {...(figure === 'quality' && SCORED)}
            title={t(SIDE_FIGURES[figure])}
            unit={t(SIDE_FIGURES[figure])}
            series={SIDES.map(side => ({
              name: t(`turn.${side}`),
              read: (day: DayTotals) => day.sides[side][figure],
            }))}
          />
        </SidesCard>
      </Later>
    </>
  );
}
