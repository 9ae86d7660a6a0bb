import { mean } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { commonBasis, scoredRuns } from '~/lib/lesson/comparison';
import { dayOfLesson } from '~/lib/lesson/day';
import type { Run } from '~/model/run';
import type { Session } from '~/model/session';
import { Badge } from '~/views/components/badge';
import { Card } from '~/views/components/card';
import { countingAxis, LEAST_READINGS, Trend } from '~/views/components/chart/trend';
import { LinkItem } from '~/views/components/list/link';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Outset } from '~/views/components/page/inset';
import { BasisNote } from '~/views/components/score/basisNote';

/** A pupil's lessons, and their mean score from one to the next. */
export function Lessons({ lessons }: { lessons: { session: Session; runs: Run[] }[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const { scoreOf, leftOut } = commonBasis(scoredRuns(lessons.flatMap(({ runs }) => runs)));
  const rows = lessons.map(({ session, runs }, index) => {
    const scored = scoredRuns(runs);
    return {
      index,
      session,
      day: dayOfLesson(session, runs),
      score: mean(scored, scoreOf) ?? null,
      scale: scored[0]?.scoreVersion ?? null,
    };
  });
  const open = ({ session }: (typeof rows)[number]) =>
    router.navigate('Session', { sessionId: session.id }, { pop: true });
  if (rows.length === 0) return null;

  return (
    <>
      {rows.filter(({ score }) => score !== null).length >= LEAST_READINGS && (
        <Card title={t('pupil.byLesson')} style={{ gap: 0 }}>
          <Trend
            title={t('pupil.byLesson')}
            unit={t('day.score')}
            rows={rows}
            xAxis={countingAxis(0, rows.length - 1, index => format.shortDay(rows[index]!.day))}
            xOf={({ index }) => index}
            nameOf={({ day }) => format.day(day)}
            series={[{ name: t('run.score'), read: ({ score }) => score }]}
            yMax={100}
            scaleOf={({ scale }) => scale}
            onOpen={open}
          />
          <BasisNote leftOut={leftOut} />
        </Card>
      )}
      <Outset>
        <SectionTitle title={t('pupil.lessons', { count: rows.length })} />
        {[...rows].reverse().map(row => (
          <LinkItem
            key={row.session.id}
            testID="lesson-row"
            lead={<Badge score={row.score} />}
            title={format.day(row.day)}
            detail={t('session.runs', { count: row.session.runIds.length })}
            onPress={() => open(row)}
          />
        ))}
      </Outset>
    </>
  );
}
