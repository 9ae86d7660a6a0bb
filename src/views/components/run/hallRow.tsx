import { max, min, sum } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { dayOf, isOwn, totalsOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import { known, type Run } from '~/model/run';

import { Badge } from '../badge';
import { LinkItem } from '../list/link';

/** A visit to a hall in a list. It opens to its laps. */
export function HallRow({ facilityId, runs }: { facilityId: string; runs: Run[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useRunText();
  const router = useRouter();
  const any = runs[0]!;
  const laps = runs.filter(isOwn);
  const totals = totalsOf(laps);
  const { verticalM } = known(totals);
  const best = max(laps, lap => lap.score);
  const falls = sum(runs, run => run.fallCount);

  return (
    <LinkItem
      testID="hall-row"
      lead={<Badge score={totals.avgScore} />}
      title={dotted([
        format.clock(
          min(runs, run => run.startedAt)!,
          any.utcOffsetMin,
        ),
        text.where(any),
      ])}
      detail={dotted([
        t('hall.laps', { count: laps.length }),
        verticalM !== null && format.drop(verticalM),
        best !== undefined && t('home.best', { score: best }),
        falls > 0 && t('run.falls', { count: falls }),
      ])}
      onPress={() => router.push('Hall', { day: dayOf(any), facilityId })}
    />
  );
}
