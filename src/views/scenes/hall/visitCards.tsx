import { greatest } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useToday } from '~/hooks/useToday';
import { dayOf, totalsOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import type { Run } from '~/model/run';
import { Card } from '~/views/components/card';
import { CardHead } from '~/views/components/card/head';
import { FocusRow } from '~/views/components/coach/focus';
import { Remark } from '~/views/components/coach/remark';
import { countingAxis, LEAST_READINGS, Trend } from '~/views/components/chart/trend';
import { FigureGrid } from '~/views/components/figure';

/** A visit's totals, its best lap, and the score lap by lap. */
export function VisitCards({ runs, laps }: { runs: Run[]; laps: Run[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const today = useToday();
  const first = runs[0]!;
  const best = greatest(laps, lap => lap.score ?? NaN);
  const numberOf = (lap: Run) => laps.indexOf(lap) + 1;
  const nameOf = (lap: Run) =>
    dotted([
      t('hall.lap', { number: numberOf(lap) }),
      format.clock(lap.startedAt, lap.utcOffsetMin),
    ]);
  const open = (lap: Run) => router.push('Summary', { runId: lap.id });

  return (
    <>
      <Card testID="visit-totals">
        <CardHead title={text.where(first)} when={text.when(first)} />
        <FigureGrid figures={text.dayHeadlines(totalsOf(laps), t('hall.lapCount'))} />
        {best && laps.length > 1 && (
          <Remark
            testID="best-lap"
            icon="trophy"
            lead={`${t('record.score')}: ${format.number(best.score)}`}
            detail={nameOf(best)}
            onPress={() => open(best)}
          />
        )}
        {best && dayOf(first) === today && <FocusRow sessionId={null} />}
      </Card>
      {laps.length >= LEAST_READINGS && (
        <Card title={t('hall.byLap')} style={{ gap: 0 }}>
          <Trend
            title={t('hall.byLap')}
            unit={t('run.score')}
            rows={laps}
            xAxis={countingAxis(1, laps.length, format.number)}
            xOf={numberOf}
            nameOf={nameOf}
            series={[{ name: t('run.score'), read: lap => lap.score }]}
            yMax={100}
            scaleOf={lap => lap.scoreVersion}
            onOpen={open}
            tooFew={t('day.unscored')}
          />
        </Card>
      )}
    </>
  );
}
