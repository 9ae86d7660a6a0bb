import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { pooledSides } from '~/lib/days/findings';
import { sidesOf } from '~/lib/days/totals';
import { commonBasis } from '~/lib/lesson/comparison';
import { dotted } from '~/lib/text/format';
import { type Run, SIDES } from '~/model/run';
import { Card } from '~/views/components/card';
import { countingAxis, Trend } from '~/views/components/chart/trend';
import { SidesCard } from '~/views/components/descent/sides';
import { BasisNote } from '~/views/components/score/basisNote';

/** All the scored runs of a lesson: their score, and left against right. */
export function Charts({ runs, numberOf }: { runs: Run[]; numberOf(runId: string): number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { scoreOf, leftOut } = commonBasis(runs);
  const { data: sides } = useStored(
    useCallback(
      async archive => {
        const read = async ({ id }: Run) =>
          [id, sidesOf(await archive.turns(id, 0, Infinity))] as const;
        return new Map(await Promise.all(runs.map(read)));
      },
      [runs],
    ),
  );
  const shared = {
    rows: runs,
    xAxis: countingAxis(numberOf(runs[0]!.id), numberOf(runs.at(-1)!.id), format.number),
    xOf: ({ id }: Run) => numberOf(id),
    nameOf: (run: Run) =>
      dotted([
        t('session.run', { number: numberOf(run.id) }),
        format.clock(run.startedAt, run.utcOffsetMin),
      ]),
    onOpen: ({ id }: Run) => router.push('Summary', { runId: id }),
  };

  return (
    <>
      <Card title={t('comparison.allRuns')} style={{ gap: 0 }}>
        <Trend
          {...shared}
          title={t('comparison.allRuns')}
          unit={t('run.score')}
          series={[{ name: t('run.score'), read: scoreOf }]}
          yMax={100}
          scaleOf={run => run.scoreVersion}
        />
        <BasisNote leftOut={leftOut} />
      </Card>
      {sides && (
        <SidesCard sides={pooledSides([...sides.values()])}>
          <Trend
            {...shared}
            title={t('sides.edge')}
            unit={t('sides.edge')}
            suffix="°"
            series={SIDES.map(side => ({
              name: t(`turn.${side}`),
              read: ({ id }: Run) => sides.get(id)?.[side].edgeAngleDeg ?? null,
            }))}
          />
        </SidesCard>
      )}
    </>
  );
}
