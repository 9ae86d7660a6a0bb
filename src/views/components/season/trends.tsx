import { count } from 'd3-array';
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
import { countingAxis, LEAST_READINGS, Trend, type TrendProps } from '../chart/trend';
import { SidesCard } from '../descent/sides';
import { Later } from '../later';
import { MoreWithPro } from '../score/moreWithPro';
import { AppText } from '../text';
import { Toggle } from '../toggle';

const SIDE_FIGURES = { edgeAngleDeg: 'sides.edge', quality: 'sides.quality' } as const;
const SCORED = { yMax: 100, scaleOf: (day: DayTotals) => day.scoreVersion };
/** The charts of the first screenful. */
const IN_SIGHT = 2;

interface Chart extends Partial<TrendProps<DayTotals>> {
  title: string;
  /** Of one reading, where that is not the title. */
  name?: string;
  read(day: DayTotals): number | null;
}

/** A day without a descent is a gap, and no 0. */
const skied =
  (name: 'maxSpeedMs' | 'verticalM', inUnit: (value: number) => number) => (day: DayTotals) => {
    const value = known(day)[name];
    return value === null || day.descentCount === 0 ? null : inUnit(value);
  };

interface Props {
  days: DayTotals[];
  firstDay: number;
  lastDay: number;
}

/** The charts of a period or a season, day by day, of whatever was measured on enough days. */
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
  const inUnit = (unit: string) => ({ unit, suffix: `\u00a0${unit}` });
  const score = { ...SCORED, name: t('run.score') };
  const charts: Chart[] = [
    { ...score, title: t('progress.score'), read: day => day.avgScore },
    {
      title: t('progress.turns'),
      name: t('progress.perDescent'),
      read: day => day.turnsPerDescent,
    },
    {
      title: t('run.maxSpeed'),
      ...inUnit(format.speedUnit),
      read: skied('maxSpeedMs', format.inSpeedUnit),
    },
    {
      title: t('run.vertical'),
      ...inUnit(format.heightUnit),
      read: skied('verticalM', format.inHeightUnit),
    },
    ...subscores.map(name => ({
      ...score,
      title: t(`subscore.${name}.name`),
      height: SIZES.lowChart,
      read: (day: DayTotals) => day.avgSubscores?.[name] ?? null,
    })),
  ];
  const isDrawn = ({ read }: Chart) => count(days, read) >= LEAST_READINGS;
  const cards = charts.filter(isDrawn).map(({ title, name = title, read, ...rest }) => (
    <Card key={title} title={title} testID="trend" style={{ gap: 0 }}>
      <Trend {...shared} title={title} unit={name} series={[{ name, read }]} {...rest} />
    </Card>
  ));
  const scored = isDrawn(charts[0]!);

  return (
    <>
      {cards.slice(0, IN_SIGHT)}
      <Later>
        {cards.slice(IN_SIGHT)}
        {!scored && <AppText color="muted">{t('progress.unscored')}</AppText>}
        {scored && subscores.length < SUBSCORES.length && <MoreWithPro />}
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
            {...(figure === 'quality' ? SCORED : { suffix: '°' })}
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
