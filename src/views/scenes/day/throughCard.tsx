import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { fatigue } from '~/lib/days/findings';
import { type DayDescent, refOf } from '~/lib/days/descents';
import { dotted } from '~/lib/text/format';
import { estimatesTurns, known } from '~/model/run';
import { SIZES } from '~/util/theme';
import { Card } from '~/views/components/card';
import { countingAxis, LEAST_READINGS, Trend } from '~/views/components/chart/trend';
import { AppText } from '~/views/components/text';

const scoreOf = ({ descent }: DayDescent) => descent.score;
const turnsOf = ({ run, descent }: DayDescent) =>
  estimatesTurns(run) ? null : known(descent).turnCount;

/** Score and turns from one descent to the next, so that fatigue shows. */
export function ThroughCard({ descents }: { descents: DayDescent[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  if (descents.filter(found => turnsOf(found) !== null).length < LEAST_READINGS) return null;

  const finding = fatigue(descents.map(({ descent }) => descent));
  const clockOf = ({ run, descent }: DayDescent) => format.clock(descent.startT, run.utcOffsetMin);
  const shared = {
    rows: descents,
    xAxis: countingAxis(1, descents.length, number => clockOf(descents[number - 1]!)),
    xOf: ({ number }: DayDescent) => number,
    nameOf: (found: DayDescent) =>
      dotted([t('descent.numbered', { number: found.number }), clockOf(found)]),
    onOpen: (found: DayDescent) => router.push('Descent', refOf(found)),
    height: SIZES.lowChart,
    tooFew: t('day.unscored'),
  };
  const chart = (name: string, read: typeof scoreOf) => ({
    title: name,
    unit: name,
    series: [{ name, read }],
  });

  return (
    <Card title={t('day.through')} testID="through">
      {finding && (
        <AppText>{`${t(`day.trend.${finding.trend}`)} ${t('day.thirds', { ...finding })}`}</AppText>
      )}
      <Trend
        {...shared}
        {...chart(t('run.score'), scoreOf)}
        yMax={100}
        scaleOf={({ descent }) => descent.scoreVersion}
      />
      <Trend {...shared} {...chart(t('run.turnCount'), turnsOf)} />
    </Card>
  );
}
